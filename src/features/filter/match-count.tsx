import { sum } from 'd3-array';
import { useDeferredValue, useMemo } from 'react';
import { applyFilter } from '@/domain/apply-filter';
import { periodOf, type Filter } from '@/domain/filter';
import { useSearchedCodes } from '@/features/map/use-search-store';
import { useSales } from '@/features/sales/use-sales';
import { useMessages } from '@/i18n/language';
import { filterMessages } from '@/i18n/messages/filter';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useFilter } from './use-filter-store';

/** How many of the searched rows a filter would keep, if they are at hand. `null` is a form with errors. */
export function MatchCount({ filter: typed }: { filter: Filter | null }) {
  const t = useMessages(filterMessages);
  const filter = useDeferredValue(typed);
  const applied = useFilter();
  const { loaded, period, meta, isComplete } = useSales(useSearchedCodes(), applied);

  const count = useMemo(() => {
    if (!filter || !period || !meta || filter.category !== applied.category) return null;
    const wanted = periodOf(filter, meta.newestQuarter);
    if (wanted.from < period.from || wanted.to > period.to) return null;
    return sum(loaded, ({ sales }) => applyFilter(sales, { ...filter, period: wanted }).rows.length);
  }, [filter, applied.category, loaded, period, meta]);

  if (typed && (loaded.length === 0 || !isComplete)) return null;
  return (
    <Text
      testID="match-count"
      aria-live="polite"
      variant="detail"
      tone={typed ? 'secondary' : 'danger'}
      style={layout.centredText}
    >
      {!typed || !filter ? t.hasErrors : count === null ? t.willFetch : t.matches(count)}
    </Text>
  );
}
