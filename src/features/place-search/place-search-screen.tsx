import { useAnalytics } from '@/features/app-state/use-analytics';
import { useCameraStore } from '@/features/map/use-camera-store';
import { useMapActions } from '@/features/map/use-map-actions';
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
  const { moveAndSearch } = useMapActions();
  const track = useAnalytics();

  function goTo(place: Place) {
    track('place-search');
    void moveAndSearch(place.camera);
    returnToMap();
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
