import type { TransactionSource } from '@/data/transaction-source';
import { quarterInJapan, quartersOf, type Quarter } from '@/domain/quarter';
import { readMunicipalityCode } from '@/domain/read-field';
import { encodeRows, wholeTable } from '@/domain/row-table';
import { prefectureCodeOf } from '@/geography/file-formats';
import type { RowsOf } from './mlit-stand-in';
import { categoryOf } from './recordings';

/** A source with no proxy behind it. Quarters after a prefecture's last sale count as unpublished. */
export function createFakeSource(rowsOf: RowsOf): TransactionSource {
  return {
    async getRecords({ municipalityCode, category, quarter }, signal) {
      // Answers a moment later, as a real source does, so that there is time to abort.
      await Promise.resolve();
      if (signal?.aborted) throw signal.reason;

      const inPrefecture = (during: Quarter) =>
        rowsOf(prefectureCodeOf(municipalityCode), during).filter((row) => categoryOf(row) === category);
      const published = inPrefecture(quarter);
      const since = quartersOf({ from: quarter + 1, to: quarterInJapan(Date.now()) });
      if (published.length === 0 && since.every((later) => inPrefecture(later).length === 0)) {
        return { status: 'unpublished' };
      }
      const rows = published.filter(
        (row) => readMunicipalityCode(row.MunicipalityCode ?? '') === municipalityCode,
      );
      return { status: 'rows', rows: wholeTable(encodeRows(rows)) };
    },
  };
}
