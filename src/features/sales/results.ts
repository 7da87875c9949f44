import { applyFilter, type Selection } from '@/domain/apply-filter';
import type { Filter } from '@/domain/filter';
import { groupRows } from '@/domain/group-rows';
import type { Rows, Sales } from '@/domain/sales';
import { columnOf } from '@/domain/sales-columns';
import { statisticOf, type Metric, type Statistic } from '@/domain/statistics';
import type { District, Municipality } from '@/geography/types';
import type { MunicipalitySales } from './municipality-sales';

/** A district's rows that match the filter. There is at least one. */
export interface DistrictResult {
  district: District;
  municipality: Municipality;
  sales: Sales;
  rows: Rows;
}

export interface MunicipalityResult extends MunicipalitySales, Selection {
  districts: DistrictResult[];
}

const latest = new WeakMap<Sales, { filterJson: string; result: MunicipalityResult }>();

/** Keeps its last answer for each municipality, so that one arriving does not filter the others again. */
export function resultOf(loaded: MunicipalitySales, filter: Filter): MunicipalityResult {
  const { municipality, sales, districtsByName } = loaded;
  const [known, filterJson] = [latest.get(sales), JSON.stringify(filter)];
  if (known?.filterJson === filterJson) return known.result;

  const selection = applyFilter(sales, filter);
  const groups = groupRows(sales, selection.rows, 'DistrictName', districtsByName);
  const districts = Array.from(groups, ([district, rows]) => ({ district, municipality, sales, rows }));
  const result = { ...loaded, ...selection, districts };
  latest.set(sales, { filterJson, result });
  return result;
}

const valuesByResult = new WeakMap<DistrictResult, Map<string, number | null>>();

/** Worked out once for each result, so that a change of classes, ramp or scale visits no transaction. */
export function districtValue(result: DistrictResult, metric: Metric, statistic: Statistic): number | null {
  const values = valuesByResult.get(result) ?? new Map<string, number | null>();
  valuesByResult.set(result, values);
  const key = `${statistic} ${metric}`;
  if (!values.has(key)) values.set(key, statisticOf(columnOf(result.sales, metric), result.rows, statistic));
  return values.get(key)!;
}
