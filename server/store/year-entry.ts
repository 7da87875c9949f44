import type { PriceCategory, RowScope } from '@/domain/mlit-row';
import type { Quarter } from '@/domain/quarter';
import { encodeRows, wholeTable, type RowRange, type RowTable } from '@/domain/row-table';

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

export const tableKey = (category: PriceCategory, code: string, quarter: Quarter) =>
  `${category}/${code}/${quarter}`;

export function rowsIn(entry: YearEntry, scope: RowScope, quarter: Quarter): RowRange {
  const table = entry.tables[tableKey(scope.category, scope.municipalityCode, quarter)];
  return table ? wholeTable(table) : NO_ROWS;
}

export const hasRows = (entry: YearEntry): boolean => Object.keys(entry.tables).length > 0;
