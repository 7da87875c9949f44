import type { RowScope } from '@/domain/mlit-row';
import type { Period, Quarter } from '@/domain/quarter';
import type { RowTable } from '@/domain/row-table';
import type { FailureReason } from './transaction-source';

/** About 1.8 million rows. Past it, the municipalities that were used least recently go. */
export const MAX_CACHE_BYTES = 50_000_000;

export type QuarterState = { quarter: Quarter } & (
  | { state: 'ready' | 'unpublished' }
  /** Its rows are in the table, but they are past their time and nothing fresher could be had. */
  | { state: 'expired'; reason: FailureReason; fetchedAt: number }
  /** Its rows are missing from the table. */
  | { state: 'error'; reason: FailureReason }
);

export interface LoadedRows {
  /** The period's rows and no others, oldest quarter first. */
  table: RowTable;
  /** One for each quarter of the period, in order. */
  quarters: QuarterState[];
}

export interface LoadOptions {
  signal?: AbortSignal;
}

export interface FetchCache {
  /** Fetches only the quarters that are missing or expired. Rejects only when `signal` aborts. */
  load(scope: RowScope, period: Period, options?: LoadOptions): Promise<LoadedRows>;
  /** `load` does not wait for its writes; this does. */
  written(): Promise<void>;
  sizeInBytes(): Promise<number>;
  clear(): Promise<void>;
}
