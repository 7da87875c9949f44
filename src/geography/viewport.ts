import type { Bounds, Camera, LatLng } from './types';

/** Screen points. */
export interface Size {
  width: number;
  height: number;
}

/** What the map shows. */
export interface Viewport {
  camera: Camera;
  size: Size;
}

/** The zooms at which there are base tiles. */
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;
export const CENTRAL_TOKYO: Camera = { lat: 35.6812, lng: 139.7671, zoom: 10 };
/** From Yonaguni and Okinotorishima to Minamitorishima and Etorofu. */
export const JAPAN_BOUNDS: Bounds = [122, 20, 155, 46];

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, in points at zoom 0, with y running south. */
export function project({ lat, lng }: LatLng): [x: number, y: number] {
  const stretched = Math.log(Math.tan((45 + lat / 2) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return [(0.5 + lng / 360) * TILE_SIZE, (0.5 - stretched / 360) * TILE_SIZE];
}

export function unproject(x: number, y: number): LatLng {
  const stretched = (0.5 - y / TILE_SIZE) * 360 * RADIANS_PER_DEGREE;
  return {
    lat: (2 * Math.atan(Math.exp(stretched))) / RADIANS_PER_DEGREE - 90,
    lng: (x / TILE_SIZE - 0.5) * 360,
  };
}

/** `margin` is in screen points, on each side. */
export function boundsOf({ camera, size }: Viewport, margin = 0): Bounds {
  const [x, y] = project(camera);
  const reach = (length: number) => (length / 2 + margin) / 2 ** camera.zoom;
  const northWest = unproject(x - reach(size.width), y - reach(size.height));
  const southEast = unproject(x + reach(size.width), y + reach(size.height));
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

/** The closest camera that shows all of `bounds`. Its zoom is infinite for a single point. */
export function cameraFitting([west, south, east, north]: Bounds, size: Size): Camera {
  const [left, top] = project({ lat: north, lng: west });
  const [right, bottom] = project({ lat: south, lng: east });
  const zoom = Math.log2(Math.min(size.width / (right - left), size.height / (bottom - top)));
  return { ...unproject((left + right) / 2, (top + bottom) / 2), zoom };
}

export function boundsAround(points: readonly LatLng[]): Bounds {
  const [lngs, lats] = [points.map(({ lng }) => lng), points.map(({ lat }) => lat)];
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

export const isWithin = ({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const boundsMeet = (a: Bounds, b: Bounds): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
