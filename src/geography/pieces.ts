import type { MultiPolygon } from 'geojson';
import { feature, merge, neighbors } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';

export type PieceShape = TopoJson.Polygon | TopoJson.MultiPolygon;
type PieceTopology = TopoJson.Topology<{ pieces: TopoJson.GeometryCollection }>;

const shapesOf = (topology: PieceTopology, pieces: readonly number[]) =>
  pieces.map((piece) => topology.objects.pieces.geometries[piece] as PieceShape);

export function outlineOf(topology: PieceTopology, pieces: readonly number[]): MultiPolygon {
  const shapes = shapesOf(topology, pieces);
  if (shapes.length > 1) return merge(topology, shapes);
  const shape = shapes[0]!;
  const arcs = shape.type === 'Polygon' ? [shape.arcs] : shape.arcs;
  return feature(topology, { type: 'MultiPolygon', arcs }).geometry as MultiPolygon;
}

/** The share of the pieces that border on another of them. */
export const adjoiningShare = (topology: PieceTopology, pieces: readonly number[]): number =>
  neighbors(shapesOf(topology, pieces)).filter((others) => others.length > 0).length / pieces.length;
