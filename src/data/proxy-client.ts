import { ORIGINS } from '@/domain/mlit-row';
import { eventPath, META_PATH, type AnalyticsEvent, type MetaReply } from '@/domain/proxy-api';
import { parseQuarterKey } from '@/domain/quarter';
import { createProxyHttp, failureReasonOf } from './proxy-http';
import type { FailureReason } from './transaction-source';
import type { ProxyMeta } from './user-data-types';

export class ProxyError extends Error {
  constructor(readonly reason: FailureReason) {
    super(`The request to the proxy failed: ${reason}.`);
  }
}

export interface ProxyClient {
  /** Rejects with a `ProxyError`. */
  fetchMeta(): Promise<ProxyMeta>;
  /** Sent once, and never rejects. The caller checks for consent. */
  sendEvent(event: AnalyticsEvent): Promise<void>;
}

export function createProxyClient(proxyUrl: string): ProxyClient {
  const http = createProxyHttp(proxyUrl);
  return {
    async fetchMeta() {
      const { data } = await http.get<Partial<MetaReply> | null>(META_PATH).catch((error: unknown) => {
        throw new ProxyError(failureReasonOf(error));
      });
      const origin = ORIGINS.find((known) => known === data?.origin);
      const newestQuarter = parseQuarterKey(data?.newestQuarter ?? '');
      if (!origin || newestQuarter === null) throw new ProxyError('bad-reply');
      return { origin, newestQuarter };
    },

    async sendEvent(event) {
      // Without `false`, axios labels the empty body as a form.
      const options = { headers: { 'Content-Type': false }, 'axios-retry': { retries: 0 } };
      await http.post(eventPath(event), undefined, options).catch(() => {});
    },
  };
}
