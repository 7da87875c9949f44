import type { Context } from '../context';
import type { PrefectureYear } from '../prefecture-year';
import { ProxyError } from '../proxy-error';
import { callMlit } from '../upstream/call-mlit';
import { createRowFiler } from './row-filer';
import { hasRows, type YearEntry } from './year-entry';

/** One call to MLIT, made into an entry, counted and logged. `old` is the copy that it is to replace. */
export async function downloadYear(
  context: Context,
  id: PrefectureYear,
  old: YearEntry | undefined,
  stop: AbortSignal,
): Promise<YearEntry> {
  const { counts, log, municipalityCodes } = context;
  const started = Date.now();
  counts.upstream.calls++;
  try {
    const filer = createRowFiler(id, municipalityCodes);
    await callMlit(context, id, stop, filer.add);
    const { entry, rows, undated, unplaced } = await filer.finish();
    counts.upstream.rows += rows;
    counts.upstream.undatedRows += undated;
    for (const [reason, count] of unplaced) {
      counts.upstream.unplacedRows += count;
      log.warn({ ...id, rows: count, reason }, 'Some rows cannot be served');
    }
    // A year's sales are not withdrawn all at once: that is a fault, however it is worded.
    if (!hasRows(entry) && (rows > 0 || (old && hasRows(old)))) {
      throw new ProxyError('upstream-failed', 'MLIT sent no usable rows for a year that has some.');
    }
    log.info({ ...id, rows, undated, ms: Date.now() - started }, 'Fetched from MLIT');
    return entry;
  } catch (error) {
    counts.upstream.failures++;
    log.error({ ...id, reason: (error as Error).message }, 'A call to MLIT failed');
    throw error;
  }
}
