import { max } from 'd3-array';
import { useMemo } from 'react';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import type { Period } from '@/domain/quarter';
import { useFilter } from '@/features/filter/use-filter-store';
import type { SalesLoad } from '@/features/sales/use-sales';

/** The period less its quarters before the records begin or after the newest, which would empty a half. */
export function usePublishedPeriod({ period, meta, loaded }: SalesLoad): Period | null {
  const first = FIRST_QUARTER[useFilter().category];
  const quarters = loaded.flatMap((each) => each.quarters);
  const last =
    max(quarters, ({ state, quarter }) => (state === 'unpublished' ? null : quarter)) ?? meta?.newestQuarter;
  return useMemo(() => {
    if (!period || !last) return null;
    const [from, to] = [Math.max(period.from, first), Math.min(period.to, last)];
    return from <= to ? { from, to } : period;
  }, [period, first, last]);
}
