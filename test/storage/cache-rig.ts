import { onTestFinished } from 'vitest';
import type { FetchCache } from '@/data/fetch-cache-types';
import { createFetchCache } from '@/data/open-stores';
import type { DeviceStorage } from '@/data/storage/types';
import type { QuarterRecords, RecordsQuery } from '@/data/transaction-source';
import type { RowScope } from '@/domain/mlit-row';
import { quarterKey, quartersOf, type Period } from '@/domain/quarter';
import { decodeRows, encodeRows, wholeTable, type RowTable } from '@/domain/row-table';
import { inventRows, NERIMA, period } from './invented-rows';

export const rowsIn = ({ table }: { table: RowTable }) => decodeRows(wholeTable(table));

export const expectedRows = (scope: RowScope, period: Period, count?: number) =>
  rowsIn({ table: encodeRows(quartersOf(period).flatMap((quarter) => inventRows(scope, quarter, count))) });

/** A source of invented rows that notes what it is asked, and caches on `storage` in front of it. */
export function createCacheRig(storage: DeviceStorage) {
  const source = {
    asked: [] as string[],
    rowsPerQuarter: 3,
    isOffline: false,
    /** What to answer in place of rows, by quarter. */
    answers: {} as Record<string, QuarterRecords | Promise<QuarterRecords>>,
    async getRecords({ quarter, ...scope }: RecordsQuery): Promise<QuarterRecords> {
      if (source.isOffline) return { status: 'failed', reason: 'offline' };
      source.asked.push(quarterKey(quarter));
      const rows = wholeTable(encodeRows(inventRows(scope, quarter, source.rowsPerQuarter)));
      return source.answers[quarterKey(quarter)] ?? { status: 'rows', rows };
    },
  };
  /** Each call is another start of the app, or another tab. */
  function openCache(maxBytes?: number) {
    const cache = createFetchCache(storage, source, maxBytes);
    onTestFinished(() => cache.written());
    return cache;
  }
  async function isCached(cache: FetchCache, scope = NERIMA, wanted = period('2024Q1', '2024Q4')) {
    source.isOffline = true;
    const { quarters } = await cache.load(scope, wanted);
    source.isOffline = false;
    return quarters.every(({ state }) => state === 'ready');
  }
  return { source, openCache, isCached };
}
