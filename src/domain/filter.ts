import type { PriceCategory } from './mlit-row';
import { DEFAULT_PERIOD_QUARTERS, periodEnding, type Period, type Quarter } from './quarter';
import type { KnownPropertyType } from './transaction';
import type { FloorPlan, Structure, Use, Zone } from './vocabulary';

/** An empty list and a `null` limit let everything through. Limits include their ends. */
export interface Filter {
  category: PriceCategory;
  /** `null` is the last eight published quarters, whichever those are. */
  period: Period | null;
  types: KnownPropertyType[];
  floorPlans: FloorPlan[];
  structures: Structure[];
  uses: Use[];
  zones: Zone[];
  /** Yen. */
  priceMin: number | null;
  priceMax: number | null;
  /** m². */
  landAreaMin: number | null;
  landAreaMax: number | null;
  floorAreaMin: number | null;
  floorAreaMax: number | null;
  /** Years, when sold. */
  ageMin: number | null;
  ageMax: number | null;
  /** Metres. */
  roadWidthMin: number | null;
  /** Leaves out auctions and related-party sales. */
  marketOnly: boolean;
}

export const NO_FILTER: Filter = {
  category: '01',
  period: null,
  types: [],
  floorPlans: [],
  structures: [],
  uses: [],
  zones: [],
  priceMin: null,
  priceMax: null,
  landAreaMin: null,
  landAreaMax: null,
  floorAreaMin: null,
  floorAreaMax: null,
  ageMin: null,
  ageMax: null,
  roadWidthMin: null,
  marketOnly: false,
};

export const periodOf = (filter: Pick<Filter, 'period'>, newestPublished: Quarter): Period =>
  filter.period ?? periodEnding(newestPublished, DEFAULT_PERIOD_QUARTERS);

/** How many conditions differ from the defaults. A minimum and its maximum count as one. */
export function conditionCount(filter: Filter): number {
  const fields = Object.keys(NO_FILTER) as (keyof Filter)[];
  const changed = fields.filter(
    (field) => JSON.stringify(filter[field]) !== JSON.stringify(NO_FILTER[field]),
  );
  return new Set(changed.map((field) => field.replace(/M(in|ax)$/, ''))).size;
}
