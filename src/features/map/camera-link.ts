import { readTypedNumber } from '@/domain/typed-text';
import type { LinkPart } from '@/features/links/link-part';
import type { Camera } from '@/geography/types';
import { JAPAN_BOUNDS, MAX_ZOOM, MIN_ZOOM } from '@/geography/viewport';

const ZOOM_WHEN_UNSTATED = 13;
const [WEST, SOUTH, EAST, NORTH] = JAPAN_BOUNDS;

const rounded = (value: number | undefined, decimals: number) =>
  value === undefined ? undefined : String(Number(value.toFixed(decimals)));

function readBetween(text: string | undefined, min: number, max: number): number | null {
  const value = readTypedNumber(text ?? '');
  return value >= min && value <= max ? value : null;
}

export function cameraLink(camera: Camera | null, onRead: (camera: Camera) => void): LinkPart {
  return {
    params: { lat: rounded(camera?.lat, 5), lng: rounded(camera?.lng, 5), zoom: rounded(camera?.zoom, 2) },
    apply(params) {
      const [lat, lng] = [readBetween(params.lat, SOUTH, NORTH), readBetween(params.lng, WEST, EAST)];
      if (lat === null || lng === null) return ['lat', 'lng', 'zoom'].filter((name) => params[name]);
      const zoom = readBetween(params.zoom, MIN_ZOOM, MAX_ZOOM);
      onRead({ lat, lng, zoom: zoom ?? ZOOM_WHEN_UNSTATED });
      return params.zoom && zoom === null ? ['zoom'] : [];
    },
  };
}
