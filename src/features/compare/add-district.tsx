import { useServices } from '@/features/app-state/services';
import { useCameraStore } from '@/features/map/use-camera-store';
import { PlacePicker } from '@/features/place-search/place-picker';
import { Page, Screen } from '@/features/shell/screen';
import type { Place } from '@/geography/places/place';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { compareMessages } from '@/i18n/messages/compare';
import { Button } from '@/ui/button';
import { useCompared } from './use-compare-store';

const KINDS = ['town', 'station'] as const;

/** A station stands for the district that it is in. */
export function AddDistrict({ onDone }: { onDone: () => void }) {
  const [t, common, { add }] = [useMessages(compareMessages), useMessages(commonMessages), useCompared()];
  const near = useCameraStore(({ viewport }) => viewport.camera);
  const { geography } = useServices();
  async function pick({ municipalityCode, district }: Place) {
    const code = municipalityCode!;
    // The key is the same for every spelling. Without the boundaries, the name itself will do.
    const [known] = district ? await geography.matchDistricts(code, [district]).catch(() => []) : [];
    add(known?.key ?? (district ? `${code}/${district}` : code));
    onDone();
  }
  return (
    <Screen title={t.add} footer={<Button kind="quiet" label={common.cancel} onPress={onDone} />}>
      <Page>
        <PlacePicker kinds={KINDS} near={near} onPick={pick} />
      </Page>
    </Screen>
  );
}
