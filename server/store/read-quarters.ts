import { group } from 'd3-array';
import { FIRST_QUARTER, type RowScope } from '@/domain/mlit-row';
import { yearOf, type Quarter } from '@/domain/quarter';
import type { BundledQuarter } from '@/domain/row-bundle';
import { prefectureCodeOf } from '@/geography/file-formats';
import { ProxyError } from '../proxy-error';
import type { Timings } from '../timings';
import { freshUntil, lastEndedQuarter, quarterDueAt, wasFilling } from './calendar';
import { newestQuarter } from './newest-quarter';
import { NO_ROWS, rowsIn, type YearEntry } from './year-entry';
import type { YearStore } from './year-store';

export interface QuartersQuery {
  scope: RowScope;
  quarters: Quarter[];
}

/** Judged within the prefecture, so that proxies that divide the country need nothing of each other's. */
async function isPublished(store: YearStore, entry: YearEntry, scope: RowScope, quarter: Quarter) {
  if (quarter <= (entry.lastQuarter[scope.category] ?? -Infinity)) return true;
  // It may have come out since this copy was made, and must not pass for a quarter without sales.
  if (quarter >= quarterDueAt(entry.fetchedAt)) return false;
  return (await newestQuarter(store, prefectureCodeOf(scope.municipalityCode), quarter)) !== null;
}

/** A year that cannot be had gives `failed` quarters. Rejects only when that goes for every year. */
export async function readQuarters(store: YearStore, timings: Timings, { scope, quarters }: QuartersQuery) {
  const found = new Map<Quarter, BundledQuarter>();
  const possible: Quarter[] = [];
  for (const quarter of quarters) {
    if (quarter < FIRST_QUARTER[scope.category]) found.set(quarter, { status: 'rows', rows: NO_ROWS });
    else if (quarter > lastEndedQuarter()) found.set(quarter, { status: 'unpublished' });
    else possible.push(quarter);
  }

  let expiresAt = Infinity;
  async function readYear(year: number, ofYear: Quarter[]) {
    const entry = await store.get({ prefecture: prefectureCodeOf(scope.municipalityCode), year });
    const { fetchedAt } = entry;
    const dueAt = freshUntil(year, fetchedAt, timings);
    expiresAt = Math.min(expiresAt, dueAt);
    const age = dueAt < Date.now() && wasFilling(year, fetchedAt) && { fetchedAt };
    for (const quarter of ofYear) {
      const rows = (await isPublished(store, entry, scope, quarter)) && rowsIn(entry, scope, quarter);
      found.set(quarter, rows ? { status: 'rows', rows, ...age } : { status: 'unpublished' });
    }
  }

  const failures: ProxyError[] = [];
  await Promise.all(
    Array.from(group(possible, yearOf), ([year, ofYear]) =>
      readYear(year, ofYear).catch((error: unknown) => {
        if (!(error instanceof ProxyError)) throw error;
        failures.push(error);
      }),
    ),
  );

  const failed = possible.filter((quarter) => !found.has(quarter));
  if (failed.length > 0 && failed.length === possible.length) {
    throw failures.find(({ code }) => code === 'key-rejected') ?? failures[0];
  }
  for (const quarter of failed) found.set(quarter, { status: 'failed' });
  return { found, isComplete: failed.length === 0, expiresAt };
}
