/** A calendar quarter as a count of quarters since year 0, so that quarters compare and subtract. */
export type Quarter = number;

/** A run of quarters, both ends included. */
export interface Period {
  from: Quarter;
  to: Quarter;
}

export const MAX_PERIOD_QUARTERS = 20;
export const DEFAULT_PERIOD_QUARTERS = 8;
/** MLIT keeps adding sales to a quarter for about a year after it first appears. */
const FILLING_QUARTERS = 4;
const JAPAN_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;

export const quarterOf = (year: number, quarterNumber: number): Quarter => year * 4 + quarterNumber - 1;
export const yearOf = (quarter: Quarter): number => Math.floor(quarter / 4);
/** 1 to 4. */
export const quarterNumberOf = (quarter: Quarter): number => (quarter % 4) + 1;

/** The form used in links, on the wire and in storage: `2024Q2`. */
export const quarterKey = (quarter: Quarter): string => `${yearOf(quarter)}Q${quarterNumberOf(quarter)}`;

export function parseQuarterKey(key: string): Quarter | null {
  const match = /^(\d{4})Q([1-4])$/.exec(key);
  return match ? quarterOf(Number(match[1]), Number(match[2])) : null;
}

/** The quarter that it is in Japan at a moment given in epoch milliseconds. */
export function quarterInJapan(time: number): Quarter {
  const date = new Date(time + JAPAN_UTC_OFFSET_MS);
  return date.getUTCFullYear() * 4 + Math.floor(date.getUTCMonth() / 3);
}

export const periodLength = ({ from, to }: Period): number => to - from + 1;

export const periodEnding = (to: Quarter, length: number): Period => ({ from: to - length + 1, to });

export const quartersOf = (period: Period): Quarter[] =>
  Array.from({ length: periodLength(period) }, (_, index) => period.from + index);

export const isStillFilling = (quarter: Quarter, newestPublished: Quarter): boolean =>
  quarter > newestPublished - FILLING_QUARTERS;

/** Ascending quarters as unbroken runs. */
export function periodsOf(quarters: readonly Quarter[]): Period[] {
  const starts = quarters.filter((quarter, index) => quarters[index - 1] !== quarter - 1);
  const ends = quarters.filter((quarter, index) => quarters[index + 1] !== quarter + 1);
  return starts.map((from, index) => ({ from, to: ends[index]! }));
}
