import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Position } from 'geojson';
import type { Bounds, LatLng, Municipality } from './types';
import { boundsMeet } from './viewport';

export const pointBounds = ({ lat, lng }: LatLng): Bounds => [lng, lat, lng, lat];

/** True where the index alone proves it: the view holds the centre, or a whole side of the bounds. */
export function surelyMeets(
  { centre, bounds }: Pick<Municipality, 'centre' | 'bounds'>,
  view: Bounds,
): boolean {
  // An outline touches each side of its bounds.
  const sidesWithin = [
    bounds[0] >= view[0],
    bounds[1] >= view[1],
    bounds[2] <= view[2],
    bounds[3] <= view[3],
  ];
  const holdsSide = sidesWithin.filter(Boolean).length >= 3 && boundsMeet(bounds, view);
  return holdsSide || boundsMeet(pointBounds(centre), view);
}

function edgeMeets(from: Position, to: Position, view: Bounds): boolean {
  const x = from[0]!;
  const y = from[1]!;
  if (Math.max(x, to[0]!) < view[0] || Math.min(x, to[0]!) > view[2]) return false;
  if (Math.max(y, to[1]!) < view[1] || Math.min(y, to[1]!) > view[3]) return false;
  // What is left misses only if all four corners lie on one side of the edge.
  const side = (lng: number, lat: number) => Math.sign((to[0]! - x) * (lat - y) - (to[1]! - y) * (lng - x));
  const [west, south, east, north] = view;
  return Math.abs(side(west, south) + side(west, north) + side(east, south) + side(east, north)) < 4;
}

export function outlineMeets(outline: MultiPolygon, view: Bounds): boolean {
  const ringMeets = (ring: Position[]) => ring.some((to, at) => at > 0 && edgeMeets(ring[at - 1]!, to, view));
  return (
    outline.coordinates.some((rings) => rings.some(ringMeets)) ||
    booleanPointInPolygon([view[0], view[1]], outline)
  );
}
