import DataLoader from 'dataloader';
import PQueue from 'p-queue';
import type { RowScope } from '@/domain/mlit-row';
import { transactionsPath } from '@/domain/proxy-api';
import { MAX_PERIOD_QUARTERS, type Quarter } from '@/domain/quarter';
import { unpackBundle, type BundledQuarter } from '@/domain/row-bundle';
import { createProxyHttp, failureReasonOf } from './proxy-http';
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
    try {
      const reply = await queue.add(() => http.get<unknown>(path, { signal }), { signal });
      const bundled = unpackBundle(reply.data, scope);
      return quarters.map((quarter) => recordsOf(bundled.get(quarter)));
    } catch (error) {
      if (signal.aborted) throw error;
      return quarters.map((): QuarterRecords => ({ status: 'failed', reason: failureReasonOf(error) }));
    }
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
