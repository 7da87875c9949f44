import { MLIT_FIELDS, type RowScope } from './mlit-row';
import { parseQuarterKey, quarterKey, type Quarter } from './quarter';
import { FIRST_CODE_UNIT, joinRanges, type CodedColumn, type RowRange, type RowTable } from './row-table';

export const BUNDLE_VERSION = 1;

/** One with no sales has an empty range. */
export interface PublishedQuarter {
  status: 'rows';
  rows: RowRange;
  /** When MLIT gave them, in epoch milliseconds. Set only if sales may have been added since. */
  fetchedAt?: number;
}

export type BundledQuarter = PublishedQuarter | { status: 'unpublished' | 'failed' };

/** Some quarters of one municipality, as JSON: a reply of the proxy, and an entry of the device's cache. */
export interface RowBundle extends RowScope {
  version: typeof BUNDLE_VERSION;
  /** In the order of the table's rows. */
  quarters: { quarter: string; status: BundledQuarter['status']; rowCount: number; fetchedAt?: number }[];
  table: RowTable;
}

export class BundleError extends Error {}

export function packBundle(scope: RowScope, quarters: ReadonlyMap<Quarter, BundledQuarter>): RowBundle {
  const entries = Array.from(quarters).sort(([a], [b]) => a - b);
  return {
    version: BUNDLE_VERSION,
    origin: scope.origin,
    category: scope.category,
    municipalityCode: scope.municipalityCode,
    quarters: entries.map(([quarter, entry]) => ({
      quarter: quarterKey(quarter),
      status: entry.status,
      rowCount: entry.status === 'rows' ? entry.rows.end - entry.rows.start : 0,
      fetchedAt: entry.status === 'rows' ? entry.fetchedAt : undefined,
    })),
    table: joinRanges(entries.flatMap(([, entry]) => (entry.status === 'rows' ? [entry.rows] : []))),
  };
}

function isSoundColumn(column: CodedColumn | undefined, rowCount: number): boolean {
  if (!Array.isArray(column?.values) || typeof column.codes !== 'string') return false;
  const { values, codes } = column;
  if (values.some((value) => typeof value !== 'string')) return false;
  if (codes === '') return rowCount === 0 || values.length === 1;
  if (codes.length !== rowCount || values.length === 0) return false;
  // A regular expression scans natively; a loop over every cell takes ten times as long on Hermes.
  const escaped = (code: number) => `\\u${(code + FIRST_CODE_UNIT).toString(16).padStart(4, '0')}`;
  return !new RegExp(`[^${escaped(0)}-${escaped(values.length - 1)}]`).test(codes);
}

/** Checks parsed JSON from outside and splits it by quarter. Throws a `BundleError` that names the fault. */
export function unpackBundle(json: unknown, scope: RowScope): Map<Quarter, BundledQuarter> {
  const { version, origin, category, municipalityCode, quarters, table } = (json ?? {}) as Partial<RowBundle>;
  if (version === undefined) throw new BundleError('This is not a bundle of rows.');
  if (version !== BUNDLE_VERSION) throw new BundleError(`Got version ${version}, not ${BUNDLE_VERSION}.`);
  if (origin !== scope.origin || category !== scope.category || municipalityCode !== scope.municipalityCode) {
    throw new BundleError('The rows are of another origin, category or municipality.');
  }
  if (!Array.isArray(quarters) || !table?.columns) throw new BundleError('A part of the bundle is missing.');
  const damaged = MLIT_FIELDS.find((field) => !isSoundColumn(table.columns[field], table.rowCount));
  if (damaged) throw new BundleError(`The column ${damaged} is damaged.`);

  const unpacked = new Map<Quarter, BundledQuarter>();
  let start = 0;
  for (const entry of quarters) {
    const quarter = parseQuarterKey(entry?.quarter);
    if (quarter === null || unpacked.has(quarter))
      throw new BundleError('A quarter is unreadable or repeated.');
    const { status, rowCount, fetchedAt } = entry;
    if (status === 'unpublished' || status === 'failed') {
      unpacked.set(quarter, { status });
    } else if (status === 'rows' && Number.isInteger(rowCount) && rowCount >= 0) {
      const rows = { table, start, end: start + rowCount };
      unpacked.set(quarter, Number.isFinite(fetchedAt) ? { status, rows, fetchedAt } : { status, rows });
      start += rowCount;
    } else {
      throw new BundleError(`The entry for ${entry.quarter} is damaged.`);
    }
  }
  if (start !== table.rowCount) throw new BundleError('The quarters do not add up to the table.');
  return unpacked;
}
