import type { Polygon } from 'geojson';
import mapshaper from 'mapshaper';
import { quantize } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { GRID } from './shapes';

const SIMPLIFY_METRES = 5;

export interface LabelledArea {
  code: string;
  /** Areas of one municipality with the same label become one piece. */
  label: string;
  polygon: Polygon;
}

export type PieceTopology = Topology<Record<string, GeometryCollection<{ label: string }>>>;

/** Cleans, merges and simplifies all the areas together, so that neighbours keep one shared border. */
export async function mergeAreas(areas: LabelledArea[]): Promise<Map<string, PieceTopology>> {
  const features = areas.map(({ polygon, ...properties }) => ({
    type: 'Feature',
    properties,
    geometry: polygon,
  }));
  const files = await mapshaper.applyCommands(
    `-quiet -i areas.json -dissolve2 code,label -simplify dp interval=${SIMPLIFY_METRES} keep-shapes
     -filter remove-empty -split code -o format=topojson singles no-quantization`,
    { 'areas.json': { type: 'FeatureCollection', features } },
  );
  return new Map(
    Object.entries(files).map(([name, text]) => [
      name.replace('.json', ''),
      quantize(JSON.parse(text.toString()), {
        scale: [1 / GRID, 1 / GRID],
        translate: [0, 0],
      }) as PieceTopology,
    ]),
  );
}
