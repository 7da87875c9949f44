import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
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
  const { isAllowed, checkPermission, locate } = useLocationStore((state) => state);
  const moveTo = useCameraStore((state) => state.moveTo);
  const isChosen = useCameraStore((state) => state.isChosen);
  const [isLocating, setLocating] = useState(false);

  const openAt = useEffectEvent((position: LatLng) => {
    if (!isChosen) moveTo({ ...position, zoom: NEIGHBOURHOOD_ZOOM }, { animated: false });
  });
  useEffect(() => {
    void checkPermission(true).then(async (isGranted) => {
      const found = isGranted && (await locate('launch'));
      if (typeof found === 'object') openAt(found);
    });
    // The permission may have been changed in the system's settings meanwhile.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission(false);
    });
    return () => returns.remove();
  }, [checkPermission, locate]);

  async function goToDevice() {
    setLocating(true);
    const found = await locate('press');
    setLocating(false);
    if (typeof found === 'string') showToast(t[found]);
    else moveTo({ ...found, zoom: NEIGHBOURHOOD_ZOOM });
  }

  if (!isAllowed) return null;
  return (
    <IconButton
      kind="floating"
      icon={Navigation}
      tone={isLocating ? 'secondary' : 'accent'}
      aria-busy={isLocating}
      label={t.myLocation}
      onPress={goToDevice}
      testID="my-location"
    />
  );
}
