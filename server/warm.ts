import { cross, range } from 'd3-array';
import PQueue from 'p-queue';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import { yearOf } from '@/domain/quarter';
import { prefectureCodeOf } from '@/geography/file-formats';
import { createContext, type ContextOptions } from './context';
import type { PrefectureYear } from './prefecture-year';
import { ProxyError } from './proxy-error';
import { lastEndedQuarter } from './store/calendar';
import { createYearStore } from './store/year-store';
import { MAX_RUNNING } from './upstream/mlit-queue';

export const FIRST_YEAR = yearOf(FIRST_QUARTER['01']);
/** So many failures in a row mean that MLIT is down, and more calls would not help. */
const MAX_FAILURES_IN_A_ROW = 10;

export interface WarmStep extends PrefectureYear {
  done: number;
  total: number;
  failure?: string;
}

/** Fetches every prefecture-year that is missing or stale, newest first. Gives how many are so still. */
export async function warmCache(options: ContextOptions, fromYear: number, onStep: (step: WarmStep) => void) {
  const context = await createContext(options);
  const store = createYearStore(context);
  const prefectures = [...new Set(Array.from(context.municipalityCodes, prefectureCodeOf))].sort();
  const years = range(yearOf(lastEndedQuarter()), fromYear - 1, -1);
  const ids = cross(years, prefectures, (year, prefecture) => ({ prefecture, year }));

  const queue = new PQueue({ concurrency: MAX_RUNNING });
  let [done, missing, failuresInARow] = [0, ids.length, 0];
  async function warm(id: PrefectureYear) {
    let failure: string | undefined;
    try {
      await store.renew(id);
      missing--;
      failuresInARow = 0;
    } catch (error) {
      failure = (error as Error).message;
      const isRefused = error instanceof ProxyError && error.retryAt !== undefined;
      if (isRefused || ++failuresInARow >= MAX_FAILURES_IN_A_ROW) queue.clear();
    }
    onStep({ ...id, done: ++done, total: ids.length, failure });
  }
  for (const id of ids) void queue.add(() => warm(id));
  await queue.onIdle();
  await store.close();
  return missing;
}
