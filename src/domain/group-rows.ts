import type { MlitField } from './mlit-row';
import type { Rows, Sales } from './sales';

/**
 * Splits `rows` by a field. `groups` gives the group of each of the field's distinct values, and may
 * give several the same one. Groups with no rows are left out.
 */
export function groupRows<Group>(
  sales: Sales,
  rows: Rows,
  field: MlitField,
  groups: readonly Group[],
): Map<Group, Rows> {
  const grouped = new Map(groups.map((group) => [group, [] as number[]]));
  const rowsByCode = groups.map((group) => grouped.get(group)!);
  const codes = sales.codes(field);
  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index]!;
    rowsByCode[codes[row]!]!.push(row);
  }
  return new Map(Array.from(grouped).filter(([, members]) => members.length > 0));
}
