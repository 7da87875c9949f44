import { MLIT_FIELDS, type MlitField } from '@/domain/mlit-row';
import {
  codeAt,
  FIRST_CODE_UNIT,
  joinRanges,
  type CodedColumn,
  type RowRange,
  type RowTable,
} from '@/domain/row-table';

const unitOf = (code: number) => String.fromCharCode(code + FIRST_CODE_UNIT);

function spliceColumn(ranges: readonly RowRange[], base: RowTable, field: MlitField): CodedColumn {
  const units = new Map<string, string>();
  function unitFor(value: string) {
    if (!units.has(value)) units.set(value, unitOf(units.size));
    return units.get(value)!;
  }
  const { values: baseValues } = base.columns[field];
  baseValues.forEach(unitFor);
  const keepsBaseCodes = units.size === baseValues.length;

  const parts = ranges.map(({ table, start, end }) => {
    const column = table.columns[field];
    if (column.codes === '') return unitFor(column.values[0]!).repeat(end - start);
    if (table === base && keepsBaseCodes) return column.codes.slice(start, end);
    const [known, cells]: [string[], string[]] = [new Array<string>(column.values.length), []];
    for (let row = start; row < end; row++) {
      const code = codeAt(column, row);
      cells.push((known[code] ??= unitFor(column.values[code]!)));
    }
    return cells.join('');
  });
  return { values: Array.from(units.keys()), codes: units.size > 1 ? parts.join('') : '' };
}

/**
 * The same rows as `joinRanges` gives, but the table with most of them keeps its codes and only
 * gains values. Refreshing one quarter of twenty then recodes that one.
 */
export function spliceRanges(allRanges: readonly RowRange[]): RowTable {
  const ranges = allRanges.filter(({ start, end }) => end > start);
  const rowCounts = new Map<RowTable, number>();
  for (const { table, start, end } of ranges) rowCounts.set(table, (rowCounts.get(table) ?? 0) + end - start);
  if (rowCounts.size < 2) return joinRanges(ranges);

  const [base] = Array.from(rowCounts).reduce((most, next) => (next[1] > most[1] ? next : most));
  const columns = MLIT_FIELDS.map((field) => [field, spliceColumn(ranges, base, field)]);
  return {
    rowCount: Array.from(rowCounts.values()).reduce((sum, count) => sum + count),
    columns: Object.fromEntries(columns),
  };
}
