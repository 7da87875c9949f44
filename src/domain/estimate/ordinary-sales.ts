import { QUESTION_FIELDS, type RequiredField } from '../price-question';
import { foldWidth, readArea, readTotalFloorArea, readType } from '../read-field';
import type { Rows, Sales } from '../sales';
import { cellsOf, columnOf, type NumberColumn } from '../sales-columns';
import type { KnownPropertyType, PropertyType } from '../transaction';

const COLUMN_OF_FIELD: Record<RequiredField, NumberColumn> = {
  landAreaSqm: 'landAreaSqm',
  floorAreaSqm: 'totalFloorAreaSqm',
  buildingYear: 'buildingYear',
};

const blankOr = (word: string) => (text: string) => ['', word].includes(foldWidth(text));
const isHomeUse = blankOr('住宅');
const isResidential = blankOr('住宅地');
const isOnTheMarket = blankOr('私道を含む取引');

/** The rows of one type that have a readable price and period. */
export function rowsOfType(sales: Sales, type: PropertyType): number[] {
  const typeAt = cellsOf(sales, 'Type', readType);
  const [prices, quarters] = [columnOf(sales, 'priceYen'), columnOf(sales, 'quarter')];
  const rows: number[] = [];
  for (let row = 0; row < prices.length; row++) {
    if (typeAt(row) === type && prices[row]! > 0 && quarters[row]! > 0) rows.push(row);
  }
  return rows;
}

/** Tells homes and their plots from shops, offices, blocks of flats and commercial land. */
export function homeTest(sales: Sales): (row: number) => boolean {
  const [use, region] = [cellsOf(sales, 'Use', isHomeUse), cellsOf(sales, 'Region', isResidential)];
  return (row) => use(row) && region(row);
}

/** The sales that an estimate learns from: homes, sold on the open market, with exact areas and a year. */
export function ordinaryRows(sales: Sales, type: KnownPropertyType): Rows {
  const [isHome, onTheMarket] = [homeTest(sales), cellsOf(sales, 'Remarks', isOnTheMarket)];
  const [area, floor] = [
    cellsOf(sales, 'Area', readArea),
    cellsOf(sales, 'TotalFloorArea', readTotalFloorArea),
  ];
  const required = QUESTION_FIELDS[type].required.map((field) => columnOf(sales, COLUMN_OF_FIELD[field]));
  return rowsOfType(sales, type).filter(
    (row) =>
      isHome(row) &&
      onTheMarket(row) &&
      area(row)?.bound !== 'orMore' &&
      floor(row)?.bound !== 'orMore' &&
      required.every((column) => column[row]! > 0),
  );
}
