import type { MlitField, RowScope } from './mlit-row';

export const PROPERTY_TYPES = ['condominium', 'landWithBuilding', 'land', 'farmland', 'forest'] as const;
export type KnownPropertyType = (typeof PROPERTY_TYPES)[number];
export type PropertyType = KnownPropertyType | 'other';

/** Says that a figure is a bound, not a measurement. */
export type Mark =
  'landAreaCapped' | 'floorAreaCapped' | 'floorAreaUnder10' | 'frontageCapped' | 'unitPriceAtMost' | 'preWar';

/** One sale. Text is as published, and `null` where the source is blank. */
export interface Transaction extends RowScope {
  id: string;
  prefecture: string;
  municipality: string;
  district: string;
  type: PropertyType;
  region: string | null;
  priceYen: number;
  pricePerSqmYen: number | null;
  pricePerTsuboYen: number | null;
  floorPlan: string | null;
  landAreaSqm: number | null;
  totalFloorAreaSqm: number | null;
  landShape: string | null;
  frontageM: number | null;
  buildingYear: number | null;
  structure: string | null;
  use: string | null;
  purpose: string | null;
  roadDirection: string | null;
  roadClass: string | null;
  roadWidthM: number | null;
  cityPlanning: string | null;
  coverageRatioPct: number | null;
  floorAreaRatioPct: number | null;
  renovated: 'yes' | 'no' | 'unknown';
  circumstances: string | null;
  periodYear: number;
  periodQuarter: number;
  marks: Mark[];
  /** Source values that could not be read as a number or a known word, kept to be shown as published. */
  unread: Partial<Record<MlitField, string>>;
}

/** In years. Homes sold before they were finished count as new. */
export const buildingAge = (periodYear: number, buildingYear: number): number =>
  Math.max(0, periodYear - buildingYear);
