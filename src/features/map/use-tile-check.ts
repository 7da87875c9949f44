import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/features/app-state/services';
import { useMessages } from '@/i18n/language';
import { mapMessages } from '@/i18n/messages/map';
import { showToast } from '@/ui/toast';
import { useSearchedCodes } from './use-search-store';

const TIMEOUT_MS = 8000;

/**
 * Neither map reports every tile that fails, so this fetches one that always exists (central Honshu,
 * at zoom 5): at launch and at each search. It shows one toast for each outage.
 */
export function useTileCheck() {
  const { tileUrl } = useServices();
  const t = useMessages(mapMessages);
  const searchedCodes = useSearchedCodes();
  const [hasTiles, setHasTiles] = useState(true);

  useEffect(() => {
    const check = new AbortController();
    const url = tileUrl.replace('{z}', '5').replace('{x}', '28').replace('{y}', '12');
    axios.get(url, { timeout: TIMEOUT_MS, responseType: 'arraybuffer', signal: check.signal }).then(
      () => setHasTiles(true),
      () => check.signal.aborted || setHasTiles(false),
    );
    return () => check.abort();
  }, [tileUrl, searchedCodes]);

  const announce = useEffectEvent(() => showToast(t.tilesUnavailable));
  useEffect(() => {
    if (!hasTiles) announce();
  }, [hasTiles]);

  return { hasTiles, onTileError: () => setHasTiles(false) };
}
