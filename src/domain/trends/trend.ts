import type { Period, Quarter } from '../quarter';
import type { Metric } from '../statistics';
import { levelOf, soldIn, type Level, type SaleSet } from './sale-set';

/** A quarter's median needs about this many sales to move with the market more than by chance. */
const STEADY_SALES = 10;
const STEADY_SHARE_OF_STEPS = 0.75;

export interface TrendPoint extends Level {
  /** Some of its quarters could not be loaded, so it has no quartiles. */
  isPartial: boolean;
}

/** One point for each step. `set` should hold one property type. */
export function trendOf(
  set: SaleSet,
  metric: Metric,
  steps: readonly Period[],
  missing: readonly Quarter[] = [],
): TrendPoint[] {
  return steps.map((step) => {
    const { count, quartiles } = levelOf(soldIn(set, step), metric);
    const isPartial = missing.some((quarter) => quarter >= step.from && quarter <= step.to);
    return { count, quartiles: isPartial ? null : quartiles, isPartial };
  });
}

/** Whether a trend has the sales to be drawn in steps this short. */
export const isSteady = (points: readonly TrendPoint[]): boolean =>
  points.filter(({ count }) => count >= STEADY_SALES).length >= points.length * STEADY_SHARE_OF_STEPS;
