import type { KnownPropertyType } from '../transaction';
import { countOf, type Homes, type Trait } from './homes';
import type { Weights } from './unlikeness';

/** A figure of one home. */
export type Reading = (homes: Homes, at: number) => number;

/** One influence on a price: its `usual` effect, and how far a municipality's own sales tend to move that. */
export interface Term {
  usual: number;
  leeway: number;
  value: Reading;
}

/** One way in which prices stray from the formula together. It fades with distance and with unlikeness. */
export interface Layer extends Weights {
  /** Its standard deviation. */
  size: Reading;
  /** The distance over which it fades to 1/e. With 0, it stays inside a district. */
  reachKm: number;
}

/** How one kind of home is priced. Prices are in natural logs, so an effect of 0.1 is about 10%. */
export interface Market {
  types: readonly KnownPropertyType[];
  /** Influences on the whole price. */
  terms: readonly Term[];
  /** A price is the sum of its parts, each an area times a price per m² with influences of its own. */
  parts: readonly { logArea: Trait; terms: readonly Term[] }[];
  layers: readonly Layer[];
  /** The standard deviation with which one sale strays on its own. */
  noise: Reading;
}

const withLeeway =
  (leeway: number) =>
  (usual: number, value: Trait | Reading): Term => ({
    usual,
    leeway,
    value: typeof value === 'string' ? (homes, at) => homes[value][at]! : value,
  });
export const [fixed, firm, loose, free] = [
  withLeeway(0),
  withLeeway(0.02),
  withLeeway(0.08),
  withLeeway(0.5),
];

/** The log of an area over `sqm`. */
export function against(sqm: number, logArea: Trait): Reading {
  const logSqm = Math.log(sqm);
  return (homes, at) => homes[logArea][at]! - logSqm;
}

const positivePart =
  (sign: number, reading: Reading): Reading =>
  (homes, at) =>
    Math.max(0, sign * reading(homes, at));
/** How far an area falls short of `sqm`, in logs, or 0. */
export const under = (sqm: number, logArea: Trait): Reading => positivePart(-1, against(sqm, logArea));
export const over = (sqm: number, logArea: Trait): Reading => positivePart(1, against(sqm, logArea));

/** Lets the trend of the last two years differ from that before. */
export const recentYearsAgo: Reading = (homes, at) => Math.min(2, homes.yearsAgo[at]!);

export function readAll(homes: Homes, reading: Reading): Float64Array {
  const column = new Float64Array(countOf(homes));
  for (let at = 0, count = column.length; at < count; at++) column[at] = reading(homes, at);
  return column;
}
