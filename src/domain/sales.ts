import type { MlitField, RowScope } from './mlit-row';
import { normaliseFields, type SaleFacts } from './normalise';
import { quarterOf } from './quarter';
import { readAll } from './read-all';
import { readPeriod } from './read-field';
import { codeAt, FIRST_CODE_UNIT, rowAt, type RowTable } from './row-table';
import type { Transaction } from './transaction';
import { HASHED_FIELDS, transactionId } from './transaction-id';

/** Positions of rows in one `Sales`. */
export type Rows = readonly number[];

/**
 * One municipality's rows, read lazily: each distinct value is normalised once, and only when a
 * filter, a statistic or a screen asks for its column.
 */
export class Sales {
  private readonly codesByField = new Map<MlitField, Uint16Array>();
  private readonly valuesByReader = new Map<unknown, Partial<Record<MlitField, unknown[]>>>();
  private readonly derivations = new Map<unknown, unknown>();

  constructor(
    readonly scope: RowScope,
    readonly table: RowTable,
  ) {}

  get rowCount(): number {
    return this.table.rowCount;
  }

  allRows(): Rows {
    return this.derived(everyRow);
  }

  /** For each row, its position in `values(field, …)`. */
  codes(field: MlitField): Uint16Array {
    const known = this.codesByField.get(field);
    if (known) return known;
    const text = this.table.columns[field].codes;
    const codes = new Uint16Array(this.rowCount);
    for (let row = 0; row < text.length; row++) codes[row] = text.charCodeAt(row) - FIRST_CODE_UNIT;
    this.codesByField.set(field, codes);
    return codes;
  }

  /** A field's distinct values through `reader`. Kept by reader, so pass a named function. */
  values<T>(field: MlitField, reader: (text: string) => T): T[] {
    let byField = this.valuesByReader.get(reader);
    if (!byField) this.valuesByReader.set(reader, (byField = {}));
    return (byField[field] ??= readAll(this.table.columns[field].values, reader)) as T[];
  }

  /** The result of `derive`, worked out once. Kept by function, so pass a named one. */
  derived<T>(derive: (sales: Sales) => T): T {
    if (!this.derivations.has(derive)) this.derivations.set(derive, derive(this));
    return this.derivations.get(derive) as T;
  }

  /** `row` must have a readable price and period, as every row that passes a filter has. */
  factsAt(row: number): SaleFacts {
    const facts = normaliseFields(
      (field, reader) => this.values(field, reader)[codeAt(this.table.columns[field], row)]!,
      this.scope,
    );
    if (!facts) throw new RangeError(`Row ${row} has no readable price or period.`);
    return facts;
  }

  transactionAt(row: number): Transaction {
    const facts = this.factsAt(row);
    const address = { ...this.scope, quarter: quarterOf(facts.periodYear, facts.periodQuarter) };
    return { id: transactionId(address, rowAt(this.table, row), this.occurrenceOf(row)), ...facts };
  }

  /** How many identical rows come before `row`. Only those of its quarter and price need comparing. */
  private occurrenceOf(row: number): number {
    const previous = this.derived(previousAtSamePrice);
    const columns = HASHED_FIELDS.map((field) => this.table.columns[field]);
    const isIdentical = (other: number) =>
      columns.every((column) => column.codes[other] === column.codes[row]);
    let occurrence = 0;
    for (let other = previous[row]!; other >= 0; other = previous[other]!) {
      if (isIdentical(other)) occurrence++;
    }
    return occurrence;
  }
}

function everyRow(sales: Sales): Rows {
  const rows = new Array<number>(sales.rowCount);
  for (let row = 0, count = rows.length; row < count; row++) rows[row] = row;
  return rows;
}

/** For each row, the nearest earlier one with the same period and price, or -1. */
function previousAtSamePrice(sales: Sales): Int32Array {
  const [periods, prices] = [sales.codes('Period'), sales.codes('TradePrice')];
  const quarters = sales.values('Period', readPeriod);
  const previous = new Int32Array(sales.rowCount);
  const latest = new Map<number, number>();
  for (let row = 0; row < previous.length; row++) {
    const key = (quarters[periods[row]!] ?? 0) * 0x10000 + prices[row]!;
    previous[row] = latest.get(key) ?? -1;
    latest.set(key, row);
  }
  return previous;
}
