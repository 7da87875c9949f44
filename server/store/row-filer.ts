import { setImmediate as nextTurn } from 'node:timers/promises';
import { FIRST_QUARTER, type MlitField, type MlitRow, type PriceCategory } from '@/domain/mlit-row';
import { quarterOf, yearOf, type Quarter } from '@/domain/quarter';
import { readMunicipalityCode, readPeriod } from '@/domain/read-field';
import { encodeRows } from '@/domain/row-table';
import { prefectureCodeOf } from '@/geography/file-formats';
import { currentMunicipalityCode } from '@/geography/ward-changes';
import type { PrefectureYear } from '../prefecture-year';
import { createRowPool } from './row-pool';
import { tableKey, type YearEntry } from './year-entry';

/** Replies from before contract prices were added name no category. */
const CATEGORIES = new Map<string, PriceCategory>([
  ['', '01'],
  ['不動産取引価格情報', '01'],
  ['成約価格情報', '02'],
]);

interface PooledRow {
  index: number;
  category: PriceCategory;
  codes: Set<string>;
}

/** Sorts one reply's rows, as they arrive, by category, municipality and quarter. */
export function createRowFiler({ prefecture, year }: PrefectureYear, knownCodes: ReadonlySet<string>) {
  const pool = createRowPool();
  const groups: Record<string, number[]> = {};
  const lastQuarter: YearEntry['lastQuarter'] = {};
  const undated: PooledRow[] = [];
  /** How many rows cannot be served, by reason. */
  const unplaced = new Map<string, number>();
  let rowCount = 0;

  const report = (reason: string) => void unplaced.set(reason, (unplaced.get(reason) ?? 0) + 1);

  function file({ index, category, codes }: PooledRow, quarter: Quarter) {
    for (const code of codes) (groups[tableKey(category, code, quarter)] ??= []).push(index);
    lastQuarter[category] = Math.max(quarter, lastQuarter[category] ?? quarter);
  }

  return {
    add(json: unknown): void {
      rowCount++;
      const row = Object(json) as MlitRow;
      const text = (field: MlitField) => String(row[field] ?? '');
      const code = readMunicipalityCode(text('MunicipalityCode'));
      const category = CATEGORIES.get(text('PriceCategory').trim());
      const quarter = readPeriod(text('Period'));
      if (!code || prefectureCodeOf(code) !== prefecture) return report('no municipality of this prefecture');
      if (!category) return report('unknown price category');
      if (quarter !== null && yearOf(quarter) !== year) return report('another year');
      // Kept all the same, as a newer geography may know the code.
      if (!knownCodes.has(code)) report(`${code} is not in the geography`);

      row.MunicipalityCode = code;
      // A search asks by today's wards, and an old link by a former one.
      const codes = new Set([code, currentMunicipalityCode(code, text('DistrictName'))]);
      const pooled = { index: pool.add(row), category, codes };
      if (quarter === null) undated.push(pooled);
      else file(pooled, quarter);
    },

    async finish() {
      for (const row of undated) {
        file(row, lastQuarter[row.category] ?? Math.max(quarterOf(year, 1), FIRST_QUARTER[row.category]));
      }
      const entry: YearEntry = { fetchedAt: Date.now(), lastQuarter, tables: {} };
      for (const [key, indexes] of Object.entries(groups)) {
        entry.tables[key] = encodeRows(indexes.map(pool.rowAt));
        // Other requests get a turn: all of Tokyo's tables take nearly half a second.
        await nextTurn();
      }
      return { entry, rows: rowCount, undated: undated.length, unplaced };
    },
  };
}
