import { quarterOf, type Quarter } from './quarter';

export const MLIT_FIELDS = [
  'PriceCategory',
  'Type',
  'Region',
  'MunicipalityCode',
  'Prefecture',
  'Municipality',
  'DistrictName',
  'TradePrice',
  'PricePerUnit',
  'FloorPlan',
  'Area',
  'UnitPrice',
  'LandShape',
  'Frontage',
  'TotalFloorArea',
  'BuildingYear',
  'Structure',
  'Use',
  'Purpose',
  'Direction',
  'Classification',
  'Breadth',
  'CityPlanning',
  'CoverageRatio',
  'FloorAreaRatio',
  'Period',
  'Renovation',
  'Remarks',
  'DistrictCode',
] as const;
export type MlitField = (typeof MLIT_FIELDS)[number];

/** One sale as MLIT publishes it. A missing field means the same as a blank one. */
export type MlitRow = Partial<Record<MlitField, string>>;

/** `01` is survey prices and `02` contract prices. They overlap, so they are never mixed. */
export const PRICE_CATEGORIES = ['01', '02'] as const;
export type PriceCategory = (typeof PRICE_CATEGORIES)[number];

export const FIRST_QUARTER: Record<PriceCategory, Quarter> = {
  '01': quarterOf(2005, 3),
  '02': quarterOf(2021, 1),
};

/** Where a proxy's rows come from: MLIT live, recorded MLIT replies, or the invented sample. */
export const ORIGINS = ['mlit', 'recordings', 'sample'] as const;
export type Origin = (typeof ORIGINS)[number];

/** What rows must share to sit in one table. Every cache key starts with these. */
export interface RowScope {
  origin: Origin;
  category: PriceCategory;
  municipalityCode: string;
}
