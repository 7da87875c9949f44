import Papa from 'papaparse';
import type { Steps } from '@/domain/estimate/steps';
import type { Column } from './csv-columns';

/** About 15 ms of work on Hermes. */
const ROWS_PER_STEP = 200;

/**
 * Text that a spreadsheet would run. Papa's own pattern misses text of several lines, and the
 * full-width signs that Japanese Excel takes for the plain ones.
 */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const linesOf = (cells: unknown[][]) => `${Papa.unparse(cells, { escapeFormulae: FORMULA })}\r\n`;

/** Gives `write` the file's text piece by piece. Its byte order mark is what tells Excel that it is UTF-8. */
export function* writeCsv<Row>(
  columns: Column<Row>[],
  rows: Iterable<Row>,
  write: (text: string, rowsDone: number) => void,
): Steps<void> {
  write(Papa.BYTE_ORDER_MARK + linesOf([columns.map(([header]) => header)]), 0);
  const batch: unknown[][] = [];
  let done = 0;
  for (const row of rows) {
    batch.push(columns.map(([, cellOf]) => cellOf(row)));
    if (++done % ROWS_PER_STEP > 0) continue;
    write(linesOf(batch.splice(0)), done);
    yield;
  }
  if (batch.length > 0) write(linesOf(batch), done);
}
