import { applyFilter } from '@/domain/apply-filter';
import { classify } from '@/domain/classes';
import { RAMPS, SCALE_TYPES } from '@/domain/colouring';
import type { Filter } from '@/domain/filter';
import { groupRows } from '@/domain/group-rows';
import type { MlitRow, RowScope } from '@/domain/mlit-row';
import { rampColours } from '@/domain/ramps';
import { encodeRows } from '@/domain/row-table';
import { Sales } from '@/domain/sales';
import { columnOf } from '@/domain/sales-columns';
import { METRICS, statisticOf, STATISTICS } from '@/domain/statistics';
import { readTypedPrice } from '@/domain/typed-text';
import { createGeography } from '@/geography/create-geography';
import type { District } from '@/geography/types';

// The app's Hermes has this built in, and the older one that runs here does not.
globalThis.TextEncoder ??= class {
  encode = (text: string) =>
    new Uint8Array(Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0)));
} as never;

export interface Workload {
  /** The text of each geography file, by path. */
  files: Record<string, string>;
  municipalities: { scope: RowScope; rows: MlitRow[] }[];
  filters: Filter[];
  typedPrices: string[];
}

function shade(sales: Sales, districts: District[], filter: Filter) {
  const selection = applyFilter(sales, filter);
  const groups = Array.from(groupRows(sales, selection.rows, 'DistrictName', districts).values());
  const measures = METRICS.flatMap((metric) =>
    STATISTICS.map((statistic) => {
      const values = groups.flatMap((rows) => statisticOf(columnOf(sales, metric), rows, statistic) ?? []);
      const scales = SCALE_TYPES.map((scaleType) =>
        classify(values, { classes: 7, scaleType, manualMin: null, manualMax: null }),
      );
      return { values, scales };
    }),
  );
  return { selection, measures };
}

/** Takes MLIT's rows all the way to classes, and gives every step's result. Runs on Node and on Hermes. */
export default async function workOutMap({ files, municipalities, filters, typedPrices }: Workload) {
  const geography = createGeography(async (path) => JSON.parse(files[path]!));
  const searches = municipalities.map(async ({ scope, rows }) => {
    const sales = new Sales(scope, encodeRows(rows));
    const districts = await geography.matchDistricts(
      scope.municipalityCode,
      sales.table.columns.DistrictName.values,
    );
    return {
      transactions: sales.allRows().map((row) => sales.transactionAt(row)),
      districts,
      shadings: filters.map((filter) => shade(sales, districts, filter)),
    };
  });
  return {
    searches: await Promise.all(searches),
    ramps: RAMPS.map((ramp) => rampColours(ramp, 9)),
    prices: typedPrices.map(readTypedPrice),
  };
}
