import type { Bounds } from '../types';

// Municipalities are referred to by their position in the geography's own index.

export const PLACE_INDEX_PATH = 'places/index.geodata';
export const namePagePath = (kind: SpotKind, page: number): string => `places/${kind}-names-${page}.geodata`;
export const sheetPath = (sheet: number): string => `places/spots-${sheet}.geodata`;

/** A spot is a place within a municipality. A region is a municipality or something wider. */
export const SPOT_KINDS = ['station', 'town'] as const;
export type SpotKind = (typeof SPOT_KINDS)[number];

/** A spot's position is counted from its municipality's centre, in steps of about 10 m. */
export const STEPS_PER_DEGREE = 10_000;

/** A prefecture, or a city that has wards: a run of municipalities, both ends included. */
export type WideRegionEntry = [
  kind: 'prefecture' | 'municipality',
  name: string,
  romaji: string | null,
  bounds: Bounds,
  first: number,
  last: number,
];

/** Columns, in order of key. */
export interface RegionNames {
  keys: string[];
  /** Positions among the municipalities followed by the wide regions. */
  regions: number[];
  /** 1 where the key ends with its 県, 市, 区…, and 0 where it is the bare name. */
  suffixed: number[];
}

export interface PlaceIndexFile {
  version: number;
  wideRegions: WideRegionEntry[];
  regionNames: RegionNames;
  /** The first key of each page of names. */
  pageStarts: Record<SpotKind, string[]>;
  /** The first municipality of each sheet of spots. */
  sheetStarts: number[];
}

/** Columns, in order of key. A spot has a row for each way to write or say its name. */
export interface NamePage {
  version: number;
  keys: string[];
  municipalities: number[];
  /** Among the municipality's spots. */
  positions: number[];
  weights: number[];
}

export type SpotEntry = [
  name: string,
  romaji: string | null,
  stepsEast: number,
  stepsNorth: number,
  zoom: number,
  /** Only a station has this: the town that it stands in. */
  district?: string | null,
];

export const kindOf = (spot: SpotEntry): SpotKind => (spot[5] === undefined ? 'town' : 'station');

/** The spots of a run of municipalities. */
export interface Sheet {
  version: number;
  spots: SpotEntry[][];
}
