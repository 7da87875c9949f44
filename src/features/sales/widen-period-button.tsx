import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import { MAX_PERIOD_QUARTERS, periodEnding, periodLength } from '@/domain/quarter';
import { useFilterStore } from '@/features/filter/use-filter-store';
import { useMessages } from '@/i18n/language';
import { resultMessages } from '@/i18n/messages/results';
import { Button } from '@/ui/button';
import type { SalesLoad } from './use-sales';

/** Takes the filter's period back to five years. Shows nothing once it is that long. */
export function WidenPeriodButton({ load: { period, meta } }: { load: SalesLoad }) {
  const t = useMessages(resultMessages);
  const changeFilter = useFilterStore((state) => state.changeFilter);
  if (!period || !meta || periodLength(period) >= MAX_PERIOD_QUARTERS) return null;
  const end = Math.max(
    Math.min(period.to, meta.newestQuarter),
    FIRST_QUARTER['01'] + MAX_PERIOD_QUARTERS - 1,
  );
  return (
    <Button
      icon={CalendarRange}
      label={t.widen}
      onPress={() => changeFilter({ period: periodEnding(end, MAX_PERIOD_QUARTERS) })}
    />
  );
}
