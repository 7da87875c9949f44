import type { Rows, Sales } from '@/domain/sales';
import { columnOf, includesUnitPriceAtMost } from '@/domain/sales-columns';
import { statisticOf, type Metric, type Statistic } from '@/domain/statistics';
import { NO_VALUE, useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

/** Words a statistic of some rows: to the yen unless `write` says otherwise, and "at most" if it rests on a capped area. */
export function useStatisticText() {
  const [common, format] = [useMessages(commonMessages), useFormat()];
  return (
    { sales, rows }: { sales: Sales; rows: Rows },
    metric: Metric,
    statistic: Statistic,
    write: (value: number, metric: Metric) => string = format.yen,
  ): string => {
    const value = statisticOf(columnOf(sales, metric), rows, statistic);
    if (value === null) return NO_VALUE;
    const text = write(value, metric);
    return metric !== 'priceYen' && includesUnitPriceAtMost(sales, rows) ? common.atMost(text) : text;
  };
}
