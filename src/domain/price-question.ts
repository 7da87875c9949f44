import type { FloorPlan, Structure, Zone } from './vocabulary';
import type { KnownPropertyType } from './transaction';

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
  roadWidthM: number | null;
}
