import { bisectLeft, range, tickStep } from 'd3-array';
import { columnOf } from '../sales-columns';
import { quantileOf, sortedValues, type Metric } from '../statistics';
import type { SaleSet } from './sale-set';

export const HISTOGRAM_SALES = 20;
const MAX_BINS = 12;
/** Tukey's fence, in widths of the middle half. */
const FENCE = 1.5;

/** Sales from `from` yen up to, but not at, `to`. */
export interface Bin {
  from: number;
  /** `Infinity` for a last bin that gathers the outliers. */
  to: number;
  count: number;
}

export interface Histogram {
  binWidth: number;
  bins: Bin[];
}

/** Bins of one round width. `null` with too few sales to have a shape. */
export function histogramOf({ sales, rows }: SaleSet, metric: Metric): Histogram | null {
  const values = sortedValues(columnOf(sales, metric), rows);
  if (values.length < HISTOGRAM_SALES) return null;
  const at = (share: number) => quantileOf(values, share)!;
  const top = Math.min(at(1), Math.max(at(0.9), at(0.75) + FENCE * (at(0.75) - at(0.25))));
  const wanted = Math.min(MAX_BINS, 1.5 * Math.sqrt(values.length));
  const width = Math.max(1, tickStep(0, top - at(0) || top || 1, wanted));

  const last = Math.floor(top / width);
  const edges = range(Math.floor(at(0) / width), last + 2).map((index) => index * width);
  if (at(1) >= (last + 1) * width) edges.push(Infinity);
  const bins = edges.slice(1).map((to, index) => {
    const from = edges[index]!;
    return { from, to, count: bisectLeft(values, to) - bisectLeft(values, from) };
  });
  return { binWidth: width, bins };
}
