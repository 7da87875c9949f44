import type { Rows } from './sales';

export const METRICS = ['priceYen', 'pricePerSqmYen', 'pricePerTsuboYen'] as const;
export type Metric = (typeof METRICS)[number];

export const UNIT_METRIC = { sqm: 'pricePerSqmYen', tsubo: 'pricePerTsuboYen' } as const;

export const STATISTICS = ['avg', 'median', 'min', 'max'] as const;
export type Statistic = (typeof STATISTICS)[number];

/** A figure from fewer sales than this is set apart wherever it is shown. */
export const FEW_SALES = 5;

/** The values that `rows` record in a column, ascending. */
export function sortedValues(column: Float64Array, rows: Rows): Float64Array {
  const values = new Float64Array(rows.length);
  let count = 0;
  for (let index = 0; index < rows.length; index++) {
    const value = column[rows[index]!]!;
    if (!Number.isNaN(value)) values[count++] = value;
  }
  return values.subarray(0, count).sort();
}

/** A value that really occurs, `share` of the way up: so the median of an even count is the lower middle. */
export const quantileOf = (sorted: ArrayLike<number>, share: number): number | null =>
  sorted[Math.floor((sorted.length - 1) * share)] ?? null;

/** To the nearest yen, over the rows that record a value; `null` when none does. */
export function statisticOf(column: Float64Array, rows: Rows, statistic: Statistic): number | null {
  if (statistic === 'median') return quantileOf(sortedValues(column, rows), 0.5);
  let [count, sum, min, max] = [0, 0, Infinity, -Infinity];
  for (let index = 0, length = rows.length; index < length; index++) {
    const value = column[rows[index]!]!;
    // Skips NaN with no call, which matters on Hermes.
    if (!(value >= 0)) continue;
    count++;
    sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return count === 0 ? null : { avg: Math.round(sum / count), min, max }[statistic];
}
