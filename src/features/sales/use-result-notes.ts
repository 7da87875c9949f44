import { sum } from 'd3-array';
import type { Selection } from '@/domain/apply-filter';
import { FIRST_QUARTER } from '@/domain/mlit-row';
import type { Sales } from '@/domain/sales';
import { useLanguage, useMessages } from '@/i18n/language';
import { resultMessages } from '@/i18n/messages/results';
import { describeGaps, gapsOf } from './gaps';
import type { SalesLoad } from './use-sales';

/** `totalCount` is its rows before the filter, where those are not all of `sales`. */
type Part = Selection & { sales: Sales; totalCount?: number };

/** Sentences that say why a result is empty, or smaller than what was asked for. */
export function useResultNotes(
  { loaded, pendingCount, isComplete, period }: SalesLoad,
  parts: readonly Part[],
): string {
  const [t, language] = [useMessages(resultMessages), useLanguage()];
  if (pendingCount > 0 || !parts[0] || !period) return '';

  const total = sum(parts, ({ totalCount, sales }) => totalCount ?? sales.rowCount);
  const unrecorded = sum(parts, ({ unrecordedCount }) => unrecordedCount);
  const unreadable = sum(parts, ({ unreadableCount }) => unreadableCount);
  const first = FIRST_QUARTER[parts[0].sales.scope.category];
  const unpublished = gapsOf(loaded, 'unpublished');
  const isPublished = loaded.some(({ quarters }) => quarters.some(({ state }) => state !== 'unpublished'));
  const notes = [
    period.from < first && t.beforeContractPrices,
    total === 0 && isComplete && isPublished && period.to >= first && t.noneReported,
    unpublished.length > 0 &&
      (isPublished ? t.partlyUnpublished(describeGaps(unpublished, language)) : t.unpublished),
    total > unreadable &&
      parts.every(({ rows }) => rows.length === 0) &&
      t.allFilteredOut(total - unreadable),
    unrecorded > 0 && t.unrecorded(unrecorded),
    unreadable > 0 && t.unreadable(unreadable),
  ];
  return notes.filter(Boolean).join(' ');
}
