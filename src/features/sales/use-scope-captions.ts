import { NO_FILTER } from '@/domain/filter';
import type { Period } from '@/domain/quarter';
import { useFilter } from '@/features/filter/use-filter-store';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { termMessages } from '@/i18n/messages/terms';
import { useFillingNote } from './use-filling-note';

/** What stands beneath a count: its price source if that is not the usual one, its period, and what is still filling. */
export function useScopeCaptions(period: Period | null): string[] {
  const [terms, format, { category }] = [useMessages(termMessages), useFormat(), useFilter()];
  const source = category === NO_FILTER.category ? undefined : terms.category[category];
  return [source, period && format.period(period), useFillingNote(period)].flatMap(
    (caption) => caption ?? [],
  );
}
