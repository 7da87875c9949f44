import type { RequiredField } from '../price-question';
import type { Quarter } from '../quarter';
import type { Rows } from '../sales';

export interface YenRange {
  low: number;
  high: number;
}

export interface Estimate {
  kind: 'estimate';
  asOf: Quarter;
  /** At two significant figures, as the range is. */
  priceYen: number;
  /** Four in five such homes sell within it. */
  range: YenRange;
  /** Against the rounded figures. An `overEstimate` of 0.1 is 10% above the estimate, and -0.1 is 10% below. */
  asking: { position: 'below' | 'within' | 'above'; overEstimate: number } | null;
  /** The ten most similar sales, most similar first. */
  similarRows: Rows;
  /** The ordinary sales of this type that it learned from, and how many of them are in the asked district. */
  saleCount: number;
  districtSaleCount: number;
}

/** `proportions`: each of its areas and its year is known to the sales, but not all in one home. */
export type Oddity = RequiredField | 'proportions' | 'location';

export type RefusalReason =
  | { cause: 'unpricedType' }
  | { cause: 'incomplete'; missing: RequiredField[] }
  | { cause: 'tooFewSales'; saleCount: number; neededCount: number }
  | { cause: 'unlikeAnySale'; oddity: Oddity };

export interface Refusal {
  kind: 'refusal';
  reason: RefusalReason;
  /** All the municipality's sales of the type, newest first. */
  rows: Rows;
  /** From the lower to the upper quartile of `rows`; `null` when none records the figure. */
  middleHalf: { priceYen: YenRange | null; pricePerSqmYen: YenRange | null };
}

export type PriceAnswer = Estimate | Refusal;

export function placeAsking(
  askingYen: number,
  priceYen: number,
  { low, high }: YenRange,
): Estimate['asking'] {
  const position = askingYen < low ? 'below' : askingYen > high ? 'above' : 'within';
  return { position, overEstimate: askingYen / priceYen - 1 };
}
