import { useMemo } from 'react';
import type { Shading } from '@/features/colouring/use-shading';
import type { Results } from '@/features/sales/use-results';
import type { District } from '@/geography/types';
import type { MapScene, Shape } from './map-canvas-props';
import { placePins } from './pins';
import { useCameraStore } from './use-camera-store';
import { useLocationStore } from './use-location-store';
import { useSearchStore } from './use-search-store';

const NO_FILLS = new Map<string, string>();

const hasOutline = (district: District | null): district is District & Shape => !!district?.outline;

export function useMapScene({ load: { loaded }, districts }: Results, shading: Shading | null): MapScene {
  const viewport = useCameraStore((state) => state.viewport);
  const selected = useSearchStore((state) => state.selected);
  const shapes = useMemo(
    () => ({
      districts: loaded.flatMap(({ districtsByName }) =>
        Array.from(new Set(districtsByName)).filter(hasOutline),
      ),
      borders: loaded.map(({ municipality, outline }) => ({ key: municipality.code, outline })),
    }),
    [loaded],
  );
  return {
    ...shapes,
    fills: shading?.fills ?? NO_FILLS,
    selected: useMemo(() => [selected].filter(hasOutline), [selected]),
    pins: useMemo(() => placePins(districts, viewport), [districts, viewport]),
    devicePosition: useLocationStore((state) => state.position),
  };
}
