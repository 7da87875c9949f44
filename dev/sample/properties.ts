import type { MlitRow, PriceCategory } from '@/domain/mlit-row';
import { PRE_WAR } from '@/domain/read-field';
import type { SampleDistrict } from './city';
import { oneOf, type Dice } from './dice';
import { inventSite, inventZoning } from './site';

export interface Market {
  district: SampleDistrict;
  category: PriceCategory;
  year: number;
}

export interface Property {
  fields: MlitRow;
  /** Before MLIT's rounding and capping. */
  areaSqm: number;
  /** In the newest quarter, in an ordinary district at that distance from the centre. */
  valueYen: number;
}

const BUILDING_YEN_PER_SQM = 240_000;

const landYenPerSqm = (km: number) => 330_000 + 2_600_000 * Math.exp(-km / 4.8);
const newFlatYenPerSqm = (km: number) => 620_000 + 1_750_000 * Math.exp(-km / 9);

const FLOOR_PLANS_UP_TO_SQM = [
  [28, oneOf({ '１Ｋ': 75, '１Ｒ': 15, '１ＤＫ': 8, オープンフロア: 1.5, スタジオ: 0.5 })],
  [45, oneOf({ '１ＬＤＫ': 48, '１ＤＫ': 22, '２ＤＫ': 22, '２Ｋ': 6, '１ＬＤＫ＋Ｓ': 2 })],
  [63, oneOf({ '２ＬＤＫ': 64, '１ＬＤＫ': 10, '３ＤＫ': 10, '３ＬＤＫ': 10, '２ＬＤＫ＋Ｓ': 4, '３Ｋ': 2 })],
  [85, oneOf({ '３ＬＤＫ': 72, '２ＬＤＫ': 16, '２ＬＤＫ＋Ｓ': 5, '４ＬＤＫ': 4, '４ＤＫ': 2, '４Ｋ': 1 })],
  [Infinity, oneOf({ '３ＬＤＫ': 48, '４ＬＤＫ': 38, '３ＬＤＫ＋Ｓ': 7, '５ＬＤＫ': 6, メゾネット: 1 })],
] as const;
const floorPlan = (sqm: number, dice: Dice) => FLOOR_PLANS_UP_TO_SQM.find(([most]) => sqm <= most)![1](dice);

const flatStructure = oneOf({ ＲＣ: 72, ＳＲＣ: 25, 鉄骨造: 1, '': 2 });
const houseStructure = oneOf({ 木造: 84, 軽量鉄骨造: 6, 鉄骨造: 4, ＲＣ: 3, 'ＲＣ、木造': 2, ブロック造: 1 });
const blockStructure = oneOf({ ＲＣ: 42, 鉄骨造: 30, 木造: 16, 軽量鉄骨造: 8, ＳＲＣ: 4 });
const flatUse = oneOf({ 住宅: 90, 事務所: 1.5, 店舗: 0.5, '': 8 });
const blockUse = oneOf({
  共同住宅: 55,
  '共同住宅、店舗': 14,
  '住宅、店舗': 10,
  事務所: 9,
  店舗: 6,
  倉庫: 3,
  工場: 3,
});
const purpose = oneOf({ 住宅: 75, その他: 8, 事務所: 2, 店舗: 1, '': 14 });

/** MLIT rounds areas, more coarsely as they grow, and gives a sentinel from `capSqm` up. */
function publishedArea(sqm: number, capSqm = 2000, sentinel = '9999'): string {
  const step = sqm < 200 ? 5 : sqm < 1000 ? 10 : 100;
  return sqm >= capSqm ? sentinel : String(Math.max(10, Math.floor(sqm / step + 0.5) * step));
}

function condominium({ district, category, year }: Market, dice: Dice): Property {
  const isSurvey = category === '01';
  const areaSqm = dice.chance(isSurvey ? 0.3 : 0.1) ? dice.around(23, 0.18) : dice.around(60, 0.27);
  const age = Math.floor(52 * dice.between(0, 1) ** 1.35);
  const isRenovated = dice.chance(age / 75);
  const { Region: _region, ...zoning } = inventZoning(district, dice);
  const condition = (0.25 + 0.75 * Math.exp(-age / 36)) * (isRenovated ? 1.1 : 1);
  return {
    areaSqm,
    valueYen: areaSqm * newFlatYenPerSqm(district.kmFromCentre) * condition,
    fields: {
      ...zoning,
      Type: '中古マンション等',
      // Contract prices measure to the middle of the walls.
      Area: publishedArea(areaSqm * (isSurvey ? 1 : 1.09)),
      FloorPlan: dice.chance(0.97) ? floorPlan(areaSqm, dice) : '',
      BuildingYear: dice.chance(0.98) ? `${year - age}年` : '',
      Structure: flatStructure(dice),
      Renovation: dice.chance(0.12) ? '' : isRenovated ? '改装済み' : '未改装',
      ...(isSurvey && { Use: flatUse(dice), Purpose: purpose(dice) }),
    },
  };
}

function land({ district }: Market, dice: Dice, typicalSqm = 115): Property {
  const areaSqm = dice.chance(0.002) ? dice.between(2000, 4500) : dice.around(typicalSqm, 0.38);
  const { fields, premium } = inventSite(district, areaSqm, dice);
  return {
    areaSqm,
    valueYen: areaSqm * landYenPerSqm(district.kmFromCentre) * premium,
    fields: { ...fields, Type: '宅地(土地)', Area: publishedArea(areaSqm), Purpose: purpose(dice) },
  };
}

function landWithBuilding(market: Market, dice: Dice): Property {
  const isSurvey = market.category === '01';
  const isHouse = !isSurvey || dice.chance(0.85);
  const plot = land(market, dice, isHouse ? 88 : 160);
  const floorSqm = isHouse
    ? dice.around(95 * (plot.areaSqm / 88) ** 0.4, 0.14)
    : dice.around(plot.areaSqm * 1.7, 0.3);
  const isPreWar = dice.chance(0.005);
  // A new house is often sold the year before it is finished.
  const age = isPreWar ? 85 : Math.floor(dice.chance(0.35) ? dice.between(-0.2, 2) : dice.between(2, 58));
  return {
    areaSqm: plot.areaSqm,
    valueYen: plot.valueYen + floorSqm * BUILDING_YEN_PER_SQM * Math.exp(-age / 16),
    fields: {
      ...plot.fields,
      Type: '宅地(土地と建物)',
      TotalFloorArea: publishedArea(floorSqm),
      BuildingYear: isPreWar ? PRE_WAR : dice.chance(0.96) ? `${market.year - age}年` : '',
      Structure: (isHouse ? houseStructure : blockStructure)(dice),
      ...(isSurvey
        ? { Use: isHouse ? '住宅' : blockUse(dice) }
        : { FloorPlan: floorPlan(floorSqm, dice), Region: '', LandShape: '', Frontage: '', Purpose: '' }),
    },
  };
}

function farmOrForest(dice: Dice): Property {
  const [Type, yenPerSqm] = dice.chance(0.65) ? ['農地', 45_000] : ['林地', 9_000];
  const areaSqm = dice.around(1100, 0.95);
  return {
    areaSqm,
    valueYen: areaSqm * yenPerSqm,
    fields: { Type, Area: publishedArea(areaSqm, 5000, '8888') },
  };
}

/** Flats make up most of the centre's sales; houses, and a little farmland, come with distance. */
export function inventProperty(market: Market, dice: Dice): Property {
  const km = market.district.kmFromCentre;
  if (dice.chance(0.88 - 0.03 * km)) return condominium(market, dice);
  if (market.category === '02' || dice.chance(0.66)) return landWithBuilding(market, dice);
  return km > 11 && dice.chance(0.05) ? farmOrForest(dice) : land(market, dice);
}
