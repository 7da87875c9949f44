import type { LandShape, OptionalField, PriceQuestion, RequiredField, RoadKind } from '../price-question';
import { QUESTION_FIELDS } from '../price-question';
import type { Quarter } from '../quarter';
import { foldWidth, readFrontage, readNumber, readRenovation } from '../read-field';
import type { Sales } from '../sales';
import { cellsOf, columnOf, type NumberColumn } from '../sales-columns';
import { floorPlansOf, structuresOf, zonesOf } from '../vocabulary';

/** Where a district lies, in degrees. Two spellings of one district share a key. */
export interface DistrictPoint {
  key: string;
  centre: { lat: number; lng: number };
}

type Facts = Pick<PriceQuestion, RequiredField | OptionalField> & {
  quarter: Quarter;
  district: DistrictPoint;
};

/** What is known of the home in each row, in a question's terms. */
export type HomeFacts = { [Field in keyof Facts]: (row: number) => Facts[Field] };

const readStructure = (text: string) => structuresOf(text)?.[0] ?? null;
const readFloorPlan = (text: string) => floorPlansOf(text)?.[0] ?? null;
const readZone = (text: string) => zonesOf(text)?.[0] ?? null;
const readRenovated = (text: string) => ({ yes: true, no: false, unknown: null })[readRenovation(text)];
const readFrontageM = (text: string) => readFrontage(text)?.value ?? null;
const touchesNoRoad = (direction: string) => foldWidth(direction) === '接面道路無';

function readRoadKind(text: string): RoadKind | null {
  const roadClass = foldWidth(text);
  if (roadClass === '') return null;
  // A bare 道路 names no authority, and sells as a private road does.
  return roadClass === '私道' || roadClass === '道路' ? 'private' : 'public';
}

function readLandShape(text: string): LandShape | null {
  const shape = foldWidth(text);
  if (shape === '') return null;
  if (shape === '袋地等') return 'flag';
  return shape === '不整形' ? 'irregular' : 'regular';
}

export function factsOfSales(sales: Sales, districts: readonly DistrictPoint[]): HomeFacts {
  const numbers = (name: NumberColumn) => {
    const column = columnOf(sales, name);
    return (row: number) => column[row] || null;
  };
  const [quarters, districtCodes] = [columnOf(sales, 'quarter'), sales.codes('DistrictName')];
  const roadKind = cellsOf(sales, 'Classification', readRoadKind);
  const hasNoRoad = cellsOf(sales, 'Direction', touchesNoRoad);
  return {
    quarter: (row) => quarters[row]!,
    district: (row) => districts[districtCodes[row]!]!,
    landAreaSqm: numbers('landAreaSqm'),
    floorAreaSqm: numbers('totalFloorAreaSqm'),
    buildingYear: numbers('buildingYear'),
    structure: cellsOf(sales, 'Structure', readStructure),
    renovated: cellsOf(sales, 'Renovation', readRenovated),
    floorPlan: cellsOf(sales, 'FloorPlan', readFloorPlan),
    zone: cellsOf(sales, 'CityPlanning', readZone),
    floorAreaRatioPct: cellsOf(sales, 'FloorAreaRatio', readNumber),
    roadKind: (row) => (hasNoRoad(row) ? 'none' : roadKind(row)),
    roadWidthM: cellsOf(sales, 'Breadth', readNumber),
    frontageM: cellsOf(sales, 'Frontage', readFrontageM),
    landShape: cellsOf(sales, 'LandShape', readLandShape),
  };
}

/** The asked home, in every row. Optional fields that were left blank take that row's value in `lender`, if given. */
export function factsOfQuestion(
  question: PriceQuestion,
  { quarter, district }: Pick<Facts, 'quarter' | 'district'>,
  lender?: HomeFacts,
): HomeFacts {
  const fields = QUESTION_FIELDS[question.type];
  const required = (field: RequiredField) => () => (fields.required.includes(field) ? question[field] : null);
  const optional =
    <Field extends OptionalField>(field: Field) =>
    (row: number) =>
      fields.optional.includes(field) ? (question[field] ?? lender?.[field](row) ?? null) : null;
  return {
    quarter: () => quarter,
    district: () => district,
    landAreaSqm: required('landAreaSqm'),
    floorAreaSqm: required('floorAreaSqm'),
    buildingYear: required('buildingYear'),
    structure: optional('structure'),
    renovated: optional('renovated'),
    floorPlan: optional('floorPlan'),
    zone: optional('zone'),
    floorAreaRatioPct: optional('floorAreaRatioPct'),
    roadKind: optional('roadKind'),
    roadWidthM: optional('roadWidthM'),
    frontageM: optional('frontageM'),
    landShape: optional('landShape'),
  };
}
