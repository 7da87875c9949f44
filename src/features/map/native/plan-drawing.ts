import { sum } from 'd3-array';
import { boundsOf, boundsMeet, type Viewport } from '@/geography/viewport';
import type { MapScene, Shape } from '../map-canvas-props';
import { piecesOf, type Path } from './piece';

/** A phone's map keeps every shape as a view of its own, and stutters well before a browser's does. */
const MAX_VERTICES = 30_000;
const MAX_POLYGONS = 1500;
/** The part of that budget kept for the open district, so that opening one redraws nothing else. */
const SELECTED_SHARE = 0.1;

/** Screen points beyond the view in which shapes stand ready for a pan. */
const VIEW_MARGIN = 120;
/** Screen points beyond the view at which long outlines are cut: further than one drag goes. */
const CUT_MARGIN = 600;

/** One polygon, as the map takes it. */
export interface DrawnPolygon {
  key: string;
  shapeKey: string;
  path: Path;
}

export const vertexCount = (polygons: readonly DrawnPolygon[]): number =>
  sum(polygons, ({ path }) => path.coordinates.length + sum(path.holes, (hole) => hole.length));

/** Each layer's polygons near the view, as detailed as the zoom needs and `share` of the budget allows. */
function fitLayers(layers: readonly Shape[][], viewport: Viewport, share: number): DrawnPolygon[][] {
  const [nearView, cut] = [boundsOf(viewport, VIEW_MARGIN), boundsOf(viewport, CUT_MARGIN)];
  for (let detailZoom = Math.ceil(viewport.camera.zoom); ; detailZoom--) {
    const drawn = layers.map((shapes) =>
      shapes.flatMap(({ key, outline }) =>
        piecesOf(outline).flatMap((piece, index) => {
          const path = boundsMeet(piece.bounds, nearView) && piece.pathAt(detailZoom, cut);
          return path ? [{ key: `${key}/${index}`, shapeKey: key, path }] : [];
        }),
      ),
    );
    const all = drawn.flat();
    if (all.length <= MAX_POLYGONS * share && vertexCount(all) <= MAX_VERTICES * share) return drawn;
  }
}

export function planGround(
  { districts, borders }: Pick<MapScene, 'districts' | 'borders'>,
  viewport: Viewport,
) {
  const drawn = fitLayers([districts, borders], viewport, 1 - SELECTED_SHARE);
  return { districts: drawn[0]!, borders: drawn[1]! };
}

export const planSelected = (selected: Shape[], viewport: Viewport): DrawnPolygon[] =>
  fitLayers([selected], viewport, SELECTED_SHARE)[0]!;
