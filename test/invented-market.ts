import { Estimator } from '@/domain/estimate/estimator';
import type { DistrictPoint } from '@/domain/estimate/home-facts';
import { runAtOnce } from '@/domain/estimate/steps';
import type { MlitRow } from '@/domain/mlit-row';
import { NOTHING_GIVEN, type PriceQuestion } from '@/domain/price-question';
import { quarterNumberOf, quarterOf, yearOf, type Quarter } from '@/domain/quarter';
import { createDice } from '../dev/sample/dice';
import { FLAT, HOUSE, salesOf, SCOPE } from './invented-rows';

// A town whose true prices are known, and follow rules unlike the estimator's usual ones.

export const NEWEST = quarterOf(2025, 2);
/** From west to east, about 900 m apart, and each 6% dearer than the last. */
const DISTRICTS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];

export const pointOf = (name: string): DistrictPoint => ({
  key: name,
  centre: { lat: 35.7, lng: 139.6 + DISTRICTS.indexOf(name) / 100 },
});

export const periodText = (quarter: Quarter) => `${yearOf(quarter)}年第${quarterNumberOf(quarter)}四半期`;

const ANY = { ...NOTHING_GIVEN, municipalityCode: SCOPE.municipalityCode, district: 'd' };
export const A_FLAT: PriceQuestion = { ...ANY, type: 'condominium', floorAreaSqm: 60, buildingYear: 2005 };
export const A_PLOT: PriceQuestion = { ...ANY, type: 'land', landAreaSqm: 120 };
export const A_HOUSE: PriceQuestion = {
  ...A_PLOT,
  type: 'landWithBuilding',
  floorAreaSqm: 90,
  buildingYear: 2015,
};

export function truePrice(home: PriceQuestion, quarter = NEWEST): number {
  const level = 1.06 ** DISTRICTS.indexOf(home.district) * 1.02 ** ((quarter - NEWEST) / 4);
  const building = (home.floorAreaSqm ?? 0) * 0.985 ** (yearOf(quarter) - (home.buildingYear ?? 0));
  if (home.type === 'condominium') return level * building * 700_000 * (home.renovated ? 1.2 : 1);
  return level * home.landAreaSqm! * 250_000 * (home.landShape === 'flag' ? 0.75 : 1) + building * 200_000;
}

/** Sales of homes of `like`'s type over 20 quarters, each off its true price by about `noise`. */
export function inventSales(like: PriceQuestion, count: number, { seed = 1, noise = 0.08 } = {}): MlitRow[] {
  const dice = createDice(seed);
  const whole = (low: number, high: number) => Math.floor(dice.between(low, high + 1));
  const around = (sqm: number | null) => sqm && 5 * whole(sqm / 7.5, sqm / 3.75);
  const isFlat = like.type === 'condominium';
  return Array.from({ length: count }, () => {
    const quarter = NEWEST - whole(0, 19);
    const home: PriceQuestion = {
      ...like,
      district: DISTRICTS[whole(0, DISTRICTS.length - 1)]!,
      landAreaSqm: around(like.landAreaSqm),
      floorAreaSqm: around(like.floorAreaSqm),
      buildingYear: like.buildingYear && whole(1985, 2020),
      renovated: dice.chance(0.3),
      landShape: dice.chance(0.2) ? 'flag' : 'regular',
    };
    return {
      ...(isFlat ? FLAT : HOUSE),
      ...(like.type === 'land' && { Type: '宅地(土地)', Structure: '' }),
      DistrictName: home.district,
      Period: periodText(quarter),
      TradePrice: String(Number(dice.around(truePrice(home, quarter), noise).toPrecision(2))),
      Area: String(home.landAreaSqm ?? home.floorAreaSqm),
      TotalFloorArea: isFlat ? '' : String(home.floorAreaSqm ?? ''),
      BuildingYear: home.buildingYear ? `${home.buildingYear}年` : '',
      Renovation: !isFlat ? '' : home.renovated ? '改装済み' : '未改装',
      LandShape: isFlat ? '' : home.landShape === 'flag' ? '袋地等' : '長方形',
    };
  });
}

export function placedSales(rows: MlitRow[]) {
  const sales = salesOf(rows);
  return { sales, districts: sales.table.columns.DistrictName.values.map(pointOf) };
}

/** Answers questions from `rows`, with one estimator. */
export function askerOf(rows: MlitRow[]) {
  const { sales, districts } = placedSales(rows);
  const estimator = new Estimator(sales, districts, NEWEST);
  return (question: PriceQuestion, district = pointOf(question.district)) =>
    runAtOnce(estimator.estimate(question, district));
}
