import type { RowScope } from '@/domain/mlit-row';
import { quarterInJapan, quarterKey, yearOf, type Quarter } from '@/domain/quarter';
import { packBundle, unpackBundle, type RowBundle } from '@/domain/row-bundle';
import { scopeKey } from '../scope-key';
import type { QuarterRecords } from '../transaction-source';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
export const LONGEST_LIFETIME_MS = 30 * DAY_MS;

/** `fetchedAt` is in epoch milliseconds. */
export type CachedQuarter = Exclude<QuarterRecords, { status: 'failed' }> & { fetchedAt: number };
export type CachedQuarters = ReadonlyMap<Quarter, CachedQuarter>;

/** All that is cached of one scope. Its quarters share a document because they share dictionaries. */
export interface CacheEntry {
  id: string;
  bundle: RowBundle;
  /** By quarter, written as `2024Q2`. */
  fetchedAt: Record<string, number>;
}

function lifetimeOf(quarter: Quarter, { status, fetchedAt }: CachedQuarter): number {
  if (status === 'unpublished') return HOUR_MS;
  return yearOf(quarter) < yearOf(quarterInJapan(fetchedAt)) ? LONGEST_LIFETIME_MS : DAY_MS;
}

/** A fetch time in the future means that the clock was changed, so the real age is unknown. */
const ageOf = ({ fetchedAt }: CachedQuarter, now: number) => (fetchedAt > now ? Infinity : now - fetchedAt);

export const isFresh = (quarter: Quarter, cached: CachedQuarter | undefined): boolean =>
  !!cached && ageOf(cached, Date.now()) < lifetimeOf(quarter, cached);

/** The quarters of both, each from whichever fetched it last; from `ours` on a tie. */
export function mergeQuarters(ours: CachedQuarters, theirs: CachedQuarters): CachedQuarters {
  const now = Date.now();
  const merged = new Map(ours);
  theirs.forEach((cached, quarter) => {
    const rival = ours.get(quarter);
    if (!rival || ageOf(cached, now) < ageOf(rival, now)) merged.set(quarter, cached);
  });
  return merged;
}

export function packEntry(scope: RowScope, quarters: CachedQuarters): CacheEntry {
  const times = Array.from(quarters, ([quarter, { fetchedAt }]) => [quarterKey(quarter), fetchedAt]);
  return { id: scopeKey(scope), bundle: packBundle(scope, quarters), fetchedAt: Object.fromEntries(times) };
}

/** A missing or damaged entry holds no quarters. */
export function unpackEntry(scope: RowScope, entry: CacheEntry | undefined): CachedQuarters {
  const quarters = new Map<Quarter, CachedQuarter>();
  if (!entry) return quarters;
  try {
    unpackBundle(entry.bundle, scope).forEach((bundled, quarter) => {
      const fetchedAt = entry.fetchedAt[quarterKey(quarter)];
      if (bundled.status === 'failed' || !Number.isFinite(fetchedAt)) return;
      quarters.set(quarter, { ...bundled, fetchedAt } as CachedQuarter);
    });
    return quarters;
  } catch {
    return new Map();
  }
}

/** Close to its size as JSON, without writing that: most codes take a byte, and values mix digits and kanji. */
export function estimateBytes({ bundle }: CacheEntry): number {
  const [perQuarter, perColumn, perValue] = [75, 40, 3];
  let bytes = bundle.quarters.length * perQuarter;
  for (const { values, codes } of Object.values(bundle.table.columns)) {
    bytes += perColumn + codes.length + values.length * perValue + values.join('').length * 1.5;
  }
  return Math.round(bytes);
}
