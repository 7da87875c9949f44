import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/features/app-state/services';
import { useColouringLink } from '@/features/colouring/use-colouring-store';
import { useFilterLink } from '@/features/filter/use-filter-store';
import type { LinkParams, LinkPart } from '@/features/links/link-part';
import { useLink } from '@/features/links/use-link';
import type { Camera } from '@/geography/types';
import { cameraLink } from './camera-link';
import { useCameraStore } from './use-camera-store';
import { revealsPosition, useLocationStore } from './use-location-store';
import { useSearchLink } from './use-search-link';

/** The view, if someone has chosen it and it does not give the device's position away. */
function useShareableCamera(): Camera | null {
  const position = useLocationStore((state) => state.position);
  return useCameraStore(({ viewport: { camera }, isChosen }) =>
    isChosen && !revealsPosition(camera, position) ? camera : null,
  );
}

/** The view, the search, the filter and the colouring. */
export function useMapLinkParts(): LinkPart[] {
  const moveTo = useCameraStore((state) => state.moveTo);
  const view = cameraLink(useShareableCamera(), (linked) => moveTo(linked, { animated: false }));
  return [view, useSearchLink(), useFilterLink(), useColouringLink()];
}

/** Keeps the map's state in the address, and its view for the next launch. */
export function useMapLink(): void {
  useLink(...useMapLinkParts());

  // The router gives the map beneath a linked screen that screen's path parameters too.
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const { code, id } = useLocalSearchParams();
  const hasStrays = useIsFocused() && !!(code ?? id);
  useEffect(() => {
    if (hasStrays) navigation.setParams({ code: undefined, district: undefined, id: undefined });
  }, [hasStrays, navigation]);

  const { settings } = useServices().userData;
  const isChosen = useCameraStore((state) => state.isChosen);
  const lastCamera = useShareableCamera();
  useEffect(() => {
    // Only a convenience, so a failed write is not worth a message.
    if (isChosen) settings.update({ lastCamera }).catch(() => {});
  }, [settings, isChosen, lastCamera]);
}
