import type { LatLng } from './types';

const KM_PER_DEGREE = 111.2;

/** Treats the ground as flat, which is close enough to rank places by. */
export const distanceKm = (a: LatLng, b: LatLng): number =>
  KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180));
