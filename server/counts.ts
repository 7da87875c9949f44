import type { AnalyticsEvent } from '@/domain/proxy-api';

/** What has happened since the process started. docs/deploy.md explains each count. */
export const createCounts = () => ({
  replies: { hits: 0, misses: 0 },
  cache: { hits: 0, staleHits: 0, misses: 0, damaged: 0, failedWrites: 0 },
  upstream: { calls: 0, failures: 0, rows: 0, undatedRows: 0, unplacedRows: 0 },
  events: {} as Partial<Record<AnalyticsEvent, number>>,
});

export type Counts = ReturnType<typeof createCounts>;
