import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { prefectureYearKey, type PrefectureYear } from '../prefecture-year';
import { createMlitQueue } from '../upstream/mlit-queue';
import { freshUntil } from './calendar';
import { createDiskCache } from './disk-cache';
import { downloadYear } from './download-year';
import type { YearEntry } from './year-entry';

const MEMORY_BYTES = 32 * 2 ** 20;
/** Heap taken by a parsed entry, for each character of its JSON. */
const BYTES_PER_CHARACTER = 2;

/** Prefecture-years from memory, else from disk, else from MLIT. */
export function createYearStore(context: Context) {
  const { counts, timings } = context;
  const queue = createMlitQueue(context);
  const disk = createDiskCache(context);
  const memory = new LRUCache<string, YearEntry>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (entry) => JSON.stringify(entry).length * BYTES_PER_CHARACTER,
    fetchMethod: (key) => disk.read(key),
    ignoreFetchAbort: true,
  });
  /** Those under way, and those that failed last time: at most one for each prefecture-year. */
  const updates = new Map<string, { result: Promise<YearEntry>; failedAt?: number }>();

  const cached = (id: PrefectureYear) => memory.fetch(prefectureYearKey(id));
  const isFresh = ({ year }: PrefectureYear, entry: YearEntry) =>
    Date.now() < freshUntil(year, entry.fetchedAt, timings);

  async function replace(id: PrefectureYear, old: YearEntry | undefined): Promise<YearEntry> {
    const key = prefectureYearKey(id);
    // The `warm` command may have renewed it on disk.
    let entry = old && (await disk.read(key));
    if (!entry || !isFresh(id, entry)) {
      entry = await queue.run((stop) => downloadYear(context, id, old, stop), old ? 'refresh' : 'awaited');
      await disk.write(key, entry);
    }
    memory.set(key, entry);
    return entry;
  }

  /** One call however many wait for it; after a failure, none for a while. */
  function update(id: PrefectureYear, old: YearEntry | undefined): Promise<YearEntry> {
    const key = prefectureYearKey(id);
    const last = updates.get(key);
    const restMs = old ? timings.refreshRetryMs : timings.retryMs;
    if (last && Date.now() < (last.failedAt ?? Infinity) + restMs) return last.result;

    const result = replace(id, old);
    updates.set(key, { result });
    result.then(
      () => updates.delete(key),
      () => updates.set(key, { result, failedAt: Date.now() }),
    );
    return result;
  }

  return {
    cached,

    /** Gives a stale copy at once, and refreshes it behind. */
    async get(id: PrefectureYear): Promise<YearEntry> {
      const entry = await cached(id);
      if (!entry) {
        counts.cache.misses++;
        return update(id, undefined);
      }
      if (isFresh(id, entry)) {
        counts.cache.hits++;
      } else {
        counts.cache.staleHits++;
        void update(id, entry);
      }
      return entry;
    },

    /** Ends once the cache holds a fresh copy. */
    async renew(id: PrefectureYear): Promise<void> {
      const entry = await cached(id);
      if (!entry || !isFresh(id, entry)) await update(id, entry);
    },

    /** Drops the calls to MLIT and lets writes finish. */
    async close(): Promise<void> {
      queue.close();
      await Promise.allSettled(Array.from(updates.values(), ({ result }) => result));
    },
  };
}

export type YearStore = ReturnType<typeof createYearStore>;
