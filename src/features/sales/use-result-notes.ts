import { useLanguage, useMessages } from '@/i18n/language';
import { resultMessages } from '@/i18n/messages/results';
import { describeGaps, gapsOf } from './gaps';
import type { SalesLoad } from './use-sales';

export interface RowCounts {
  /** Before the filter. */
  total: number;
  matching: number;
  unrecorded: number;
  unreadable: number;
}

/** Sentences that say why a result is empty, or smaller than what was fetched. */
export function useResultNotes(
  load: SalesLoad,
  { total, matching, unrecorded, unreadable }: RowCounts,
): string {
  const [t, language] = [useMessages(resultMessages), useLanguage()];
  if (load.pendingCount > 0 || load.loaded.length === 0) return '';
  const unpublished = gapsOf(load.loaded, ({ state }) => state === 'unpublished');
  const isPublished = load.loaded.some(({ quarters }) =>
    quarters.some(({ state }) => state !== 'unpublished'),
  );
  const notes = [
    total === 0 && load.isComplete && isPublished && t.noneReported,
    unpublished.length > 0 &&
      (isPublished ? t.partlyUnpublished(describeGaps(unpublished, language)) : t.unpublished),
    matching === 0 && total > unreadable && t.allFilteredOut(total - unreadable),
    unrecorded > 0 && t.unrecorded(unrecorded),
    unreadable > 0 && t.unreadable(unreadable),
  ];
  return notes.filter(Boolean).join(' ');
}
