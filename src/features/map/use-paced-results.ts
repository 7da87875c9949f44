import { useEffect, useEffectEvent, useState } from 'react';
import type { Results } from '@/features/sales/use-results';

const PACE_MS = 600;

/**
 * Each municipality that arrives recolours the map and regroups its pins. So while a search is under
 * way, those after the first are shown a few at a time. Any other change shows at once.
 */
export function usePacedResults(results: Results): Results {
  const [shown, setShown] = useState(results);
  const isBehind = shown.municipalities !== results.municipalities;
  const isWaiting =
    isBehind &&
    results.load.pendingCount > 0 &&
    shown.load.pendingCount > 0 &&
    shown.count > 0 &&
    shown.municipalities.every((municipality) => results.municipalities.includes(municipality));
  if (isBehind && !isWaiting) setShown(results);

  const catchUp = useEffectEvent(() => setShown(results));
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => catchUp(), PACE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, shown]);

  return isWaiting ? shown : results;
}
