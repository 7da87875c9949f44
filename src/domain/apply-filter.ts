import type { Filter } from './filter';
import type { MlitField } from './mlit-row';
import { readNumber, readPeriod, readPrice, readType } from './read-field';
import type { Rows, Sales } from './sales';
import { columnOf, type NumberColumn } from './sales-columns';
import { floorPlansOf, isAuctionOrRelatedParty, structuresOf, usesOf, zonesOf } from './vocabulary';

export interface Selection {
  /** The matching rows, in table order. */
  rows: Rows;
  /** Rows left out only because they don't record a field that the filter asks about. */
  unrecordedCount: number;
  /** Rows with no readable price or period. */
  unreadableCount: number;
}

/** `null` when the row does not record what was asked. */
type Verdict = boolean | null;

const typesOf = (text: string) => [readType(text)];

/** The rows still in the running. Each condition visits only those that the ones before it left. */
class Candidates {
  /** A row that lacks a field stays in as its complement (`~row`), so that later conditions can still fail it. */
  readonly rows: number[];

  constructor(
    private readonly sales: Sales,
    among: Rows,
  ) {
    this.rows = among.slice();
  }

  /** Judges each distinct value of a field once. */
  keepValues<T>(field: MlitField, reader: (text: string) => T, judge: (value: T) => Verdict) {
    const verdicts = this.sales.values(field, reader).map(judge);
    if (verdicts.every(Boolean)) return;
    const { rows } = this;
    const codes = this.sales.codes(field);
    let kept = 0;
    for (let index = 0, count = rows.length; index < count; index++) {
      const entry = rows[index]!;
      const row = entry < 0 ? ~entry : entry;
      const verdict = verdicts[codes[row]!];
      if (verdict !== false) rows[kept++] = verdict ? entry : ~row;
    }
    rows.length = kept;
  }

  keepAnyOf<T>(field: MlitField, groupsOf: (text: string) => T[] | null, wanted: readonly T[]) {
    if (wanted.length === 0) return;
    this.keepValues(field, groupsOf, (groups) => groups && groups.some((group) => wanted.includes(group)));
  }

  keepBetween(name: NumberColumn, min: number | null, max: number | null) {
    if (min === null && max === null) return;
    const { rows } = this;
    const [column, low, high] = [columnOf(this.sales, name), min ?? -Infinity, max ?? Infinity];
    let kept = 0;
    for (let index = 0, count = rows.length; index < count; index++) {
      const entry = rows[index]!;
      const row = entry < 0 ? ~entry : entry;
      const value = column[row]!;
      // NaN, an unrecorded value, is neither outside the range nor inside it.
      if (!(value < low || value > high)) rows[kept++] = value >= low ? entry : ~row;
    }
    rows.length = kept;
  }
}

/** The category is not looked at: `sales` holds only one. */
export function applyFilter(sales: Sales, filter: Filter, among = sales.allRows()): Selection {
  const { period, roadWidthMin } = filter;
  const candidates = new Candidates(sales, among);
  candidates.keepValues('TradePrice', readPrice, (price) => price !== null);
  candidates.keepValues('Period', readPeriod, (quarter) => quarter !== null);
  const unreadableCount = among.length - candidates.rows.length;

  if (period) {
    candidates.keepValues(
      'Period',
      readPeriod,
      (at) => at === null || (at >= period.from && at <= period.to),
    );
  }
  candidates.keepAnyOf('Type', typesOf, filter.types);
  candidates.keepBetween('priceYen', filter.priceMin, filter.priceMax);
  candidates.keepAnyOf('FloorPlan', floorPlansOf, filter.floorPlans);
  candidates.keepAnyOf('Structure', structuresOf, filter.structures);
  candidates.keepAnyOf('Use', usesOf, filter.uses);
  candidates.keepAnyOf('CityPlanning', zonesOf, filter.zones);
  candidates.keepBetween('landAreaSqm', filter.landAreaMin, filter.landAreaMax);
  candidates.keepBetween('totalFloorAreaSqm', filter.floorAreaMin, filter.floorAreaMax);
  candidates.keepBetween('ageYears', filter.ageMin, filter.ageMax);
  if (roadWidthMin !== null) {
    candidates.keepValues('Breadth', readNumber, (width) => (width === null ? null : width >= roadWidthMin));
  }
  if (filter.marketOnly) candidates.keepValues('Remarks', isAuctionOrRelatedParty, (isOff) => !isOff);

  const rows: number[] = [];
  const entries = candidates.rows;
  for (let index = 0, kept = 0, count = entries.length; index < count; index++) {
    if (entries[index]! >= 0) rows[kept++] = entries[index]!;
  }
  return { rows, unrecordedCount: entries.length - rows.length, unreadableCount };
}
