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
    const members = rowsByCode[codes[row]!]!;
    // `push` is a call, which on Hermes would make this loop a third slower.
    members[members.length] = row;
  }
  grouped.forEach((members, group) => members.length === 0 && grouped.delete(group));
  return grouped;
}
