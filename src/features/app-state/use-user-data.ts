import { useState, useSyncExternalStore } from 'react';
import type { Live, Settings } from '@/data/user-data-types';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { showToast } from '@/ui/toast';
import { useServices } from './services';

export const useLive = <T>(live: Live<T>): T => useSyncExternalStore(live.subscribe, live.get);

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settings } = useServices().userData;
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}

/**
 * Watches writes to storage. A failure stays in `error` until a write succeeds, and shows as a toast
 * too, since the screen may have closed by then.
 */
export function useWrites() {
  const { writeFailed } = useMessages(commonMessages);
  const [hasFailed, setFailed] = useState(false);
  async function watch(write: Promise<unknown>): Promise<boolean> {
    const [{ status }] = await Promise.allSettled([write]);
    setFailed(status === 'rejected');
    if (status === 'rejected') showToast(writeFailed);
    return status === 'fulfilled';
  }
  return { watch, error: hasFailed ? writeFailed : undefined };
}
