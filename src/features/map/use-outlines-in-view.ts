import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '@/features/app-state/services';
import type { Bounds, Geography } from '@/geography/types';
import { boundsOf, type Viewport } from '@/geography/viewport';
import type { Shape } from './map-canvas-props';

/** Each is a file to read. */
const MAX_OUTLINES = 40;

async function outlinesIn(geography: Geography, view: Bounds): Promise<Shape[]> {
  if (await geography.hasMoreMunicipalitiesThan(MAX_OUTLINES, view)) return [];
  const municipalities = await geography.municipalitiesIn(view);
  return Promise.all(
    municipalities.map(async ({ code }) => ({
      key: code,
      outline: await geography.municipalityOutline(code),
    })),
  );
}

/** The municipalities in view: something to steer by when there is no base map. */
export function useOutlinesInView(viewport: Viewport, enabled: boolean): Shape[] | undefined {
  const { geography } = useServices();
  const { data } = useQuery({
    queryKey: ['outlines', enabled && viewport],
    queryFn: () => outlinesIn(geography, boundsOf(viewport)),
    placeholderData: keepPreviousData,
    enabled,
  });
  return enabled ? data : undefined;
}
