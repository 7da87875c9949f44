import { INDEX_PATH } from '@/geography/file-formats';
import { PLACE_INDEX_PATH } from '@/geography/places/index-formats';

/** The service worker stores the geography that passes through it. */
const keep = (url: string) => void fetch(url).catch(() => {});

/** Lets the web app open offline after one visit. Browsers allow this only over https and on localhost. */
export function enableOfflineUse(): void {
  if (!('serviceWorker' in navigator)) return;
  // Where it is refused, as in some private windows, the app simply needs the network.
  navigator.serviceWorker.register('/service-worker.js').catch(() => {});
  if (navigator.serviceWorker.controller) return;

  // On a first visit, geography can be read before the worker is there to keep it: ask for it again.
  const seen = new Set<string>();
  const observer = new PerformanceObserver((entries) => {
    for (const { name, workerStart } of entries.getEntries() as PerformanceResourceTiming[]) {
      if (!name.includes('/geo/') || workerStart > 0 || seen.has(name)) continue;
      seen.add(name);
      keep(name);
    }
  });
  navigator.serviceWorker.addEventListener(
    'controllerchange',
    () => {
      observer.observe({ type: 'resource', buffered: true });
      for (const path of [INDEX_PATH, PLACE_INDEX_PATH]) keep(`/geo/${path}`);
    },
    { once: true },
  );
}
