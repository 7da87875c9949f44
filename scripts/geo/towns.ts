import { group } from 'd3-array';
import { withoutOaza } from '@/geography/district-name';
import type { LngLat } from '@/geography/file-formats';
import { townRomaji } from './romaji';
import type { TownRow } from './sources';
import { townNames } from './town-names';

/** The gazetteer's rows of one name, its 丁目 and 小字 together. The name is empty where there is no 大字. */
export interface Town {
  name: string;
  romaji: string | null;
  points: LngLat[];
  rows: TownRow[];
}

/** The towns of one municipality. */
export function readTowns(townRows: readonly TownRow[]): Town[] {
  const names = townNames(townRows.map((row) => row.town.name));
  const rowsByName = group(townRows, (_, at) => names[at]!);
  const readingOf = (name: string) =>
    townRomaji(withoutOaza(name), rowsByName.get(name)?.find((row) => row.town.romaji)?.town.romaji ?? '');
  return Array.from(rowsByName, ([name, rows]) => ({
    name,
    // No name with 大字 has a reading, but 大字芝 reads like the 芝 beside it.
    romaji: readingOf(name) ?? readingOf(withoutOaza(name)),
    points: rows.flatMap(({ point }) => (point ? [point] : [])),
    rows,
  }));
}
