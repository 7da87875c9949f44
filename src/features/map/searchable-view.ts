import type { Camera, Geography } from '@/geography/types';
import { boundsOf, MAX_ZOOM, type Viewport } from '@/geography/viewport';

export const MAX_MUNICIPALITIES = 20;
const ZOOM_STEP = 0.25;

export const isTooWide = (geography: Geography, viewport: Viewport): Promise<boolean> =>
  geography.hasMoreMunicipalitiesThan(MAX_MUNICIPALITIES, boundsOf(viewport));

/** The same view, zoomed in just far enough to search. */
export async function searchableCamera(geography: Geography, { camera, size }: Viewport): Promise<Camera> {
  let { zoom } = camera;
  while (zoom < MAX_ZOOM && (await isTooWide(geography, { camera: { ...camera, zoom }, size })))
    zoom += ZOOM_STEP;
  return { ...camera, zoom };
}
