import type { Polygon } from 'geojson';
import mapshaper from 'mapshaper';
import { quantize } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { GRID } from '@/geography/shapes';
import type { Survey } from './survey';

/**
 * The source was thinned one municipality at a time, which left slivers along their borders. A gap's area
 * counts for less the thinner it is, so this closes those and keeps lakes open.
 */
const CLEAN = 'gap-fill-area=0.15km2 sliver-control=1';
/** How far a border may move, in metres: 4 round a city block, up to 24 between mountain villages. */
const TOLERANCE = 'Math.min(24, Math.max(4, 2 * Math.round(Math.sqrt(this.area) / 150)))';
const WATER = -1;

/** Each shape's `id` is the position of its piece in the survey. A piece too small to draw has no shape. */
export type Drawing = Topology<{ pieces: GeometryCollection }>;

function toDrawing(code: string, text: string): Drawing {
  const { arcs, objects } = JSON.parse(text) as Topology<Record<string, GeometryCollection>>;
  const drawing: Drawing = { type: 'Topology', arcs, objects: { pieces: objects[code]! } };
  // One grid for the whole country keeps shared borders equal; an origin nearby keeps the numbers short.
  const [lng, lat] = arcs[0]![0]!.map((degrees) => Math.round(degrees * 100) / 100);
  return quantize(drawing, { scale: [1 / GRID, 1 / GRID], translate: [lng!, lat!] }) as Drawing;
}

function featuresOf({ code, pieces, water }: Survey) {
  const labelled = (polygons: Polygon[], piece: number) =>
    polygons.map((geometry) => ({ type: 'Feature', properties: { code, piece }, geometry }));
  // Water takes part in the cleaning, or a canal would be filled as a gap.
  return [...pieces.flatMap(({ polygons }, piece) => labelled(polygons, piece)), ...labelled(water, WATER)];
}

/**
 * Cleans, merges and simplifies municipalities together, so that neighbours keep one shared border. The
 * `margin` is the ground around them: with it, their outer border comes out as it does from the other side.
 */
export async function drawPieces(surveys: readonly Survey[], margin: readonly Survey[]): Promise<Drawing[]> {
  const features = [...surveys, ...margin]
    .sort((a, b) => Number(a.code) - Number(b.code))
    .flatMap(featuresOf);
  // Without `-proj init`, mapshaper works out the coordinate system afresh for every shape.
  const files = await mapshaper.applyCommands(
    `-quiet -i areas.json -proj init=wgs84 -dissolve2 code,piece ${CLEAN}
     -simplify dp variable interval="${TOLERANCE}" keep-shapes -filter "piece !== ${WATER}" remove-empty
     -split code -o format=topojson singles no-quantization id-field=piece drop-table`,
    { 'areas.json': { type: 'FeatureCollection', features } },
  );
  return surveys.map(({ code }) => toDrawing(code, files[`${code}.json`]!.toString()));
}
