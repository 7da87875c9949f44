import { range } from 'd3-array';
import { MLIT_FIELDS, PRICE_CATEGORIES, type MlitRow } from '@/domain/mlit-row';
import { quarterInJapan, quarterNumberOf, yearOf, type Quarter } from '@/domain/quarter';
import { SQM_PER_TSUBO } from '@/domain/unit-price';
import { isAuctionOrRelatedParty } from '@/domain/vocabulary';
import { sampleDistricts } from './city';
import { createDice, oneOf, weighted, type Dice } from './dice';
import { inventProperty, type Market } from './properties';

const SAMPLE_PREFECTURE = '13';
const SAMPLE_QUARTER_COUNT = 20;

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const CATEGORIES = {
  '01': { name: '不動産取引価格情報', rowsPerQuarter: 2000 },
  '02': { name: '成約価格情報', rowsPerQuarter: 600 },
};
/** The share of their sales that the newest quarters hold so far, newest first. */
const FILLED = [0.6, 0.85, 0.95];
const BLANK_ROW: MlitRow = Object.fromEntries(MLIT_FIELDS.map((field) => [field, '']));

const flatRemarks = oneOf({ '': 98, '調停・競売等': 1.4, 関係者間取引: 0.6 });
// prettier-ignore
const landRemarks = oneOf({
  '': 86, 私道を含む取引: 10, 隣地の購入: 1.5, '調停・競売等': 1.2, 関係者間取引: 1, '調停・競売等、私道を含む取引': 0.3,
});

const twoFigures = (yen: number) => String(Number(yen.toPrecision(2)));

/** MLIT publishes a quarter about four months after it ends. */
export const sampleNewestQuarter = (): Quarter => quarterInJapan(Date.now() - MONTH_MS) - 2;

function inventSale(market: Market, yearsAgo: number, dice: Dice): MlitRow {
  const { district, category } = market;
  const { fields, areaSqm, valueYen } = inventProperty(market, dice);
  const remarks = category === '02' ? '' : (fields.LandShape ? landRemarks : flatRemarks)(dice);
  const level = (district.ward.premium * district.premium) / (1 + district.yearlyGrowth) ** yearsAgo;
  const priceYen = dice.around(valueYen * level, 0.13) * (isAuctionOrRelatedParty(remarks) ? 0.65 : 1);
  return {
    ...BLANK_ROW,
    ...fields,
    PriceCategory: CATEGORIES[category].name,
    MunicipalityCode: district.ward.code,
    Prefecture: '東京都',
    Municipality: district.ward.name,
    DistrictName: district.name,
    TradePrice: twoFigures(priceYen),
    Remarks: remarks,
    ...(fields.Type === '宅地(土地)' && {
      UnitPrice: twoFigures(priceYen / areaSqm),
      PricePerUnit: twoFigures((priceYen / areaSqm) * SQM_PER_TSUBO),
    }),
  };
}

/**
 * A prefecture's invented sales for a quarter, in both price categories. Apart from the years in them,
 * they depend only on how far the quarter is from the newest, so they stay the same as time passes.
 */
export function sampleRows(prefecture: string, quarter: Quarter): MlitRow[] {
  const quartersAgo = sampleNewestQuarter() - quarter;
  if (prefecture !== SAMPLE_PREFECTURE || quartersAgo < 0 || quartersAgo >= SAMPLE_QUARTER_COUNT) return [];

  const dice = createDice(Math.abs(Math.sin(quartersAgo + 1)));
  const anyDistrict = weighted(sampleDistricts(), ({ activity }) => activity);
  const year = yearOf(quarter);
  const Period = `${year}年第${quarterNumberOf(quarter)}四半期`;

  return PRICE_CATEGORIES.flatMap((category) =>
    range(CATEGORIES[category].rowsPerQuarter * (FILLED[quartersAgo] ?? 1)).flatMap(() => {
      const row = {
        ...inventSale({ district: anyDistrict(dice), category, year }, quartersAgo / 4, dice),
        Period,
      };
      // Like flats in one new building, some sales are alike in every field.
      return dice.chance(0.004) ? [row, { ...row }] : [row];
    }),
  );
}
