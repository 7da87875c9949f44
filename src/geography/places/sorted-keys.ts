import { bisectLeft, bisectRight } from 'd3-array';

/** The first position, and the one after the last. */
export type Span = [start: number, end: number];

/** Sorts after every key that begins with `key`. */
export const lastBeginningWith = (key: string): string => `${key}\uffff`;

/** Where the keys from `low` to `high` lie. */
export const spanBetween = (sorted: readonly string[], low: string, high: string): Span => [
  bisectLeft(sorted, low),
  bisectRight(sorted, high),
];
