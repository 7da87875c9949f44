import type { MlitField } from './mlit-row';
import { FIRST_CODE_UNIT } from './row-table';
import type { Rows, Sales } from './sales';

/** `null` when the row does not record what was asked. */
export type Verdict = boolean | null;

/** A verdict on each distinct value of one column. */
export interface Judged {
  verdicts: Verdict[];
  codes: string;
}

/** Gives the rows that pass, in order, and adds to `unrecorded` those that can be neither passed nor failed. */
export type Sieve = (rows: Rows, unrecorded: number[]) => Rows;

export const judged = <T>(
  sales: Sales,
  field: MlitField,
  reader: (text: string) => T,
  judge: (value: T) => Verdict,
): Judged => ({ verdicts: sales.values(field, reader).map(judge), codes: sales.table.columns[field].codes });

// On Hermes a call costs as much as the rest of a turn, so these loops spell `codeAt` out. They read
// only the rows still in the running. `| 0` gives code 0 where a column has one value and so no codes.

export function sieveOf({ verdicts, codes }: Judged): Sieve {
  if (!verdicts.includes(false) && !verdicts.includes(null)) return (rows) => rows;
  return (rows, unrecorded) => {
    const passed: number[] = [];
    for (let index = 0, kept = 0, count = rows.length, zero = FIRST_CODE_UNIT; index < count; index++) {
      const row = rows[index]!;
      const verdict = verdicts[(codes.charCodeAt(row) - zero) | 0];
      if (verdict) passed[kept++] = row;
      else if (verdict === null) unrecorded.push(row);
    }
    return passed;
  };
}

/** For a condition that hangs on a second field. `cases` goes with that field's distinct values. */
export function sieveByCase(sales: Sales, field: MlitField, cases: Judged[]): Sieve {
  const caseCodes = sales.table.columns[field].codes;
  return (rows, unrecorded) => {
    const passed: number[] = [];
    for (let index = 0, kept = 0, count = rows.length, zero = FIRST_CODE_UNIT; index < count; index++) {
      const row = rows[index]!;
      const { verdicts, codes } = cases[(caseCodes.charCodeAt(row) - zero) | 0]!;
      const verdict = verdicts[(codes.charCodeAt(row) - zero) | 0];
      if (verdict) passed[kept++] = row;
      else if (verdict === null) unrecorded.push(row);
    }
    return passed;
  };
}
