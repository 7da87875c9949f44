import { useEffect } from 'react';
import { useServices } from '@/features/app-state/services';
import { useColouringLink } from '@/features/colouring/use-colouring-store';
import { useFilterLink } from '@/features/filter/use-filter-store';
import type { LinkPart } from '@/features/links/link-part';
import { useLink } from '@/features/links/use-link';
import { cameraLink, searchLink } from './map-link';
import { useCameraStore } from './use-camera-store';
import { revealsPosition, useLocationStore } from './use-location-store';
import { useSearchedCodes, useSearchStore } from './use-search-store';

export function useSearchLink(): LinkPart {
  return searchLink(
    useSearchedCodes(),
    useSearchStore((state) => state.searchCodes),
  );
}

/** Keeps the view, the search, the filter and the colouring in the address, and the view for the next launch. */
export function useMapLink(): void {
  const { settings } = useServices().userData;
  const { viewport, isChosen, moveTo } = useCameraStore((state) => state);
  const position = useLocationStore((state) => state.position);
  const camera = isChosen && !revealsPosition(viewport.camera, position) ? viewport.camera : null;

  const view = cameraLink(camera, (linked) => moveTo(linked, { animated: false }));
  useLink(view, useSearchLink(), useFilterLink(), useColouringLink());

  useEffect(() => {
    // Only a convenience, so a failed write is not worth a message.
    if (isChosen) settings.update({ lastCamera: camera }).catch(() => {});
  }, [settings, isChosen, camera]);
}
