import Papa from 'papaparse';
import type { Steps } from '@/domain/estimate/steps';
import type { Column } from './csv-columns';

const ROWS_PER_STEP = 25;

/**
 * Text that a spreadsheet would run. Papa's own pattern misses text of several lines, and the
 * full-width signs that Japanese Excel takes for the plain ones.
 */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const linesOf = (cells: unknown[][]) => `${Papa.unparse(cells, { escapeFormulae: FORMULA })}\r\n`;

/** The file's text, in pieces. Its byte order mark is what tells Excel that it is UTF-8. */
export function* writeCsv<Row>(
  columns: Column<Row>[],
  rows: Iterable<Row>,
  onProgress: (rowsDone: number) => void,
): Steps<string[]> {
  const pieces = [Papa.BYTE_ORDER_MARK + linesOf([columns.map(([header]) => header)])];
  const batch: unknown[][] = [];
  let done = 0;
  for (const row of rows) {
    batch.push(columns.map(([, cellOf]) => cellOf(row)));
    if (++done % ROWS_PER_STEP > 0) continue;
    pieces.push(linesOf(batch.splice(0)));
    onProgress(done);
    yield;
  }
  if (batch.length > 0) pieces.push(linesOf(batch));
  return pieces;
}
