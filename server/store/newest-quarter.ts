import { FIRST_QUARTER } from '@/domain/mlit-row';
import { yearOf, type Quarter } from '@/domain/quarter';
import { lastEndedQuarter } from './calendar';
import type { YearStore } from './year-store';

/**
 * A prefecture's newest quarter with survey prices, if it is `earliest` or later. If a year cannot be
 * fetched, a cached copy of the year before answers for it.
 */
export async function newestQuarter(
  store: YearStore,
  prefecture: string,
  earliest = FIRST_QUARTER['01'],
): Promise<Quarter | null> {
  for (let year = yearOf(lastEndedQuarter()); year >= yearOf(earliest); year--) {
    const entry = await store.get({ prefecture, year }).catch(async (error: unknown) => {
      const before = await store.cached({ prefecture, year: year - 1 });
      if (!before || (before.lastQuarter['01'] ?? -Infinity) < earliest) throw error;
      return before;
    });
    const last = entry.lastQuarter['01'];
    if (last !== undefined) return last >= earliest ? last : null;
  }
  return null;
}
