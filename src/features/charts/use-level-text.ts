import type { Level } from '@/domain/trends/sale-set';
import { NO_VALUE, useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

/** Words a level: blank where it has too few sales, and "at most" where it rests on a capped area. */
export function useLevelText() {
  const [common, format] = [useMessages(commonMessages), useFormat()];
  return ({ count, quartiles }: Level, unit = '') => {
    if (!quartiles) return { median: NO_VALUE, middleHalf: NO_VALUE, count: common.sales(count) };
    const { low, median, high, isAtMost } = quartiles;
    const bounded = (text: string) => (isAtMost ? common.atMost(text + unit) : text + unit);
    return {
      median: bounded(format.yenShort(median)),
      middleHalf: bounded(format.range(format.yenShort(low), format.yenShort(high))),
      count: common.sales(count),
    };
  };
}
