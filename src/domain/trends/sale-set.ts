import { groupRows } from '../group-rows';
import type { Period } from '../quarter';
import { readType } from '../read-field';
import type { Rows, Sales } from '../sales';
import { columnOf, includesUnitPriceAtMost } from '../sales-columns';
import { FEW_SALES, quantileOf, sortedValues, type Metric } from '../statistics';
import type { PropertyType } from '../transaction';

/** Some of one municipality's sales. */
export interface SaleSet {
  sales: Sales;
  rows: Rows;
}

export function soldIn({ sales, rows }: SaleSet, { from, to }: Period): SaleSet {
  const quarters = columnOf(sales, 'quarter');
  return { sales, rows: rows.filter((row) => quarters[row]! >= from && quarters[row]! <= to) };
}

/** Commonest first. */
export function rowsByType({ sales, rows }: SaleSet): Map<PropertyType, Rows> {
  const groups = groupRows(sales, rows, 'Type', sales.values('Type', readType));
  return new Map(Array.from(groups).sort(([, a], [, b]) => b.length - a.length));
}

export const ofType = <Set extends SaleSet>(set: Set, type: PropertyType): Set => ({
  ...set,
  rows: rowsByType(set).get(type) ?? [],
});

/** In yen. The middle half of the sales lies between `low` and `high`. */
export interface Quartiles {
  low: number;
  median: number;
  high: number;
  /** They rest on a capped area. */
  isAtMost: boolean;
}

export interface Level {
  /** Of the sales that record the metric. */
  count: number;
  /** `null` where there are too few. */
  quartiles: Quartiles | null;
}

export function levelOf({ sales, rows }: SaleSet, metric: Metric): Level {
  const values = sortedValues(columnOf(sales, metric), rows);
  if (values.length < FEW_SALES) return { count: values.length, quartiles: null };
  const at = (share: number) => quantileOf(values, share)!;
  const isAtMost = metric !== 'priceYen' && includesUnitPriceAtMost(sales, rows);
  return { count: values.length, quartiles: { low: at(0.25), median: at(0.5), high: at(0.75), isAtMost } };
}
