import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useEffectEvent } from 'react';
import type { LatLng } from '@/geography/types';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { IconButton } from '@/ui/icon-button';
import { showToast } from '@/ui/toast';
import { useCameraStore } from './use-camera-store';
import { useLocationStore } from './use-location-store';

const NEIGHBOURHOOD_ZOOM = 14;

/** Also centres the opening view on the device, unless a view has been chosen by the time it is found. */
export function LocationButton() {
  const t = useMessages(mapMessages);
  const { isAllowed, askPermission, locate } = useLocationStore((state) => state);
  const moveTo = useCameraStore((state) => state.moveTo);
  const isChosen = useCameraStore((state) => state.isChosen);

  const openAt = useEffectEvent((position: LatLng) => {
    if (!isChosen) moveTo({ ...position, zoom: NEIGHBOURHOOD_ZOOM }, { animated: false });
  });
  useEffect(() => {
    void askPermission().then(async (isGranted) => {
      const found = isGranted && (await locate());
      if (typeof found === 'object') openAt(found);
    });
  }, [askPermission, locate]);

  async function goToDevice() {
    const found = await locate();
    if (typeof found === 'string') showToast(t[found]);
    else moveTo({ ...found, zoom: NEIGHBOURHOOD_ZOOM });
  }

  if (!isAllowed) return null;
  return (
    <IconButton
      kind="floating"
      icon={Navigation}
      tone="accent"
      label={t.myLocation}
      onPress={goToDevice}
      testID="my-location"
    />
  );
}
