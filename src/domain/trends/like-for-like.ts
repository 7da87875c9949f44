import type { Period, Quarter } from '../quarter';
import { readArea, readType } from '../read-field';
import type { Sales } from '../sales';
import { columnOf } from '../sales-columns';
import { FEW_SALES, statisticOf, type Metric } from '../statistics';
import { PROPERTY_TYPES, type PropertyType } from '../transaction';
import { halvesOf } from './periods';
import { soldIn, type SaleSet } from './sale-set';

/** Each band of sizes ends at 1.5 times its start: 17, 26, 38, 58, 86 m² and so on. */
const LOG_BAND_WIDTH = Math.log(1.5);
const BANDS = 64;
const YEARS = 10_000;
/** Sales are matched within a building year first, which often means one building, and then within a decade. */
const YEAR_SPANS = [1, 10];
/** A median that moved this much more, or less, than like sales did has moved with the mix. */
const MIX_SHIFT = 0.1;
const BUILT_TYPES: readonly PropertyType[] = ['condominium', 'landWithBuilding'];
/** As much evidence as five sales against five, of which no single sale is then half. */
const LEAST_WEIGHT = FEW_SALES;
/** Sums of weights this close are equal but for rounding. */
const TIE = 1e-6;

/** How prices moved from the earlier half of a period to the later. */
export interface Change {
  /** `null` with too few pairs. */
  percent: number | null;
  /** Of the sales that have a like one in the other half. */
  count: number;
}

/** For each row, one number for its type and its bands of land and floor area; -1 if it compares with nothing. */
function kindsOf(sales: Sales): Int32Array {
  const [typeCodes, types] = [sales.codes('Type'), sales.values('Type', readType)];
  const [areaCodes, areas] = [sales.codes('Area'), sales.values('Area', readArea)];
  const [floors, years] = [columnOf(sales, 'totalFloorAreaSqm'), columnOf(sales, 'buildingYear')];
  const bandOf = (sqm: number) => (sqm >= 1 ? 1 + Math.floor(Math.log(sqm) / LOG_BAND_WIDTH) : 0);
  const typeNumbers = types.map((type) => PROPERTY_TYPES.findIndex((known) => known === type));
  const isBuilt = types.map((type) => BUILT_TYPES.includes(type));
  const areaBands = areas.map((area) => (area?.bound === 'exact' ? bandOf(area.value) : 0));

  const kinds = new Int32Array(sales.rowCount).fill(-1);
  for (let row = 0, count = kinds.length; row < count; row++) {
    const type = typeNumbers[typeCodes[row]!]!;
    const areaBand = areaBands[areaCodes[row]!]!;
    if (type < 0 || areaBand === 0 || (isBuilt[typeCodes[row]!] && !years[row])) continue;
    kinds[row] = (type * BANDS + areaBand) * BANDS + bandOf(floors[row]!);
  }
  return kinds;
}

/** The unit prices of like sales in each half. */
interface LikeSales {
  earlier: number[];
  later: number[];
}

const isInBothHalves = ({ earlier, later }: LikeSales) => earlier.length > 0 && later.length > 0;
const ascending = (a: number, b: number) => a - b;

function likeSalesOf({ sales, rows }: SaleSet, laterFrom: Quarter): LikeSales[] {
  const [prices, quarters] = [columnOf(sales, 'pricePerSqmYen'), columnOf(sales, 'quarter')];
  const [kinds, years] = [sales.derived(kindsOf), columnOf(sales, 'buildingYear')];
  let unmatched = rows.filter((row) => kinds[row]! >= 0 && prices[row]! > 0);

  return YEAR_SPANS.flatMap((span) => {
    const groups = new Map<number, LikeSales>();
    const groupOfEach = unmatched.map((row) => {
      const key = kinds[row]! * YEARS + Math.floor((years[row] || 0) / span);
      let group = groups.get(key);
      if (!group) groups.set(key, (group = { earlier: [], later: [] }));
      (quarters[row]! < laterFrom ? group.earlier : group.later).push(prices[row]!);
      return group;
    });
    unmatched = unmatched.filter((_, index) => !isInBothHalves(groupOfEach[index]!));
    return Array.from(groups.values()).filter(isInBothHalves);
  });
}

/** The price in the middle of one of `count` equal slices. */
function middleOfSlice(sorted: number[], slice: number, count: number): number {
  const middle = ((slice + 0.5) * sorted.length) / count;
  return Math.sqrt(sorted[Math.floor(middle)]! * sorted[Math.ceil(middle) - 1]!);
}

/**
 * Sets each sale of the half that has fewer against the same rank in the other: cheap against cheap,
 * dear against dear. The weight is the inverse of the variance: 1 for one sale against one, and always under 2.
 */
function comparisonsOf({ earlier, later }: LikeSales): { ratio: number; weight: number }[] {
  const fewer = earlier.length < later.length ? earlier : later;
  const weight = 2 - (2 * fewer.length) / (earlier.length + later.length);
  earlier.sort(ascending);
  later.sort(ascending);
  return fewer.map((_, slice) => ({
    ratio: middleOfSlice(later, slice, fewer.length) / middleOfSlice(earlier, slice, fewer.length),
    weight,
  }));
}

function weightedMedian(comparisons: { ratio: number; weight: number }[], totalWeight: number): number {
  comparisons.sort((a, b) => a.ratio - b.ratio);
  const reaching = (wanted: number) => comparisons.find(({ weight }) => (wanted -= weight) <= 0)!.ratio;
  // Between the two middle ratios where the weights tie, since the lower one would lean towards a fall.
  return Math.sqrt(reaching(totalWeight / 2 - TIE) * reaching(totalWeight / 2 + TIE));
}

/** The median change in unit price among like sales. Each of `districts` is compared within itself. */
export function likeForLike(districts: readonly SaleSet[], period: Period): Change {
  const halves = halvesOf(period);
  const groups = halves ? districts.flatMap((district) => likeSalesOf(district, halves.later.from)) : [];
  const comparisons = groups.flatMap(comparisonsOf);
  const weight = comparisons.reduce((total, each) => total + each.weight, 0);
  return {
    percent: weight + TIE < LEAST_WEIGHT ? null : (weightedMedian(comparisons, weight) - 1) * 100,
    count: groups.reduce((total, { earlier, later }) => total + earlier.length + later.length, 0),
  };
}

/** Whether the plain median tells another story than `change`, because other kinds of property sold. */
export function hasMixShifted(set: SaleSet, metric: Metric, period: Period, { percent }: Change): boolean {
  const halves = halvesOf(period);
  if (!halves || percent === null) return false;
  const medianIn = (half: Period) =>
    statisticOf(columnOf(set.sales, metric), soldIn(set, half).rows, 'median')!;
  return Math.abs(medianIn(halves.later) / medianIn(halves.earlier) / (1 + percent / 100) - 1) > MIX_SHIFT;
}
