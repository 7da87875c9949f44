import axios from 'axios';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/features/app-state/services';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { showToast } from '@/ui/toast';
import { useSearchedCodes } from './use-search-store';

const TIMEOUT_MS = 8000;

/**
 * Neither map reports every tile that fails, so this fetches one that always exists (central Honshu,
 * at zoom 5): at launch and at each search. It speaks once for each outage.
 */
export function useTileCheck(): void {
  const { tileUrl } = useServices();
  const t = useMessages(mapMessages);
  const searchedCodes = useSearchedCodes();
  const wereAvailable = useRef(true);

  const report = useEffectEvent((areAvailable: boolean) => {
    if (wereAvailable.current && !areAvailable) showToast(t.tilesUnavailable);
    wereAvailable.current = areAvailable;
  });

  useEffect(() => {
    const check = new AbortController();
    const url = tileUrl.replace('{z}', '5').replace('{x}', '28').replace('{y}', '12');
    axios.get(url, { timeout: TIMEOUT_MS, responseType: 'arraybuffer', signal: check.signal }).then(
      () => report(true),
      () => check.signal.aborted || report(false),
    );
    return () => check.abort();
  }, [tileUrl, searchedCodes]);
}
