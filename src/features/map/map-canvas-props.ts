import type { MultiPolygon } from 'geojson';
import type { LatLng } from '@/geography/types';
import type { Viewport } from '@/geography/viewport';
import type { Pin } from './pins';
import type { CameraMove } from './use-camera-store';

/** Lets the base map's streets and names show through the shading. */
export const FILL_OPACITY = 0.72;
/** Screen points. */
export const LINE_WIDTH = { district: 0.75, border: 1.25, selected: 3 };

export interface Shape {
  key: string;
  outline: MultiPolygon;
}

/** What to draw. It is decided once, in shared code, and each platform's canvas only draws it. */
export interface MapScene {
  districts: Shape[];
  /** By district key. A district that is not here is drawn uncoloured. */
  fills: ReadonlyMap<string, string>;
  /** The searched municipalities and, when there are no tiles, the others in view. */
  borders: Shape[];
  selected: Shape[];
  pins: Pin[];
  devicePosition: LatLng | null;
}

export interface MapCanvasProps extends MapScene {
  tileUrl: string;
  move: CameraMove;
  labelOf: (pin: Pin) => string;
  onSettled: (viewport: Viewport, byHand: boolean) => void;
  onGroundPress: (point: LatLng) => void;
  onTileError: () => void;
  onPinPress: (pin: Pin) => void;
}
