import type { TransactionSource } from '@/data/transaction-source';
import type { MlitRow } from '@/domain/mlit-row';
import type { Quarter } from '@/domain/quarter';
import { encodeRows, wholeTable } from '@/domain/row-table';
import { categoryOf } from './recordings';

/** A source with no proxy behind it. `rowsOf` gives a prefecture's rows in both price categories. */
export function createFakeSource(
  rowsOf: (prefecture: string, quarter: Quarter) => MlitRow[],
): TransactionSource {
  return {
    async getRecords({ municipalityCode, category, quarter }, signal) {
      // Answers a moment later, as a real source does, so that there is time to abort.
      await Promise.resolve();
      if (signal?.aborted) throw signal.reason;

      const published = rowsOf(municipalityCode.slice(0, 2), quarter).filter(
        (row) => categoryOf(row) === category,
      );
      if (published.length === 0) return { status: 'unpublished' };
      const rows = published.filter((row) => row.MunicipalityCode?.padStart(5, '0') === municipalityCode);
      return { status: 'rows', rows: wholeTable(encodeRows(rows)) };
    },
  };
}
