import type { IAxiosRetryConfig } from 'axios-retry';
import DataLoader from 'dataloader';
import PQueue from 'p-queue';
import type { RowScope } from '@/domain/mlit-row';
import { transactionsPath } from '@/domain/proxy-api';
import { MAX_PERIOD_QUARTERS, type Quarter } from '@/domain/quarter';
import { unpackBundle, type BundledQuarter } from '@/domain/row-bundle';
import { createProxyHttp, failureReasonOf, isBusyOrFailing } from './proxy-http';
import { scopeKey } from './scope-key';
import type { QuarterRecords, TransactionSource } from './transaction-source';

const MAX_REQUESTS_AT_ONCE = 4;

function recordsOf(entry: BundledQuarter | undefined): QuarterRecords {
  if (!entry) return { status: 'failed', reason: 'bad-reply' };
  if (entry.status === 'rows') return entry;
  return entry.status === 'failed' ? { status: 'failed', reason: 'server' } : { status: 'unpublished' };
}

/** Quarters of one municipality that are asked for together, with the same signal, share a request. */
export function createHttpSource(proxyUrl: string): TransactionSource {
  const http = createProxyHttp(proxyUrl);
  const queue = new PQueue({ concurrency: MAX_REQUESTS_AT_ONCE });
  const neverAborted = new AbortController().signal;
  // Kept apart by signal, so that one caller's abort cannot fail another's quarters.
  const loaders = new WeakMap<AbortSignal, Record<string, DataLoader<Quarter, QuarterRecords>>>();

  async function request(scope: RowScope, quarters: readonly Quarter[], signal: AbortSignal) {
    const path = transactionsPath(scope, Array.from(new Set(quarters)));
    let bundled: Map<Quarter, BundledQuarter> | undefined;
    // A failed quarter is MLIT's 429 or 5xx inside a 200, so it gets the same retries.
    const retries: IAxiosRetryConfig = {
      retryCondition: (error) => isBusyOrFailing(error) || error.response?.status === 200,
      validateResponse({ status, data }) {
        if (status !== 200) return false;
        bundled = unpackBundle(data, scope);
        return Array.from(bundled.values()).every((entry) => entry.status !== 'failed');
      },
    };
    try {
      await queue.add(() => http.get(path, { signal, 'axios-retry': retries }), { signal });
    } catch (error) {
      if (signal.aborted) throw error;
      const failure: QuarterRecords = { status: 'failed', reason: failureReasonOf(error) };
      if (!bundled) return quarters.map(() => failure);
    }
    return quarters.map((quarter) => recordsOf(bundled?.get(quarter)));
  }

  return {
    getRecords({ quarter, ...scope }, signal = neverAborted) {
      const byScope = loaders.get(signal) ?? {};
      loaders.set(signal, byScope);
      const loader = (byScope[scopeKey(scope)] ??= new DataLoader(
        (quarters) => request(scope, quarters, signal),
        {
          cache: false,
          maxBatchSize: MAX_PERIOD_QUARTERS,
          // The default is a timer in browsers, which would put the request behind a render.
          batchScheduleFn: (send) => void Promise.resolve().then(send),
        },
      ));
      return loader.load(quarter);
    },
  };
}
