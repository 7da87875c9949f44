import { min } from 'd3-array';
import type { RequiredField } from '../price-question';
import type { Sales } from '../sales';
import { columnOf, type NumberColumn } from '../sales-columns';
import { quantileOf, sortedValues } from '../statistics';
import type { KnownPropertyType } from '../transaction';
import type { Homes, Trait } from './homes';
import { rowsOfType } from './ordinary-sales';
import type { Oddity, Refusal, RefusalReason } from './price-answer';
import { kmFrom, type Home } from './unlikeness';

/** How near a sale must come to vouch for a home: within a factor of 1.5 in area, and 15 years in age. */
const NEAR: Record<RequiredField, { trait: Trait; within: number }> = {
  landAreaSqm: { trait: 'logLand', within: Math.log(1.5) },
  floorAreaSqm: { trait: 'logFloor', within: Math.log(1.5) },
  buildingYear: { trait: 'buildingYear', within: 15 },
};
/** One sale must come near in all of them at once, with this much more room. */
const ROOM_FOR_ALL_AT_ONCE = 1.7;
const FARTHEST_KM = 10;

/** The way in which `home` is unlike all of `sold`, if there is one. */
export function oddityOf(home: Home, fields: readonly RequiredField[], sold: Homes): Oddity | null {
  const gaps = fields.map((field) => {
    const { trait, within } = NEAR[field];
    const own = home.homes[trait][home.at]!;
    return sold[trait].map((theirs) => Math.abs(theirs - own) / within);
  });
  const oddField = fields.find((_, index) => !gaps[index]!.some((gap) => gap <= 1));
  if (oddField) return oddField;
  const isNearInAll = (_: number, at: number) => gaps.every((column) => column[at]! <= ROOM_FOR_ALL_AT_ONCE);
  if (!sold.district.some(isNearInAll)) return 'proportions';
  return min(kmFrom(home, sold))! > FARTHEST_KM ? 'location' : null;
}

export function refuse(sales: Sales, type: KnownPropertyType, reason: RefusalReason): Refusal {
  const quarters = columnOf(sales, 'quarter');
  const rows = rowsOfType(sales, type).sort((a, b) => quarters[b]! - quarters[a]! || a - b);
  const middleHalfOf = (name: NumberColumn) => {
    const sorted = sortedValues(columnOf(sales, name), rows);
    return sorted.length === 0 ? null : { low: quantileOf(sorted, 0.25)!, high: quantileOf(sorted, 0.75)! };
  };
  const middleHalf = { priceYen: middleHalfOf('priceYen'), pricePerSqmYen: middleHalfOf('pricePerSqmYen') };
  return { kind: 'refusal', reason, rows, middleHalf };
}
