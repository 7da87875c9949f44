import { isStillFilling, quartersOf, type Period } from '@/domain/quarter';
import { useMeta } from '@/features/app-state/use-meta';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { resultMessages } from '@/i18n/messages/results';

/** A sentence that names the quarters of a period to which sales are still being added, if there are any. */
export function useFillingNote(period: Period | null): string | undefined {
  const [t, format] = [useMessages(resultMessages), useFormat()];
  const { meta } = useMeta();
  const first =
    meta && period && quartersOf(period).find((quarter) => isStillFilling(quarter, meta.newestQuarter));
  return first ? t.stillFilling(format.quarter(first)) : undefined;
}
