import type { Filter } from '@/domain/filter';
import type { SaleFacts } from '@/domain/normalise';
import { quarterOf } from '@/domain/quarter';
import { buildingAge } from '@/domain/transaction';
import { floorPlansOf, isAuctionOrRelatedParty, structuresOf, usesOf, zonesOf } from '@/domain/vocabulary';

function isBetween(value: number | null, min: number | null, max: number | null): boolean {
  if (min === null && max === null) return true;
  return value !== null && value >= (min ?? -Infinity) && value <= (max ?? Infinity);
}

function isAnyOf<T>(text: string | null, groupsOf: (text: string) => T[] | null, wanted: T[]): boolean {
  return wanted.length === 0 || (groupsOf(text ?? '') ?? []).some((group) => wanted.includes(group));
}

/** The filter written the obvious way, one transaction at a time, to hold the fast one against. */
export function plainlyMatches(sale: SaleFacts, filter: Filter): boolean {
  const { period, types } = filter;
  return (
    (types.length === 0 || (types as string[]).includes(sale.type)) &&
    (!period || isBetween(quarterOf(sale.periodYear, sale.periodQuarter), period.from, period.to)) &&
    isBetween(sale.priceYen, filter.priceMin, filter.priceMax) &&
    isBetween(sale.landAreaSqm, filter.landAreaMin, filter.landAreaMax) &&
    isBetween(sale.totalFloorAreaSqm, filter.floorAreaMin, filter.floorAreaMax) &&
    isBetween(
      sale.buildingYear && buildingAge(sale.periodYear, sale.buildingYear),
      filter.ageMin,
      filter.ageMax,
    ) &&
    isBetween(sale.roadWidthM, filter.roadWidthMin, null) &&
    isAnyOf(sale.floorPlan, floorPlansOf, filter.floorPlans) &&
    isAnyOf(sale.structure, structuresOf, filter.structures) &&
    isAnyOf(sale.use, usesOf, filter.uses) &&
    isAnyOf(sale.cityPlanning, zonesOf, filter.zones) &&
    !(filter.marketOnly && isAuctionOrRelatedParty(sale.circumstances ?? ''))
  );
}
