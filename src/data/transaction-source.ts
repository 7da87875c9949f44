import type { RowScope } from '@/domain/mlit-row';
import type { Quarter } from '@/domain/quarter';
import type { PublishedQuarter } from '@/domain/row-bundle';

export interface RecordsQuery extends RowScope {
  quarter: Quarter;
}

export type FailureReason =
  /** The proxy could not be reached. */
  | 'offline'
  | 'timeout'
  /** MLIT rejects the proxy's key. */
  | 'unauthorised'
  /** The proxy now serves another origin than the one asked for. */
  | 'origin-changed'
  /** The reply was not a sound bundle of rows. */
  | 'bad-reply'
  /** The proxy, or MLIT behind it, failed. */
  | 'server';

export type QuarterRecords =
  PublishedQuarter | { status: 'unpublished' } | { status: 'failed'; reason: FailureReason };

export interface TransactionSource {
  /** Ask for everything at once: a source may gather calls. Rejects only when `signal` aborts. */
  getRecords(query: RecordsQuery, signal?: AbortSignal): Promise<QuarterRecords>;
}
