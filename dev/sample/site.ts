import type { SampleDistrict } from './city';
import { oneOf, weighted, type Dice } from './dice';

type Zone = [name: string, region: string, coveragePct: number, floorAreaPct: number, weight: number];

const zones = (...list: Zone[]) => weighted(list, (zone) => zone[4]);

const quietZone = zones(
  ['第１種低層住居専用地域', '住宅地', 50, 100, 36],
  ['第２種低層住居専用地域', '住宅地', 60, 150, 3],
  ['第１種中高層住居専用地域', '住宅地', 60, 200, 22],
  ['第２種中高層住居専用地域', '住宅地', 60, 200, 5],
  ['第１種住居地域', '住宅地', 60, 200, 18],
  ['準工業地域', '住宅地', 60, 200, 12],
  ['工業地域', '工業地', 60, 200, 2],
  ['工業専用地域', '工業地', 60, 200, 0.3],
  ['市街化調整区域', '住宅地', 40, 80, 0.3],
);
const busyZone = zones(
  ['商業地域', '商業地', 80, 500, 45],
  ['近隣商業地域', '商業地', 80, 300, 30],
  ['第２種住居地域', '住宅地', 60, 300, 15],
  ['準住居地域', '住宅地', 60, 300, 10],
);

// prettier-ignore
const shape = oneOf({
  長方形: 30, ほぼ長方形: 30, ほぼ正方形: 7, 正方形: 2, ほぼ台形: 7, 台形: 4, ほぼ整形: 5, 不整形: 9, 袋地等: 6,
});
const direction = oneOf({ 北: 3, 東: 3, 南: 3, 西: 3, 北東: 2, 北西: 2, 南東: 2, 南西: 2 });
const roadClass = oneOf({ 区道: 60, 私道: 32, 都道: 5, 国道: 1, 道路: 2 });

export function inventZoning(district: SampleDistrict, dice: Dice) {
  const isBusy = dice.chance(Math.exp(-district.kmFromCentre / 5) + (district.hasStation ? 0.15 : 0));
  const [CityPlanning, Region, coveragePct, floorAreaPct] = (isBusy ? busyZone : quietZone)(dice);
  return { CityPlanning, Region, CoverageRatio: String(coveragePct), FloorAreaRatio: String(floorAreaPct) };
}

/** A plot's shape, road and zoning, with what they multiply its price by. */
export function inventSite(district: SampleDistrict, areaSqm: number, dice: Dice) {
  const frontageM = dice.around(Math.sqrt(areaSqm) * 0.8, 0.25);
  const hasRoad = dice.chance(0.985);
  const roadWidthM = Math.max(2, dice.around(5, 0.4));
  const fields = {
    ...inventZoning(district, dice),
    LandShape: shape(dice),
    Frontage: frontageM >= 50 ? '9999.9' : frontageM.toFixed(1),
    Direction: hasRoad ? direction(dice) : '接面道路無',
    Classification: hasRoad ? roadClass(dice) : '',
    Breadth: hasRoad ? roadWidthM.toFixed(1) : '',
  };
  const premium =
    (hasRoad ? (roadWidthM / 5) ** 0.12 : 0.5) *
    (['不整形', '袋地等'].includes(fields.LandShape) ? 0.85 : 1) *
    (fields.Region === '商業地' ? 1.25 : 1);
  return { fields, premium };
}
