import { useMemo } from 'react';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import type { Period } from '@/domain/quarter';
import { useFilter } from '@/features/filter/use-filter-store';
import type { SalesLoad } from '@/features/sales/use-sales';

/** The period less its quarters before the records begin or after the newest, which would empty a half. */
export function usePublishedPeriod({ period, meta }: SalesLoad): Period | null {
  const first = FIRST_QUARTER[useFilter().category];
  return useMemo(() => {
    if (!period || !meta) return null;
    const [from, to] = [Math.max(period.from, first), Math.min(period.to, meta.newestQuarter)];
    return from <= to ? { from, to } : period;
  }, [period, meta, first]);
}
