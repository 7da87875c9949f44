import type { MlitField } from './mlit-row';
import { yearOf } from './quarter';
import { readArea, readPeriod, readPrice, readTotalFloorArea, readType, readYear } from './read-field';
import { codeAt } from './row-table';
import type { Rows, Sales } from './sales';
import { buildingAge } from './transaction';
import { floorAreaOf, isUnitPriceAtMost, landAreaOf, SQM_PER_TSUBO, unitPrice } from './unit-price';

/** Gives a row's value of `field`, through `reader`. */
export function cellsOf<T>(sales: Sales, field: MlitField, reader: (text: string) => T): (row: number) => T {
  const [values, column] = [sales.values(field, reader), sales.table.columns[field]];
  return (row) => values[codeAt(column, row)]!;
}

function fill(sales: Sales, valueAt: (row: number) => number | null | undefined): Float64Array {
  const column = new Float64Array(sales.rowCount);
  for (let row = 0, count = column.length; row < count; row++) column[row] = valueAt(row) ?? NaN;
  return column;
}

function unitPrices(sales: Sales, publishedField: MlitField, sqmPerUnit: number): Float64Array {
  const price = cellsOf(sales, 'TradePrice', readPrice);
  const [area, published] = [cellsOf(sales, 'Area', readArea), cellsOf(sales, publishedField, readPrice)];
  return fill(sales, (row) => unitPrice(price(row) ?? NaN, area(row), published(row), sqmPerUnit));
}

const COLUMNS = {
  quarter: (sales: Sales) => fill(sales, cellsOf(sales, 'Period', readPeriod)),
  priceYen: (sales: Sales) => fill(sales, cellsOf(sales, 'TradePrice', readPrice)),
  pricePerSqmYen: (sales: Sales) => unitPrices(sales, 'UnitPrice', 1),
  pricePerTsuboYen: (sales: Sales) => unitPrices(sales, 'PricePerUnit', SQM_PER_TSUBO),
  buildingYear: (sales: Sales) => fill(sales, cellsOf(sales, 'BuildingYear', readYear)),

  /** The area that unit prices divide by: a condominium's floor, and otherwise the land. */
  areaSqm(sales: Sales) {
    const area = cellsOf(sales, 'Area', readArea);
    return fill(sales, (row) => area(row)?.value);
  },
  landAreaSqm(sales: Sales) {
    const [type, area] = [cellsOf(sales, 'Type', readType), cellsOf(sales, 'Area', readArea)];
    return fill(sales, (row) => landAreaOf(type(row), area(row))?.value);
  },
  totalFloorAreaSqm(sales: Sales) {
    const [type, area] = [cellsOf(sales, 'Type', readType), cellsOf(sales, 'Area', readArea)];
    const total = cellsOf(sales, 'TotalFloorArea', readTotalFloorArea);
    return fill(sales, (row) => floorAreaOf(type(row), area(row), total(row))?.value);
  },
  ageYears(sales: Sales): Float64Array {
    const [quarters, years] = [columnOf(sales, 'quarter'), columnOf(sales, 'buildingYear')];
    return fill(sales, (row) => buildingAge(yearOf(quarters[row]!), years[row]!));
  },
};

export type NumberColumn = keyof typeof COLUMNS;

/** One number for each row, `NaN` where the row records none. Worked out once for each `Sales`. */
export const columnOf = (sales: Sales, name: NumberColumn): Float64Array => sales.derived(COLUMNS[name]);

/** Whether a unit-price statistic over `rows` rests on a capped area, and so reads "at most". */
export function includesUnitPriceAtMost(sales: Sales, rows: Rows): boolean {
  const area = cellsOf(sales, 'Area', readArea);
  const [perSqm, perTsubo] = [
    cellsOf(sales, 'UnitPrice', readPrice),
    cellsOf(sales, 'PricePerUnit', readPrice),
  ];
  return rows.some((row) => isUnitPriceAtMost(area(row), perSqm(row), perTsubo(row)));
}
