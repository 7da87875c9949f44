import fc from 'fast-check';
import type { MlitRow, RowScope } from '@/domain/mlit-row';
import { encodeRows } from '@/domain/row-table';
import { Sales } from '@/domain/sales';

export const SCOPE: RowScope = { origin: 'sample', category: '01', municipalityCode: '13120' };

export const FLAT: MlitRow = {
  Type: '中古マンション等',
  Prefecture: '東京都',
  Municipality: '練馬区',
  MunicipalityCode: '13120',
  DistrictName: '菊森',
  TradePrice: '32000000',
  FloorPlan: '２ＬＤＫ',
  Area: '55',
  BuildingYear: '2005年',
  Structure: 'ＲＣ',
  CityPlanning: '第一種住居地域',
  CoverageRatio: '60',
  FloorAreaRatio: '200',
  Period: '2023年第3四半期',
  Renovation: '未改装',
};

export const HOUSE: MlitRow = {
  ...FLAT,
  Type: '宅地(土地と建物)',
  TradePrice: '60000000',
  FloorPlan: '',
  Area: '100',
  TotalFloorArea: '90',
  Structure: '木造',
};

export const salesOf = (rows: MlitRow[]): Sales => new Sales(SCOPE, encodeRows(rows));

const oneOf = (...values: string[]) => fc.constantFrom(...values);
const steps = (max: number, step: number) => fc.integer({ min: 1, max }).map((count) => String(count * step));

/** Rows with every oddity that MLIT's have, and a few that they have not had yet. */
export const anyRow: fc.Arbitrary<MlitRow> = fc.record({
  Type: oneOf('中古マンション等', '宅地(土地と建物)', '宅地(土地)', '農地', '林地', '借地権'),
  DistrictName: oneOf('菊森', '大字柳森', '（大字なし）', ''),
  TradePrice: fc.oneof({ weight: 8, arbitrary: steps(99, 1_000_000) }, oneOf('', '非公開', '170000000000')),
  Area: fc.oneof(steps(60, 5), oneOf('', '9999', '8888', '2,000㎡以上')),
  TotalFloorArea: fc.oneof(steps(60, 5), oneOf('', '9999', '10㎡未満')),
  UnitPrice: oneOf('', '95', '410000'),
  PricePerUnit: oneOf('', '310', '1400000'),
  FloorPlan: oneOf('', '１Ｋ', '２ＬＤＫ', '２ＬＤＫ＋Ｓ', '５ＤＫ', 'スタジオ'),
  BuildingYear: oneOf('', ' ', '戦前', '昭和58年', '2005年', '2025年', '不詳'),
  Structure: oneOf('', 'ＲＣ', 'ＳＲＣ', 'ＲＣ、木造', '軽量鉄骨造', '石造'),
  Use: oneOf('', '住宅', '共同住宅', '住宅、店舗'),
  CityPlanning: oneOf('', '第１種住居地域', '第一種住居地域', '商業地域'),
  Breadth: oneOf('', '3.6', '6', '12.0'),
  Remarks: oneOf('', '調停・競売等', '私道を含む取引', '隣地の購入、関係者間取引'),
  Period: oneOf('2023年第3四半期', '2024年第１四半期', '2024年第2四半期', '不明'),
});
