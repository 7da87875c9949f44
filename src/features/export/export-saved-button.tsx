import type { Noted } from '@/data/user-data-types';
import type { Transaction } from '@/domain/transaction';
import { transactionHref } from '@/features/detail/use-transaction';
import { useWebLink } from '@/features/share/use-web-link';
import { useLanguage, useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';
import { exportMessages } from '@/i18n/messages/export';
import { CsvButton } from './csv-button';
import { saleColumns } from './csv-columns';
import type { CsvTable } from './use-csv-export';

/** `2026-04-01`, by the device's clock: the form that every spreadsheet reads as a date. */
const dayOf = (time: number) =>
  new Date(time - new Date(time).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export function ExportSavedButton({ entries }: { entries: readonly Noted<Transaction>[] }) {
  const [t, common, language] = [useMessages(exportMessages), useMessages(commonMessages), useLanguage()];
  const linkTo = useWebLink();

  const tableOf = (): CsvTable<Transaction & { note: string; savedAt: number }> => ({
    nameParts: [t.savedName, dayOf(Date.now())],
    columns: [
      [common.note, ({ note }) => note],
      [t.headers.savedOn, ({ savedAt }) => dayOf(savedAt)],
      ...saleColumns(language),
      [t.headers.link, ({ id }) => linkTo(transactionHref(id))],
    ],
    rows: entries.map(({ snapshot, note, savedAt }) => ({ ...snapshot, note, savedAt })),
    rowCount: entries.length,
  });

  return <CsvButton tableOf={tableOf} disabled={entries.length === 0} />;
}
