import type { MlitField, MlitRow, RowScope } from './mlit-row';
import { quarterNumberOf, yearOf } from './quarter';
import {
  PRE_WAR,
  readArea,
  readFrontage,
  readNumber,
  readPeriod,
  readPrice,
  readRenovation,
  readText,
  readTotalFloorArea,
  readType,
  readYear,
} from './read-field';
import type { Mark, Transaction } from './transaction';
import { floorAreaOf, isUnitPriceAtMost, landAreaOf, SQM_PER_TSUBO, unitPrice } from './unit-price';

/** A transaction without its id, which costs more to make than all the rest. */
export type SaleFacts = Omit<Transaction, 'id'>;

/** Gives one field of a row through a reader. A table's version runs each reader once per distinct value. */
export type FieldAccess = <T>(field: MlitField, reader: (text: string) => T) => T;

/** `null` when the row has no readable price or period. */
export function normaliseFields(read: FieldAccess, scope: RowScope): SaleFacts | null {
  const priceYen = read('TradePrice', readPrice);
  const period = read('Period', readPeriod);
  if (priceYen === null || period === null) return null;

  const unread: Transaction['unread'] = {};
  const text = (field: MlitField) => read(field, readText);
  const readOrKeep: FieldAccess = (field, reader) => {
    const value = read(field, reader);
    const published = value === null || value === 'other' || value === 'unknown' ? text(field) : null;
    if (published) unread[field] = published;
    return value;
  };

  const type = readOrKeep('Type', readType);
  const area = readOrKeep('Area', readArea);
  const landArea = landAreaOf(type, area);
  const floorArea = floorAreaOf(type, area, readOrKeep('TotalFloorArea', readTotalFloorArea));
  const frontage = readOrKeep('Frontage', readFrontage);
  const publishedPerSqm = read('UnitPrice', readPrice);
  const publishedPerTsubo = read('PricePerUnit', readPrice);

  const marks: Mark[] = [];
  if (landArea?.bound === 'orMore') marks.push('landAreaCapped');
  if (floorArea?.bound === 'orMore') marks.push('floorAreaCapped');
  if (floorArea?.bound === 'under10') marks.push('floorAreaUnder10');
  if (frontage?.bound === 'orMore') marks.push('frontageCapped');
  if (isUnitPriceAtMost(area, publishedPerSqm, publishedPerTsubo)) marks.push('unitPriceAtMost');
  if (text('BuildingYear') === PRE_WAR) marks.push('preWar');

  return {
    origin: scope.origin,
    category: scope.category,
    municipalityCode: scope.municipalityCode,
    prefecture: text('Prefecture') ?? '',
    municipality: text('Municipality') ?? '',
    district: text('DistrictName') ?? '',
    type,
    region: text('Region'),
    priceYen,
    pricePerSqmYen: unitPrice(priceYen, area, publishedPerSqm, 1),
    pricePerTsuboYen: unitPrice(priceYen, area, publishedPerTsubo, SQM_PER_TSUBO),
    floorPlan: text('FloorPlan'),
    landAreaSqm: landArea?.value ?? null,
    totalFloorAreaSqm: floorArea?.value ?? null,
    landShape: text('LandShape'),
    frontageM: frontage?.value ?? null,
    buildingYear: readOrKeep('BuildingYear', readYear),
    structure: text('Structure'),
    use: text('Use'),
    purpose: text('Purpose'),
    roadDirection: text('Direction'),
    roadClass: text('Classification'),
    roadWidthM: readOrKeep('Breadth', readNumber),
    cityPlanning: text('CityPlanning'),
    coverageRatioPct: readOrKeep('CoverageRatio', readNumber),
    floorAreaRatioPct: readOrKeep('FloorAreaRatio', readNumber),
    renovated: readOrKeep('Renovation', readRenovation),
    circumstances: text('Remarks'),
    periodYear: yearOf(period),
    periodQuarter: quarterNumberOf(period),
    marks,
    unread,
  };
}

export const normaliseRow = (row: MlitRow, scope: RowScope): SaleFacts | null =>
  normaliseFields((field, reader) => reader(row[field] ?? ''), scope);
