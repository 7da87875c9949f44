import { useEffect, useRef, useState } from 'react';
import { runInSlices } from '@/domain/estimate/steps';
import { useAnalytics } from '@/features/app-state/use-analytics';
import { useMessages } from '@/i18n/language';
import { exportMessages } from '@/i18n/messages/export';
import { showToast } from '@/ui/toast';
import type { Column } from './csv-columns';
import { createCsvFile } from './csv-file';
import { writeCsv } from './write-csv';

export interface CsvTable<Row> {
  /** Joined into the file's name. */
  nameParts: string[];
  columns: Column<Row>[];
  rows: Iterable<Row>;
  rowCount: number;
  isPartial?: boolean;
}

const MAX_NAME_PART_CHARACTERS = 50;

/** Safe on every file system. */
const fileNameOf = (parts: string[]) =>
  `${parts
    .map((part) => Array.from(part).slice(0, MAX_NAME_PART_CHARACTERS).join(''))
    .join('_')
    .replace(/[\s\\/:*?"<>|%#.]+/g, '_')}.csv`;

/** Writes a file between frames, and hands it over. Leaving the screen cancels it. */
export function useCsvExport() {
  const t = useMessages(exportMessages);
  const track = useAnalytics();
  /** `null` while nothing is being written. */
  const [percent, setPercent] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start<Row>({ nameParts, columns, rows, rowCount, isPartial }: CsvTable<Row>) {
    const { signal } = (running.current = new AbortController());
    track('export');
    setPercent(0);
    try {
      const file = createCsvFile(fileNameOf(isPartial ? [...nameParts, t.partialName] : nameParts));
      const writing = writeCsv(columns, rows, (text, rowsDone) => {
        file.append(text);
        setPercent(Math.floor((100 * rowsDone) / rowCount));
      });
      await runInSlices(writing, signal);
      await file.deliver();
      showToast((isPartial ? t.exportedPart : t.exported)(rowCount));
    } catch {
      if (!signal.aborted) showToast(t.failed);
    }
    setPercent(null);
  }

  return { percent, start, cancel: () => running.current?.abort() };
}
