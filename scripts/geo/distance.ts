import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';
import type { LngLat } from '@/geography/file-formats';

const METRES_PER_DEGREE = 111_195;

/** How much shorter a degree of longitude is. A flat earth serves within one municipality. */
const lngScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

export const metresBetween = (a: LngLat, b: LngLat): number =>
  Math.hypot((a[0] - b[0]) * lngScale(a[1]), a[1] - b[1]) * METRES_PER_DEGREE;

/** 0 for a point inside. */
export function metresToPolygon(point: LngLat, rings: Position[][]): number {
  if (booleanPointInPolygon(point, { type: 'Polygon', coordinates: rings })) return 0;
  const scale = lngScale(point[1]);
  let least = Infinity;
  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const [from, to] = [ring[at - 1]!, ring[at]!];
      const [x, y] = [(from[0]! - point[0]) * scale, from[1]! - point[1]];
      const [dx, dy] = [(to[0]! - from[0]!) * scale, to[1]! - from[1]!];
      const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
      least = Math.min(least, Math.hypot(x + along * dx, y + along * dy));
    }
  }
  return least * METRES_PER_DEGREE;
}
