import type { KnownPropertyType } from './transaction';
import type { FloorPlan, Structure, Zone } from './vocabulary';

/** `none` is a plot that touches no road. */
export const ROAD_KINDS = ['public', 'private', 'none'] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];

/** `flag` is a plot behind others, reached by a narrow strip (旗竿地, MLIT's 袋地等). */
export const LAND_SHAPES = ['regular', 'irregular', 'flag'] as const;
export type LandShape = (typeof LAND_SHAPES)[number];

/** The home that someone wants priced. `null` is "not given". */
export interface PriceQuestion {
  municipalityCode: string;
  district: string;
  type: KnownPropertyType;
  landAreaSqm: number | null;
  floorAreaSqm: number | null;
  buildingYear: number | null;
  askingPriceYen: number | null;
  structure: Structure | null;
  renovated: boolean | null;
  floorPlan: FloorPlan | null;
  zone: Zone | null;
  floorAreaRatioPct: number | null;
  roadKind: RoadKind | null;
  roadWidthM: number | null;
  frontageM: number | null;
  landShape: LandShape | null;
}

export type RequiredField = 'landAreaSqm' | 'floorAreaSqm' | 'buildingYear';
export type OptionalField = Exclude<
  keyof PriceQuestion,
  RequiredField | 'municipalityCode' | 'district' | 'type' | 'askingPriceYen'
>;

const PLOT_FIELDS = [
  'zone',
  'floorAreaRatioPct',
  'roadKind',
  'roadWidthM',
  'frontageM',
  'landShape',
] as const;

/** What is worth asking about each type: what MLIT records for it. An estimate ignores the other fields. */
export const QUESTION_FIELDS: Record<
  KnownPropertyType,
  { required: readonly RequiredField[]; optional: readonly OptionalField[] }
> = {
  condominium: {
    required: ['floorAreaSqm', 'buildingYear'],
    optional: ['structure', 'renovated', 'floorPlan', 'zone', 'floorAreaRatioPct'],
  },
  landWithBuilding: {
    required: ['landAreaSqm', 'floorAreaSqm', 'buildingYear'],
    optional: ['structure', ...PLOT_FIELDS],
  },
  land: { required: ['landAreaSqm'], optional: PLOT_FIELDS },
  farmland: { required: [], optional: [] },
  forest: { required: [], optional: [] },
};

/** Spread it under what is known to make a whole question. */
export const NOTHING_GIVEN: Record<RequiredField | OptionalField | 'askingPriceYen', null> = {
  landAreaSqm: null,
  floorAreaSqm: null,
  buildingYear: null,
  askingPriceYen: null,
  structure: null,
  renovated: null,
  floorPlan: null,
  zone: null,
  floorAreaRatioPct: null,
  roadKind: null,
  roadWidthM: null,
  frontageM: null,
  landShape: null,
};
