import { group } from 'd3-array';
import { feature } from 'topojson-client';
import {
  GEOGRAPHY_VERSION,
  INDEX_PATH,
  municipalityPath,
  prefectureCodeOf,
  type IndexFile,
  type MunicipalityEntry,
} from '@/geography/file-formats';
import { boundsOf, innermostPoint } from '@/geography/shapes';
import { isFormerWard } from '@/geography/ward-changes';
import { drawPieces } from './draw-pieces';
import { readSourceMunicipalities, type SourceMunicipality } from './municipalities';
import { municipalityFile } from './municipality-file';
import { municipalityRomaji, prefectureRomaji } from './romaji';
import { surveyMunicipality, type Survey } from './survey';
import { writeGeodata } from './write-geodata';

export interface GeographyBuild {
  /** Holds the downloads. It is only read. */
  sourceDir: string;
  outDir: string;
  /** Two-digit codes. By default, all that the sources hold. */
  prefectures?: readonly string[];
  /** Counts municipalities. */
  onProgress?: (done: number, total: number) => void;
}

/** Writes the files of municipalities that lie side by side, and gives their entries for the index. */
async function buildSheet({ sourceDir, outDir }: GeographyBuild, sheet: SourceMunicipality[]) {
  const surveys = new Map<string, Survey>();
  for (const each of sheet) surveys.set(each.code, await surveyMunicipality(sourceDir, each));
  const drawings = await drawPieces(surveys);
  const entries: MunicipalityEntry[] = [];
  for (const { code, name, romaji } of sheet) {
    const file = municipalityFile(surveys.get(code)!, drawings.get(code)!);
    await writeGeodata(outDir, municipalityPath(code), file);
    const { coordinates } = feature(file.topology, file.topology.objects.outline).geometry;
    entries.push([
      code,
      name,
      municipalityRomaji(romaji),
      innermostPoint(coordinates),
      boundsOf(coordinates.flat(2)),
    ]);
  }
  return entries;
}

export async function buildGeography(build: GeographyBuild): Promise<void> {
  const { sourceDir, outDir, prefectures, onProgress } = build;
  const municipalities = await readSourceMunicipalities(sourceDir, prefectures);
  const index: IndexFile = { version: GEOGRAPHY_VERSION, prefectures: {}, municipalities: [] };
  for (const { code, prefecture } of municipalities) {
    index.prefectures[prefectureCodeOf(code)] = [prefecture.name, prefectureRomaji(prefecture.romaji)];
  }
  // Former wards lie on the same ground as today's, so they are drawn apart.
  const sheets = group(municipalities, ({ code }) =>
    isFormerWard(code) ? 'former' : prefectureCodeOf(code),
  );
  for (const sheet of sheets.values()) {
    index.municipalities.push(...(await buildSheet(build, sheet)));
    onProgress?.(index.municipalities.length, municipalities.length);
  }
  index.municipalities.sort(([a], [b]) => Number(a) - Number(b));
  await writeGeodata(outDir, INDEX_PATH, index);
}
