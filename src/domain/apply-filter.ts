import type { Filter } from './filter';
import { groupRows } from './group-rows';
import type { MlitField } from './mlit-row';
import { yearOf } from './quarter';
import {
  readArea,
  readNumber,
  readPeriod,
  readPrice,
  readTotalFloorArea,
  readType,
  readYear,
  type Measure,
} from './read-field';
import type { Rows, Sales } from './sales';
import { judged, sieveByCase, sieveOf, type Judged, type Sieve, type Verdict } from './sieve';
import { buildingAge, type PropertyType } from './transaction';
import { floorAreaOf, landAreaOf } from './unit-price';
import { floorPlansOf, isAuctionOrRelatedParty, structuresOf, usesOf, zonesOf } from './vocabulary';

export interface Selection {
  /** The matching rows, in table order. */
  rows: Rows;
  /** Rows left out only because they don't record a field that the filter asks about. */
  unrecordedCount: number;
  /** Rows with no readable price or period. */
  unreadableCount: number;
}

/** `null` where the filter sets no limit. */
type Range = ((value: number | null) => Verdict) | null;

const NEVER_RECORDED: Judged = { verdicts: [null], codes: '' };

function between(min: number | null, max: number | null): Range {
  if (min === null && max === null) return null;
  const [low, high] = [min ?? -Infinity, max ?? Infinity];
  return (value) => (value === null ? null : value >= low && value <= high);
}

const rowsByType = (sales: Sales) =>
  groupRows(sales, sales.allRows(), 'Type', sales.values('Type', readType));

/** Most filters name one type, so rows are indexed by type as they arrive, and that costs no pass later. */
function typeSieve(sales: Sales, types: readonly PropertyType[]): Sieve | null {
  const index = sales.derived(rowsByType);
  if (types.length === 0) return null;
  const sieve = sieveOf(judged(sales, 'Type', readType, (type) => types.includes(type)));
  return (rows, unrecorded) =>
    types.length === 1 && rows === sales.allRows() ? (index.get(types[0]!) ?? []) : sieve(rows, unrecorded);
}

function areaSieve(sales: Sales, areaOf: typeof floorAreaOf, range: Range): Sieve | null {
  if (!range) return null;
  const judge = (measure: Measure | null) => range(measure && measure.value);
  const area = judged(sales, 'Area', readArea, judge);
  const total = judged(sales, 'TotalFloorArea', readTotalFloorArea, judge);
  const byType = sales.values('Type', readType).map((type) => areaOf(type, area, total) ?? NEVER_RECORDED);
  return sieveByCase(sales, 'Type', byType);
}

function ageSieve(sales: Sales, range: Range): Sieve | null {
  if (!range) return null;
  const byYear = new Map<number, Judged>();
  const byPeriod = sales.values('Period', readPeriod).map((quarter) => {
    const sold = yearOf(quarter ?? 0);
    const judge = (built: number | null) => (built === null ? null : range(buildingAge(sold, built)));
    if (!byYear.has(sold)) byYear.set(sold, judged(sales, 'BuildingYear', readYear, judge));
    return byYear.get(sold)!;
  });
  return sieveByCase(sales, 'Period', byPeriod);
}

/** Those that usually leave fewest rows come first, since each visits only what the last one left. */
function sievesFor(sales: Sales, filter: Filter): Sieve[] {
  const where = <T>(field: MlitField, reader: (text: string) => T, judge: ((value: T) => Verdict) | null) =>
    judge && sieveOf(judged(sales, field, reader, judge));
  const anyOf = <T>(field: MlitField, groupsOf: (text: string) => T[] | null, wanted: readonly T[]) =>
    wanted.length > 0
      ? where(field, groupsOf, (groups) => groups && groups.some((group) => wanted.includes(group)))
      : null;
  return [
    typeSieve(sales, filter.types),
    where('Period', readPeriod, filter.period && between(filter.period.from, filter.period.to)),
    anyOf('FloorPlan', floorPlansOf, filter.floorPlans),
    anyOf('CityPlanning', zonesOf, filter.zones),
    where('TradePrice', readPrice, between(filter.priceMin, filter.priceMax)),
    anyOf('Structure', structuresOf, filter.structures),
    anyOf('Use', usesOf, filter.uses),
    where('Breadth', readNumber, between(filter.roadWidthMin, null)),
    areaSieve(sales, landAreaOf, between(filter.landAreaMin, filter.landAreaMax)),
    areaSieve(sales, floorAreaOf, between(filter.floorAreaMin, filter.floorAreaMax)),
    ageSieve(sales, between(filter.ageMin, filter.ageMax)),
    where('Remarks', isAuctionOrRelatedParty, filter.marketOnly ? (isOffMarket) => !isOffMarket : null),
  ].filter((sieve) => sieve !== null);
}

const readabilitySieves = (sales: Sales): Sieve[] => [
  sieveOf(judged(sales, 'TradePrice', readPrice, (price) => price !== null)),
  sieveOf(judged(sales, 'Period', readPeriod, (quarter) => quarter !== null)),
];

/** The category is not looked at: `sales` holds only one. */
export function applyFilter(sales: Sales, filter: Filter, among = sales.allRows()): Selection {
  const readable = sales.derived(readabilitySieves).reduce((rows, sieve) => sieve(rows, []), among);
  let rows = readable;
  let unrecorded: Rows = [];
  for (const sieve of sievesFor(sales, filter)) {
    const lacking: number[] = [];
    rows = sieve(rows, lacking);
    // A row that lacks one field can still fail on another.
    unrecorded = sieve(unrecorded, lacking).concat(lacking);
  }
  return { rows, unrecordedCount: unrecorded.length, unreadableCount: among.length - readable.length };
}
