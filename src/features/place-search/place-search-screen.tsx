import { useServices } from '@/features/app-state/services';
import { useAnalytics } from '@/features/app-state/use-analytics';
import { isTooWide } from '@/features/map/searchable-view';
import { useCameraStore } from '@/features/map/use-camera-store';
import { useMapActions } from '@/features/map/use-map-actions';
import { useSearchStore } from '@/features/map/use-search-store';
import { returnToMap } from '@/features/shell/navigation';
import { Page, Screen } from '@/features/shell/screen';
import type { Place } from '@/geography/places/place';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { PlacePicker } from './place-picker';

/** The share of the map that its controls leave clear. */
const CLEAR = { width: 0.92, height: 0.65 };

export function PlaceSearchScreen() {
  const { findPlace } = useMessages(mapMessages);
  const { camera, size } = useCameraStore((state) => state.viewport);
  const moveTo = useCameraStore((state) => state.moveTo);
  const { searchCodes, select } = useSearchStore((state) => state);
  const { search } = useMapActions();
  const { geography } = useServices();
  const track = useAnalytics();

  async function goTo({ camera, municipalityCode, district }: Place) {
    track('place-search');
    const viewport = moveTo(camera);
    returnToMap();
    // The view of one city ward can meet too many others, and then that ward is searched alone.
    // If the outlines cannot be read, `search` reports it.
    const isWide = await isTooWide(geography, viewport).catch(() => false);
    if (isWide) searchCodes(municipalityCode ? [municipalityCode] : []);
    if (!isWide || !municipalityCode) await search(viewport);

    const matched =
      municipalityCode &&
      district &&
      (await geography.matchDistricts(municipalityCode, [district]).catch(() => null));
    select(matched ? matched[0]! : null);
  }

  const mapSize = { width: size.width * CLEAR.width, height: size.height * CLEAR.height };
  return (
    <Screen title={findPlace}>
      <Page>
        <PlacePicker near={camera} mapSize={mapSize} onPick={goTo} />
      </Page>
    </Screen>
  );
}
