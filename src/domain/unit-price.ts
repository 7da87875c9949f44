import type { Measure } from './read-field';
import type { PropertyType } from './transaction';

export const SQM_PER_TSUBO = 3.30579;

export const AREA_UNITS = ['sqm', 'tsubo'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];
export const SQM_PER_UNIT: Record<AreaUnit, number> = { sqm: 1, tsubo: SQM_PER_TSUBO };

// MLIT's `Area` is the land's, but for a condominium, where it is the floor's.
export const landAreaOf = <Area>(type: PropertyType, area: Area): Area | null =>
  type === 'condominium' ? null : area;

export const floorAreaOf = <Area>(type: PropertyType, area: Area, totalFloorArea: Area): Area | null =>
  type === 'condominium' ? area : totalFloorArea;

/**
 * Yen for one unit of MLIT's `Area`. Dividing by a capped area overstates it, so a capped row takes
 * the unit price that MLIT worked out from the true area, where there is one.
 */
export function unitPrice(
  priceYen: number,
  area: Measure | null,
  publishedYen: number | null,
  sqmPerUnit: number,
): number | null {
  if (!area || area.value === 0) return null;
  if (area.bound === 'orMore' && publishedYen !== null) return publishedYen;
  return Math.round(priceYen / (area.value / sqmPerUnit));
}

export const isUnitPriceAtMost = (
  area: Measure | null,
  publishedPerSqm: number | null,
  publishedPerTsubo: number | null,
): boolean => area?.bound === 'orMore' && (publishedPerSqm === null || publishedPerTsubo === null);
