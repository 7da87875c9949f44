import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Shading } from '@/features/colouring/use-shading';
import type { Results } from '@/features/sales/use-results';
import type { District } from '@/geography/types';
import type { MapScene, Shape } from './map-canvas-props';
import { MAX_PINS, placePins } from './pins';
import { useCameraStore } from './use-camera-store';
import { useLocationStore } from './use-location-store';
import { useOutlinesInView } from './use-outlines-in-view';
import { useSearchStore } from './use-search-store';

/** A desktop window has room for more pins than a phone's map can carry. */
const PIN_BUDGET = Platform.OS === 'web' ? 350 : MAX_PINS;
const NO_FILLS = new Map<string, string>();

const hasOutline = (district: District | null): district is District & Shape => !!district?.outline;

export function useMapScene(
  { load: { loaded }, districts }: Results,
  shading: Shading | null,
  hasTiles: boolean,
): MapScene {
  const viewport = useCameraStore((state) => state.viewport);
  const selected = useSearchStore((state) => state.selected);
  const inView = useOutlinesInView(viewport, !hasTiles);
  return {
    districts: useMemo(
      () => loaded.flatMap(({ districtsByName }) => Array.from(new Set(districtsByName)).filter(hasOutline)),
      [loaded],
    ),
    borders: useMemo(() => {
      const searched = loaded.map(({ municipality, outline }) => ({ key: municipality.code, outline }));
      return [
        ...searched,
        ...(inView ?? []).filter(({ key }) => !searched.some((shape) => shape.key === key)),
      ];
    }, [loaded, inView]),
    fills: shading?.fills ?? NO_FILLS,
    selected: useMemo(() => [selected].filter(hasOutline), [selected]),
    pins: useMemo(() => placePins(districts, viewport, PIN_BUDGET), [districts, viewport]),
    devicePosition: useLocationStore((state) => state.position),
  };
}
