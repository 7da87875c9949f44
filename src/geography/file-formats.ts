import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';
import type { Bounds, GeographyReader } from './types';

export const GEOGRAPHY_VERSION = 1;

export const INDEX_PATH = 'index.geodata';
export const prefectureCodeOf = (municipalityCode: string): string => municipalityCode.slice(0, 2);
export const municipalityPath = (code: string): string => `${prefectureCodeOf(code)}/${code}.geodata`;

/** Degrees, in GeoJSON's order. */
export type LngLat = [lng: number, lat: number];

export type MunicipalityEntry = [
  code: string,
  name: string,
  romaji: string | null,
  centre: LngLat,
  bounds: Bounds,
];

export interface IndexFile {
  version: number;
  prefectures: Record<string, [name: string, romaji: string]>;
  municipalities: MunicipalityEntry[];
}

/** `pieces` are positions in the topology's `pieces`. The pin is inside one of them, if there are any. */
export type TownEntry = [name: string, romaji: string | null, pin: LngLat | null, pieces: number[]];

export interface MunicipalityFile {
  version: number;
  /** The pieces tile the municipality's land. Each is the census areas of one town, merged. */
  topology: Topology<{ pieces: GeometryCollection; outline: MultiPolygon }>;
  towns: TownEntry[];
}

export async function readVersioned<File extends { version: number }>(
  read: GeographyReader,
  path: string,
): Promise<File> {
  const file = (await read(path)) as File | null;
  if (file?.version !== GEOGRAPHY_VERSION) {
    throw new Error(`${path} is not geography of version ${GEOGRAPHY_VERSION}. Run "npm run geo" again.`);
  }
  return file;
}
