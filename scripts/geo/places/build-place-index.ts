import { withoutOaza } from '@/geography/district-name';
import { GEOGRAPHY_VERSION } from '@/geography/file-formats';
import { readMunicipalities } from '@/geography/municipality-index';
import {
  namePagePath,
  PLACE_INDEX_PATH,
  sheetPath,
  STEPS_PER_DEGREE,
  type PlaceIndexFile,
  type Sheet,
  type SpotEntry,
  type SpotKind,
} from '@/geography/places/index-formats';
import type { Geography, Municipality } from '@/geography/types';
import { isFormerWard } from '@/geography/ward-changes';
import { folderReader } from '../../../server/folder-reader';
import type { SourceMunicipality } from '../municipalities';
import { writeGeodata } from '../write-geodata';
import { borrowReadings } from './borrow-readings';
import { buildLexicon } from './lexicon';
import { namePages, namesOf } from './name-pages';
import { indexRegions, regionReadings } from './regions';
import { gatherSpots, placeStations, type Spot } from './spots';
import { readStations } from './stations';

export interface PlaceIndexBuild {
  sourceDir: string;
  /** Already holds the outlines and their index, which `geography` reads. */
  outDir: string;
  municipalities: SourceMunicipality[];
  geography: Geography;
}

/** About 8 kB compressed. */
const SPOTS_PER_SHEET = 400;

/** Gives readings to the spots that have none: every station, and a fifth of the towns. */
function lendReadings(spots: Spot[][], municipalities: Municipality[]): void {
  const stationPoints = (own: Spot[]) =>
    own.flatMap(({ kind, point }) => (kind === 'station' ? [point] : []));
  const lexicon = buildLexicon([
    ...spots.flat().flatMap(({ name, romaji, point }) => (romaji ? { name, romaji, points: [point] } : [])),
    ...municipalities.flatMap((each, at) => regionReadings(each, stationPoints(spots[at]!))),
  ]);
  for (const spot of spots.flat().filter(({ romaji }) => !romaji)) {
    const byName = namesOf(spot).map((name) => borrowReadings(withoutOaza(name), spot.point, lexicon));
    const [readings, ofWholeName] = [byName.flat(), byName[0]];
    const kept = spot.kind === 'station' ? readings : readings.slice(0, 1);
    spot.otherReadings.push(...kept.map(({ romaji }) => romaji));
    // A town shows the same romaji here as on the map, which borrows none.
    if (spot.kind === 'station' && ofWholeName?.[0]?.isSure) spot.romaji = ofWholeName[0].romaji;
  }
}

function toEntry({ kind, name, romaji, point, zoom, district }: Spot, { centre }: Municipality): SpotEntry {
  const steps = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE);
  const entry = [name, romaji, steps(point[0] - centre.lng), steps(point[1] - centre.lat), zoom] as const;
  return kind === 'station' ? [...entry, district] : [...entry];
}

/** Gives the first municipality of each sheet. */
async function writeSheets(outDir: string, entries: SpotEntry[][]): Promise<number[]> {
  const starts: number[] = [];
  let count = Infinity;
  entries.forEach(({ length }, at) => {
    if (count + length > SPOTS_PER_SHEET) {
      starts.push(at);
      count = 0;
    }
    count += length;
  });
  for (const [at, start] of starts.entries()) {
    const sheet: Sheet = { version: GEOGRAPHY_VERSION, spots: entries.slice(start, starts[at + 1]) };
    await writeGeodata(outDir, sheetPath(at), sheet);
  }
  return starts;
}

/** Gives the first key of each page. */
async function writePages(outDir: string, spots: Spot[][], kind: SpotKind): Promise<string[]> {
  const pages = namePages(spots, kind);
  for (const [at, page] of pages.entries()) await writeGeodata(outDir, namePagePath(kind, at), page);
  return pages.map(({ keys }) => keys[0]!);
}

/** Writes the files that place search reads into `places/` of a geography folder. */
export async function buildPlaceIndex(build: PlaceIndexBuild): Promise<void> {
  const { sourceDir, outDir, geography } = build;
  const municipalities = await readMunicipalities(folderReader(outDir));
  const current = municipalities.filter(({ code }) => !isFormerWard(code));
  const stations = await placeStations(await readStations(sourceDir), current, geography);
  const townRows = new Map(build.municipalities.map(({ code, townRows }) => [code, townRows]));

  const spots: Spot[][] = [];
  for (const { code } of municipalities) {
    spots.push(
      isFormerWard(code)
        ? []
        : await gatherSpots(geography, code, townRows.get(code)!, stations.get(code) ?? []),
    );
  }
  lendReadings(spots, municipalities);

  const entries = spots.map((own, at) => own.map((spot) => toEntry(spot, municipalities[at]!)));
  const index: PlaceIndexFile = {
    version: GEOGRAPHY_VERSION,
    ...indexRegions(municipalities, townRows),
    pageStarts: {
      station: await writePages(outDir, spots, 'station'),
      town: await writePages(outDir, spots, 'town'),
    },
    sheetStarts: await writeSheets(outDir, entries),
  };
  await writeGeodata(outDir, PLACE_INDEX_PATH, index);
}
