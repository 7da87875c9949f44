import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';
import type { Bounds, GeographyReader } from './types';

/** Raise it when the files change, so that built folders are built again. */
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

/** A town of the gazetteer, or a census name that belongs to none. */
export interface TownEntry {
  name: string;
  romaji?: string;
  /** Positions in the topology's `pieces`. No two towns share one. */
  pieces?: number[];
  /** Deep inside its pieces. */
  pin?: LngLat;
  /** Its gazetteer point, where it has no ground or may lose it to a more exact name. */
  point?: LngLat;
  /** Its pieces hold its gazetteer points, but none bears its name. */
  isInferred?: true;
  /** All of it is numbered in 丁目. MLIT always names such a town in full. */
  hasChome?: true;
}

export interface MunicipalityFile {
  version: number;
  /** The pieces tile the municipality's land. Each is the census areas of one name and one town, merged. */
  topology: Topology<{ pieces: GeometryCollection; outline: MultiPolygon }>;
  /** The census name of each piece, or empty if that is its town's. */
  pieceNames: string[];
  towns: TownEntry[];
  /** Those 小字 that MLIT may name, with their town's name in front. */
  sections: [name: string, point: LngLat][];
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
