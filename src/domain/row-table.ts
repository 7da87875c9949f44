import { greatest, rollups, sum } from 'd3-array';
import { MLIT_FIELDS, type MlitField, type MlitRow } from './mlit-row';

/**
 * One field of many rows. Row `i` holds `values[codes.charCodeAt(i) - FIRST_CODE_UNIT]`.
 * Codes are text because `JSON.parse` reads one long string far faster than an array of numbers.
 */
export interface CodedColumn {
  values: string[];
  /** Empty when there is only one value. */
  codes: string;
}

/** MLIT's rows, dictionary-coded by column: the form on the wire, in both caches and in memory. */
export interface RowTable {
  rowCount: number;
  columns: Record<MlitField, CodedColumn>;
}

/** Rows `start` up to, and not including, `end`. */
export interface RowRange {
  table: RowTable;
  start: number;
  end: number;
}

/** `#`, the first character after those that JSON would escape. */
export const FIRST_CODE_UNIT = 35;
/** Codes stay below the UTF-16 surrogates, which not every store keeps intact. */
const MAX_VALUES = 0xd800 - FIRST_CODE_UNIT;

export const codeAt = ({ codes }: CodedColumn, row: number): number =>
  codes === '' ? 0 : codes.charCodeAt(row) - FIRST_CODE_UNIT;

const valueAt = (column: CodedColumn, row: number): string => column.values[codeAt(column, row)]!;

export const wholeTable = (table: RowTable): RowRange => ({ table, start: 0, end: table.rowCount });

function byField<T>(valueOf: (field: MlitField) => T): Record<MlitField, T> {
  const record = {} as Record<MlitField, T>;
  for (const field of MLIT_FIELDS) record[field] = valueOf(field);
  return record;
}

export const rowAt = (table: RowTable, row: number): Required<MlitRow> =>
  byField((field) => valueAt(table.columns[field], row));

export const decodeRows = ({ table, start, end }: RowRange): Required<MlitRow>[] =>
  Array.from({ length: end - start }, (_, index) => rowAt(table, start + index));

function unitOf(code: number): string {
  if (code >= MAX_VALUES) throw new RangeError(`A column holds at most ${MAX_VALUES} distinct values.`);
  return String.fromCharCode(code + FIRST_CODE_UNIT);
}

function encodeColumn(cells: string[]): CodedColumn {
  const counts = new Map<string, number>();
  for (const cell of cells) counts.set(cell, (counts.get(cell) ?? 0) + 1);
  // Commonest first, so that most codes take one byte of UTF-8.
  const values = Array.from(counts.keys()).sort(
    (a, b) => counts.get(b)! - counts.get(a)! || (a < b ? -1 : 1),
  );
  if (values.length < 2) return { values, codes: '' };

  const units = new Map(values.map((value, code) => [value, unitOf(code)]));
  return { values, codes: cells.map((cell) => units.get(cell)).join('') };
}

export const encodeRows = (rows: readonly MlitRow[]): RowTable => ({
  rowCount: rows.length,
  columns: byField((field) => encodeColumn(rows.map((row) => row[field] ?? ''))),
});

const countRows = (ranges: readonly RowRange[]) => sum(ranges, ({ start, end }) => end - start);

/** The table with most of the rows keeps its codes, so refreshing one quarter of twenty recodes only that one. */
function joinColumn(
  ranges: readonly RowRange[],
  largest: RowTable | undefined,
  field: MlitField,
): CodedColumn {
  const units = new Map<string, string>();
  function unitFor(value: string) {
    if (!units.has(value)) units.set(value, unitOf(units.size));
    return units.get(value)!;
  }
  const keptValues = largest?.columns[field].values ?? [];
  keptValues.forEach(unitFor);
  const keepsCodes = units.size === keptValues.length;

  const parts = ranges.map(({ table, start, end }) => {
    const column = table.columns[field];
    if (column.codes === '') return unitFor(column.values[0]!).repeat(end - start);
    if (table === largest && keepsCodes) return column.codes.slice(start, end);
    const [known, cells]: [string[], string[]] = [new Array<string>(column.values.length), []];
    for (let row = start; row < end; row++) {
      const code = codeAt(column, row);
      cells.push((known[code] ??= unitFor(column.values[code]!)));
    }
    return cells.join('');
  });
  return { values: Array.from(units.keys()), codes: units.size > 1 ? parts.join('') : '' };
}

/** One table of the given rows, in order. Its dictionaries may hold values that none of its rows use. */
export function joinRanges(allRanges: readonly RowRange[]): RowTable {
  const ranges = allRanges.filter(({ start, end }) => end > start);
  const [first] = ranges;
  const rowCount = countRows(ranges);
  const followsOn = (range: RowRange, index: number) =>
    index === 0 || (range.table === first?.table && range.start === ranges[index - 1]!.end);

  if (first && ranges.every(followsOn)) {
    const cut = ({ values, codes }: CodedColumn) => ({
      values,
      codes: codes.slice(first.start, first.start + rowCount),
    });
    return { rowCount, columns: byField((field) => cut(first.table.columns[field])) };
  }

  const rowCounts = rollups(ranges, countRows, ({ table }) => table);
  const [largest] = greatest(rowCounts, ([, count]) => count) ?? [];
  return { rowCount, columns: byField((field) => joinColumn(ranges, largest, field)) };
}
