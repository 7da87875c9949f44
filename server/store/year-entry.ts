import {
  FIRST_QUARTER,
  MLIT_FIELDS,
  type MlitRow,
  type PriceCategory,
  type RowScope,
} from '@/domain/mlit-row';
import { quarterOf, yearOf, type Quarter } from '@/domain/quarter';
import { readMunicipalityCode, readPeriod } from '@/domain/read-field';
import { encodeRows, wholeTable, type RowRange, type RowTable } from '@/domain/row-table';
import { prefectureCodeOf } from '@/geography/file-formats';
import { currentMunicipalityCode } from '@/geography/ward-changes';
import type { PrefectureYear } from '../prefecture-year';

/** Part of every cache key: raise it when `YearEntry` changes. */
export const ENTRY_VERSION = 1;

/** One reply of MLIT's, sorted into tables. */
export interface YearEntry {
  /** Epoch milliseconds. */
  fetchedAt: number;
  /** The last quarter of the year in which the prefecture has a row. */
  lastQuarter: Partial<Record<PriceCategory, Quarter>>;
  tables: Record<string, RowTable>;
}

export const NO_ROWS = wholeTable(encodeRows([]));

/** Replies from before contract prices were added name no category. */
const CATEGORIES = new Map<string, PriceCategory>([
  ['', '01'],
  ['不動産取引価格情報', '01'],
  ['成約価格情報', '02'],
]);

const tableKey = (category: PriceCategory, code: string, quarter: Quarter) =>
  `${category}/${code}/${quarter}`;

export function rowsIn(entry: YearEntry, scope: RowScope, quarter: Quarter): RowRange {
  const table = entry.tables[tableKey(scope.category, scope.municipalityCode, quarter)];
  return table ? wholeTable(table) : NO_ROWS;
}

export const hasRows = (entry: YearEntry): boolean => Object.keys(entry.tables).length > 0;

/** Makes every field a string. In place, as a copy of each row would double the memory. */
function readRow(json: unknown): Required<MlitRow> {
  const row = Object(json) as Required<MlitRow>;
  for (const field of MLIT_FIELDS) if (typeof row[field] !== 'string') row[field] = String(row[field] ?? '');
  return row;
}

export function fileRows(rows: unknown[], { prefecture, year }: PrefectureYear, known: ReadonlySet<string>) {
  const entry: YearEntry = { fetchedAt: Date.now(), lastQuarter: {}, tables: {} };
  const groups: Record<string, MlitRow[]> = {};
  const undated: [Required<MlitRow>, PriceCategory][] = [];
  const unplaced: Record<string, number> = {};
  const file = (row: Required<MlitRow>, category: PriceCategory, quarter: Quarter) => {
    // A search asks by today's wards, and an old link by a former one.
    const today = currentMunicipalityCode(row.MunicipalityCode, row.DistrictName);
    for (const code of new Set([row.MunicipalityCode, today])) {
      (groups[tableKey(category, code, quarter)] ??= []).push(row);
    }
    entry.lastQuarter[category] = Math.max(quarter, entry.lastQuarter[category] ?? quarter);
  };
  const report = (reason: string) => (unplaced[reason] = (unplaced[reason] ?? 0) + 1);

  for (const json of rows) {
    const row = readRow(json);
    const code = readMunicipalityCode(row.MunicipalityCode);
    const category = CATEGORIES.get(row.PriceCategory.trim());
    const quarter = readPeriod(row.Period);
    if (!code || prefectureCodeOf(code) !== prefecture) report('no municipality of this prefecture');
    else if (!category) report('unknown price category');
    else if (quarter !== null && yearOf(quarter) !== year) report('another year');
    else {
      // Kept all the same, as a newer geography may know the code.
      if (!known.has(code)) report(`${code} is not in the geography`);
      row.MunicipalityCode = code;
      if (quarter === null) undated.push([row, category]);
      else file(row, category, quarter);
    }
  }
  for (const [row, category] of undated) {
    file(row, category, entry.lastQuarter[category] ?? Math.max(quarterOf(year, 1), FIRST_QUARTER[category]));
  }
  for (const [key, group] of Object.entries(groups)) entry.tables[key] = encodeRows(group);
  return { entry, undated: undated.length, unplaced };
}
