import { groups } from 'd3-array';
import { periodEnding, periodLength, quartersOf, yearOf, type Period } from '../quarter';

const RECENT_QUARTERS = 4;

export type Interval = 'year' | 'quarter';

/** The period in quarters or calendar years. Its first and last years may be short. */
export const stepsOf = (period: Period, interval: Interval): Period[] =>
  groups(quartersOf(period), interval === 'year' ? yearOf : Number).map(([, quarters]) => ({
    from: quarters[0]!,
    to: quarters[quarters.length - 1]!,
  }));

/** An odd quarter goes to the later half, whose sales are still coming in. One quarter has no halves. */
export function halvesOf(period: Period): { earlier: Period; later: Period } | null {
  if (periodLength(period) < 2) return null;
  const later = periodEnding(period.to, Math.ceil(periodLength(period) / 2));
  return { earlier: { from: period.from, to: later.from - 1 }, later };
}

/** The last year of a period that is longer than one. */
export const recentPartOf = (period: Period): Period | null =>
  periodLength(period) > RECENT_QUARTERS ? periodEnding(period.to, RECENT_QUARTERS) : null;
