import type { Position } from 'geojson';
import polylabel from 'polylabel';
import type { LngLat } from './file-formats';
import type { Bounds } from './types';

/** Outlines lie on a grid of this many steps a degree: about a metre. */
export const GRID = 1e5;

const snapped = (degrees: number) => Math.round(degrees * GRID) / GRID;
export const onGrid = (point: Position): LngLat => [snapped(point[0]!), snapped(point[1]!)];

export function boundsOf(points: readonly Position[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    west = Math.min(west, point[0]!);
    east = Math.max(east, point[0]!);
    south = Math.min(south, point[1]!);
    north = Math.max(north, point[1]!);
  }
  return [snapped(west), snapped(south), snapped(east), snapped(north)];
}

/** The point that lies deepest inside any of the polygons, of which there is at least one. */
export function innermostPoint(polygons: Position[][][]): LngLat {
  const pole = polygons
    .map((rings) => {
      const [west, south, east, north] = boundsOf(rings[0]!);
      return polylabel(rings as LngLat[][], Math.max(Math.min(east - west, north - south), 1 / GRID) / 100);
    })
    .reduce((best, each) => (each.distance > best.distance ? each : best));
  // Rounding would push the pin out of a thread-like polygon.
  return pole.distance > 1 / GRID ? onGrid(pole) : [pole[0]!, pole[1]!];
}

/** Of some points, the one nearest their mean. */
export function middlePoint(points: readonly LngLat[]): LngLat | undefined {
  const mean = (axis: 0 | 1) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const [lng, lat] = [mean(0), mean(1)];
  const offset = (point: LngLat) => Math.hypot(point[0] - lng, point[1] - lat);
  return [...points].sort((a, b) => offset(a) - offset(b))[0];
}
