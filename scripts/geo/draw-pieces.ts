import type { Polygon } from 'geojson';
import mapshaper from 'mapshaper';
import { quantize } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { GRID } from '@/geography/shapes';
import type { Survey } from './survey';

/** No border moves by more than this. */
const SIMPLIFY_METRES = 8;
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

/** Cleans, merges and simplifies the municipalities together, so that neighbours keep one shared border. */
export async function drawPieces(surveys: ReadonlyMap<string, Survey>): Promise<Map<string, Drawing>> {
  const features = [...surveys].flatMap(([code, { pieces, water }]) => {
    const labelled = (polygons: Polygon[], piece: number) =>
      polygons.map((geometry) => ({ type: 'Feature', properties: { code, piece }, geometry }));
    // Water takes part in the cleaning, or a canal would be filled as a gap.
    return [...pieces.flatMap(({ polygons }, piece) => labelled(polygons, piece)), ...labelled(water, WATER)];
  });
  const files = await mapshaper.applyCommands(
    `-quiet -i areas.json -dissolve2 code,piece -filter "piece !== ${WATER}" remove-empty
     -simplify dp interval=${SIMPLIFY_METRES} keep-shapes
     -split code -o format=topojson singles no-quantization id-field=piece drop-table`,
    { 'areas.json': { type: 'FeatureCollection', features } },
  );
  return new Map(
    [...surveys.keys()].map((code) => [code, toDrawing(code, files[`${code}.json`]!.toString())]),
  );
}
