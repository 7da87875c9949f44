import { sum } from 'd3-array';
import { quarterKey } from '@/domain/quarter';
import type { Rows, Sales } from '@/domain/sales';
import { useMissingText } from '@/features/sales/use-missing-text';
import type { SalesLoad } from '@/features/sales/use-sales';
import { useLanguage, useMessages } from '@/i18n/language';
import { exportMessages } from '@/i18n/messages/export';
import { CsvButton } from './csv-button';
import { saleColumns } from './csv-columns';

type Selections = readonly { sales: Sales; rows: Rows }[];

interface ExportButtonProps {
  /** Written in this order. */
  selections: Selections;
  /** Starts the file's name. The period is added. */
  name: string;
  /** Where the rows came from. Whatever it lacks is named in the file. */
  load: SalesLoad;
}

/** Without their ids, which mean nothing outside the app and would treble the work. */
function* salesOf(selections: Selections) {
  for (const { sales, rows } of selections) for (const row of rows) yield sales.factsAt(row);
}

export function ExportButton({ selections, name, load }: ExportButtonProps) {
  const [t, language] = [useMessages(exportMessages), useLanguage()];
  const { period, isComplete, pendingCount } = load;
  const missing = useMissingText(load);
  const rowCount = sum(selections, ({ rows }) => rows.length);

  function tableOf() {
    const columns = saleColumns(language);
    if (!isComplete) columns.unshift([t.headers.missing, () => missing]);
    const nameParts = period ? [name, `${quarterKey(period.from)}-${quarterKey(period.to)}`] : [name];
    return { nameParts, columns, rows: salesOf(selections), rowCount, isPartial: !isComplete };
  }

  return <CsvButton tableOf={tableOf} disabled={rowCount === 0 || pendingCount > 0} />;
}
