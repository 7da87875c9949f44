import { useEffect, useEffectEvent } from 'react';
import { useCameraStore } from '@/features/map/use-camera-store';
import { useSearchStore } from '@/features/map/use-search-store';
import type { District, Municipality } from '@/geography/types';
import { boundsOf, cameraFitting, isWithin, boundsMeet } from '@/geography/viewport';

const DISTRICT_ZOOM = 14;

/** Outlines the open district on the map. If a link opened it, takes the map there and shades its municipality. */
export function useShowOnMap(municipality: Municipality | undefined, district: District | null): void {
  const { viewport, isChosen, moveTo } = useCameraStore((state) => state);
  const { codes, searchCodes, select } = useSearchStore((state) => state);

  const reveal = useEffectEvent(({ code, bounds }: Municipality) => {
    if (codes.includes(code)) return;
    const isInView = district
      ? isWithin(district.centre, boundsOf(viewport))
      : boundsMeet(bounds, boundsOf(viewport));
    if (!isInView || (!isChosen && codes.length === 0)) {
      moveTo(district ? { ...district.centre, zoom: DISTRICT_ZOOM } : cameraFitting(bounds, viewport.size), {
        animated: false,
      });
    }
    if (codes.length === 0 || !isInView) searchCodes([code]);
  });

  useEffect(() => {
    if (!municipality) return;
    reveal(municipality);
    select(district);
    return () => select(null);
  }, [municipality, district, select]);
}
