import type { RowScope } from '@/domain/mlit-row';
import { quartersOf, type Quarter } from '@/domain/quarter';
import { joinRanges } from '@/domain/row-table';
import type { FetchCache, LoadedRows, LoadOptions, QuarterState } from '../fetch-cache-types';
import { scopeKey } from '../scope-key';
import type { FailureReason, TransactionSource } from '../transaction-source';
import {
  isFresh,
  LONGEST_LIFETIME_MS,
  mergeQuarters,
  packEntry,
  unpackEntry,
  type CachedQuarter,
  type CachedQuarters,
} from './cache-entry';
import type { EntryStore } from './entry-store';

function stateOf(quarter: Quarter, cached?: CachedQuarter, reason?: FailureReason): QuarterState {
  if (cached?.status !== 'rows') {
    return reason ? { quarter, state: 'error', reason } : { quarter, state: 'unpublished' };
  }
  const { fetchedAt } = cached;
  return reason ? { quarter, state: 'expired', reason, fetchedAt } : { quarter, state: 'ready' };
}

function resultOf(
  wanted: Quarter[],
  known: CachedQuarters,
  failures: Map<Quarter, FailureReason>,
): LoadedRows {
  const ranges = wanted.flatMap((quarter) => {
    const cached = known.get(quarter);
    return cached?.status === 'rows' ? [cached.rows] : [];
  });
  return {
    table: joinRanges(ranges),
    quarters: wanted.map((quarter) => stateOf(quarter, known.get(quarter), failures.get(quarter))),
  };
}

/** Answers from `store` where it can, and from `source` where it must. */
export function cacheSource(source: TransactionSource, store: EntryStore): FetchCache {
  let clearCount = 0;

  async function fetchQuarters(scope: RowScope, quarters: Quarter[], { signal }: LoadOptions) {
    const fetched = new Map<Quarter, CachedQuarter>();
    const failures = new Map<Quarter, FailureReason>();
    await Promise.all(
      quarters.map(async (quarter) => {
        const records = await source.getRecords({ ...scope, quarter }, signal);
        if (records.status === 'failed') return void failures.set(quarter, records.reason);
        const dated = { fetchedAt: Date.now(), ...records };
        fetched.set(quarter, dated);
        // The proxy had only a copy that is older than any the device would keep.
        if (Date.now() - dated.fetchedAt > LONGEST_LIFETIME_MS) failures.set(quarter, 'server');
      }),
    );
    return { fetched, failures };
  }

  return {
    async load(scope, period, options = {}) {
      const [id, wanted, clearCountAtStart] = [scopeKey(scope), quartersOf(period), clearCount];
      const cached = unpackEntry(scope, await store.get(id));
      if (options.signal?.aborted) throw options.signal.reason;

      const missing = wanted.filter((quarter) => !isFresh(quarter, cached.get(quarter)));
      const { fetched, failures } = await fetchQuarters(scope, missing, options);
      if (fetched.size === 0) {
        if (cached.size > 0) store.markUsed(id);
        return resultOf(wanted, cached, failures);
      }

      // Old and new rows become one table once, here. The period is then a cut of it.
      const known = mergeQuarters(unpackEntry(scope, store.pending(id)), cached);
      const entry = packEntry(scope, mergeQuarters(fetched, known));
      if (clearCount === clearCountAtStart) store.put(entry);
      return resultOf(wanted, unpackEntry(scope, entry), failures);
    },

    written: () => store.written(),
    sizeInBytes: () => store.sizeInBytes(),

    clear() {
      clearCount++;
      return store.clear();
    },
  };
}
