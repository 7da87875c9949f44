import { sum } from 'd3-array';
import type { MultiPolygon, Position } from 'geojson';
import { clipPolygon } from 'lineclip';
import type { LatLng as Coordinate } from 'react-native-maps';
import simplify from 'simplify-js';
import type { LngLat } from '@/geography/file-formats';
import { boundsOf } from '@/geography/shapes';
import type { Bounds } from '@/geography/types';

/** How far a thinned line may stray at zoom 0, in degrees: under a screen point anywhere in Japan. */
const TOLERANCE = 0.9;
/** A piece fewer tolerances across than this, about two points, is left out. */
const SPECK = 3;
/** A piece with fewer vertices is drawn whole, and so is not sent again when the map pans. */
const LONG_OUTLINE = 400;
/** A triangle, closed. */
const SMALLEST_RING = 4;

export interface Path {
  coordinates: Coordinate[];
  holes: Coordinate[][];
}

const hasArea = (ring: LngLat[]) => ring.length >= SMALLEST_RING;
const toCoordinates = (ring: LngLat[]) => ring.map((point) => ({ longitude: point[0], latitude: point[1] }));

const pathOf = ([outer = [], ...holes]: LngLat[][]): Path | null =>
  hasArea(outer)
    ? { coordinates: toCoordinates(outer), holes: holes.filter(hasArea).map(toCoordinates) }
    : null;

function thin(ring: Position[], tolerance: number): LngLat[] {
  const points = ring.map((point) => ({ x: point[0]!, y: point[1]! }));
  return simplify(points, tolerance).map(({ x, y }) => [x, y]);
}

/** Holes are cut a little shorter, since Google's map cannot fill a polygon whose hole touches its edge. */
function cutRings(rings: LngLat[][], [west, south, east, north]: Bounds): LngLat[][] {
  return rings.map((ring, index) => {
    const inset = index === 0 ? 0 : (east - west) / 1000;
    const kept = clipPolygon(ring, [west + inset, south + inset, east - inset, north - inset]);
    return kept.concat(kept.slice(0, 1));
  });
}

/** One polygon of an outline. It keeps its path for each zoom, so that a pan changes nothing in it. */
class Piece {
  readonly bounds: Bounds;
  private readonly byZoom = new Map<number, { rings: LngLat[][]; path?: Path | null }>();

  constructor(private readonly rings: Position[][]) {
    this.bounds = boundsOf(rings[0] ?? []);
  }

  /** Thinned for `zoom` and, if long, cut to `cut`. `null` if it is too small to see. */
  pathAt(zoom: number, cut: Bounds): Path | null {
    const [west, south, east, north] = this.bounds;
    const tolerance = TOLERANCE / 2 ** zoom;
    if (Math.max(east - west, north - south) < SPECK * tolerance) return null;

    const thinned = this.byZoom.get(zoom) ?? { rings: this.rings.map((ring) => thin(ring, tolerance)) };
    this.byZoom.set(zoom, thinned);
    const isInside = west >= cut[0] && south >= cut[1] && east <= cut[2] && north <= cut[3];
    if (isInside || sum(thinned.rings, (ring) => ring.length) < LONG_OUTLINE)
      return (thinned.path ??= pathOf(thinned.rings));
    return pathOf(cutRings(thinned.rings, cut));
  }
}

const piecesByOutline = new WeakMap<MultiPolygon, Piece[]>();

export function piecesOf(outline: MultiPolygon): Piece[] {
  const pieces = piecesByOutline.get(outline) ?? outline.coordinates.map((rings) => new Piece(rings));
  piecesByOutline.set(outline, pieces);
  return pieces;
}
