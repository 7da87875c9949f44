import { useCallback, useEffect } from 'react';
import type { AnalyticsEvent } from '@/domain/proxy-api';
import { useServices } from './services';

/** Sends an event's bare name to the proxy, and only with consent. */
export function useAnalytics(): (event: AnalyticsEvent) => void {
  const { proxy, userData } = useServices();
  return useCallback(
    (event) => {
      if (userData.settings.get().analyticsConsent) void proxy.sendEvent(event);
    },
    [proxy, userData],
  );
}

export function useEventOnOpen(event: AnalyticsEvent): void {
  const track = useAnalytics();
  useEffect(() => track(event), [track, event]);
}
