import { feature } from 'topojson-client';
import { createGeography } from '@/geography/create-geography';
import {
  GEOGRAPHY_VERSION,
  INDEX_PATH,
  municipalityPath,
  prefectureCodeOf,
  type IndexFile,
  type MunicipalityEntry,
} from '@/geography/file-formats';
import { boundsOf, innermostPoint } from '@/geography/shapes';
import { folderReader } from '../../server/folder-reader';
import { drawPieces } from './draw-pieces';
import { readSourceMunicipalities } from './municipalities';
import { municipalityFile } from './municipality-file';
import { buildPlaceIndex } from './places/build-place-index';
import { municipalityRomaji, prefectureRomaji } from './romaji';
import { surveySheets, type Sheet } from './sheets';
import { writeGeodata } from './write-geodata';

export interface GeographyBuild {
  /** Holds the downloads. It is only read. */
  sourceDir: string;
  outDir: string;
  /** Two-digit codes, or longer ones for a part of a prefecture. By default, all that the sources hold. */
  prefectures?: readonly string[];
  /** Counts municipalities. */
  onProgress?: (done: number, total: number) => void;
}

/** Writes a sheet's files, and gives its entries for the index. */
async function writeSheet(outDir: string, { municipalities, surveys, margin }: Sheet) {
  const drawings = await drawPieces(surveys, margin);
  const entries: MunicipalityEntry[] = [];
  for (const [at, { code, name, romaji }] of municipalities.entries()) {
    const file = municipalityFile(surveys[at]!, drawings[at]!);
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

export async function buildGeography({
  sourceDir,
  outDir,
  prefectures,
  onProgress,
}: GeographyBuild): Promise<void> {
  const municipalities = await readSourceMunicipalities(sourceDir, prefectures);
  const index: IndexFile = { version: GEOGRAPHY_VERSION, prefectures: {}, municipalities: [] };
  for (const { code, prefecture } of municipalities) {
    index.prefectures[prefectureCodeOf(code)] = [prefecture.name, prefectureRomaji(prefecture.romaji)];
  }
  onProgress?.(0, municipalities.length);
  for await (const sheet of surveySheets(sourceDir, municipalities)) {
    index.municipalities.push(...(await writeSheet(outDir, sheet)));
    onProgress?.(index.municipalities.length, municipalities.length);
  }
  index.municipalities.sort(([a], [b]) => Number(a) - Number(b));
  await writeGeodata(outDir, INDEX_PATH, index);
  await buildPlaceIndex({
    sourceDir,
    outDir,
    municipalities,
    geography: createGeography(folderReader(outDir)),
  });
}
