import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { paramsOf, type LinkParams, type LinkPart } from './link-part';

const STORAGE_KEY = 'map-link';

/** Browsers that block storage throw at the first touch of it. */
function inTab<T>(work: (storage: Storage) => T): T | undefined {
  try {
    return work(sessionStorage);
  } catch {
    return undefined;
  }
}

/** Brings state back after a reload at an address that does not hold it, such as that of Settings. */
export function useKeptOverReload(parts: LinkPart[]): void {
  const restore = useEffectEvent(() => {
    const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
    const kept = navigation?.type === 'reload' && inTab((storage) => storage.getItem(STORAGE_KEY));
    if (kept) for (const part of parts) part.apply(JSON.parse(kept) as LinkParams);
  });
  useLayoutEffect(() => restore(), []);

  const current = JSON.stringify(paramsOf(parts));
  useEffect(() => inTab((storage) => storage.setItem(STORAGE_KEY, current)), [current]);
}
