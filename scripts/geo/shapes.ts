import { extent, greatest } from 'd3-array';
import type { Position } from 'geojson';
import polylabel from 'polylabel';
import type { LngLat } from '@/geography/file-formats';
import type { Bounds } from '@/geography/types';

/** Outlines lie on a grid of this many steps a degree: about a metre. */
export const GRID = 1e5;

const rounded = (degrees: number, steps: number) => Math.round(degrees * steps) / steps;
export const onGrid = ([lng, lat]: LngLat): LngLat => [rounded(lng, GRID), rounded(lat, GRID)];

export function boundsOf(points: Position[]): Bounds {
  const [west, east] = extent(points, (point) => point[0]);
  const [south, north] = extent(points, (point) => point[1]);
  return [...onGrid([west!, south!]), ...onGrid([east!, north!])];
}

/** The point that lies deepest inside any of the polygons. */
export function innermostPoint(polygons: Position[][][]): LngLat {
  const poles = polygons.map((rings) => {
    const [west, south, east, north] = boundsOf(rings[0]!);
    return polylabel(rings as LngLat[][], Math.max(Math.min(east - west, north - south) / 50, 1 / GRID));
  });
  const [lng, lat] = greatest(poles, (pole) => pole.distance)!;
  return onGrid([lng!, lat!]);
}
