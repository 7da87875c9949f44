import { LRUCache } from 'lru-cache';

/** Keeps the last `max` loads, finished or not, and forgets one that fails. */
export function cachedLoader<Value>(max: number, load: (key: string) => Promise<Value>) {
  // LRUCache's own `fetch` would abort a load that is evicted while someone still waits for it.
  const cache: LRUCache<string, Promise<Value>> = new LRUCache({
    max,
    memoMethod: (key) =>
      load(key).catch((error: unknown) => {
        cache.delete(key);
        throw error;
      }),
  });
  return (key: string): Promise<Value> => cache.memo(key);
}
