import { LinkNotice } from '@/features/links/link-notice';
import { useCameraStore } from '@/features/map/use-camera-store';
import { PlacePicker } from '@/features/place-search/place-picker';
import { Page, Screen } from '@/features/shell/screen';
import type { Place } from '@/geography/places/place';
import type { LatLng } from '@/geography/types';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { questionMessages } from '@/i18n/messages/price-check';
import { Button } from '@/ui/button';
import { showToast } from '@/ui/toast';

const KINDS = ['town', 'station'] as const;

interface DistrictChooserProps {
  /** By default, the middle of the map. */
  near: LatLng | undefined;
  onChoose: (place: { municipalityCode: string; district: string }) => void;
  /** Given where there is a district to keep. */
  onCancel?: () => void;
}

export function DistrictChooser({ near, onChoose, onCancel }: DistrictChooserProps) {
  const [t, common] = [useMessages(questionMessages), useMessages(commonMessages)];
  const camera = useCameraStore((state) => state.viewport.camera);
  const pick = ({ municipalityCode, district }: Place) =>
    municipalityCode && district ? onChoose({ municipalityCode, district }) : showToast(t.inNoDistrict);
  return (
    <Screen
      title={common.checkPrice}
      subtitle={t.whereIsIt}
      footer={onCancel && <Button kind="quiet" label={common.cancel} onPress={onCancel} />}
    >
      <Page>
        <LinkNotice />
        <PlacePicker kinds={KINDS} near={near ?? camera} onPick={pick} />
      </Page>
    </Screen>
  );
}
