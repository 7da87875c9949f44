import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { FeatureCollection, Polygon } from 'geojson';
import Papa from 'papaparse';
import { prefectureCodeOf, type LngLat } from '@/geography/file-formats';

/** Paths inside the source folder. */
export const SMALL_AREAS_DIR = 'small-areas';
export const SMALL_AREAS_INDEX = join(SMALL_AREAS_DIR, 'index.json.gz');
export const smallAreasPath = (code: string): string =>
  join(SMALL_AREAS_DIR, prefectureCodeOf(code), `${code}.json.gz`);
export const TOWNS_FILE = 'towns.csv.gz';
export const STATIONS_FILE = 'stations.geojson.gz';

const WATER = '8154';

/** As the gazetteer has it: `練馬区`, `ネリマク`, `NERIMA KU`. A missing reading is empty. */
export interface SourceName {
  name: string;
  kana: string;
  romaji: string;
}

/** One 丁目 or 小字 of the gazetteer. */
export interface TownRow {
  municipalityCode: string;
  prefecture: SourceName;
  municipality: SourceName;
  /** With its 丁目. */
  town: SourceName;
  /** The 小字, or empty. */
  section: string;
  point: LngLat | null;
}

/** One polygon of a census small area. */
export interface CensusArea {
  /** The municipality's five digits, then four for the town and maybe two for its part. */
  keyCode: string;
  name: string;
  isWater: boolean;
  polygon: Polygon;
}

export async function readSourceText(sourceDir: string, path: string): Promise<string> {
  const file = join(sourceDir, path);
  const content = await readFile(file);
  try {
    return gunzipSync(content).toString();
  } catch (cause) {
    throw new Error(`${file} is damaged. Delete it, and "npm run geo" will download it again.`, { cause });
  }
}

/** The codes, as of 2020, of the municipalities that the census covers. */
export async function readCensusCodes(sourceDir: string, prefectures?: readonly string[]): Promise<string[]> {
  const { admins } = JSON.parse(await readSourceText(sourceDir, SMALL_AREAS_INDEX)) as { admins: string[] };
  return admins.filter((code) => prefectures?.some((start) => code.startsWith(start)) ?? true).sort();
}

export async function readCensusAreas(sourceDir: string, code: string): Promise<CensusArea[]> {
  const { features } = JSON.parse(await readSourceText(sourceDir, smallAreasPath(code))) as FeatureCollection<
    Polygon | null,
    { KEY_CODE: string | null; S_NAME: string | null; HCODE: string }
  >;
  return features.flatMap(({ properties: { KEY_CODE, S_NAME, HCODE }, geometry }) =>
    geometry
      ? [{ keyCode: KEY_CODE ?? code, name: S_NAME ?? '', isWater: HCODE === WATER, polygon: geometry }]
      : [],
  );
}

export async function readTownRows(sourceDir: string, prefectures?: readonly string[]): Promise<TownRow[]> {
  // A line starts with its prefecture's code, so the unwanted ones need no parsing.
  const wanted = prefectures?.map(prefectureCodeOf);
  const isWanted = (line: string) => wanted?.includes(/\d\d/.exec(line)?.[0] ?? '') ?? true;
  const lines = (await readSourceText(sourceDir, TOWNS_FILE))
    .split(/\r?\n/)
    .filter((line, at) => at > 0 && isWanted(line));
  const { data } = Papa.parse<string[]>(lines.join('\n'), {
    delimiter: ',',
    newline: '\n',
    skipEmptyLines: true,
  });
  return data.map((cells) => {
    const cell = (at: number) => cells[at] ?? '';
    const nameAt = (at: number) => ({ name: cell(at), kana: cell(at + 1), romaji: cell(at + 2) });
    return {
      municipalityCode: cell(4),
      prefecture: nameAt(1),
      municipality: nameAt(5),
      town: nameAt(8),
      section: cell(11),
      point: cell(12) && cell(13) ? [Number(cell(13)), Number(cell(12))] : null,
    };
  });
}
