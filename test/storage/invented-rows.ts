import type { MlitRow, RowScope } from '@/domain/mlit-row';
import { parseQuarterKey, quarterNumberOf, yearOf, type Period, type Quarter } from '@/domain/quarter';

export const NERIMA: RowScope = { origin: 'sample', category: '01', municipalityCode: '13120' };
export const ward = (number: number): RowScope => ({ ...NERIMA, municipalityCode: String(13100 + number) });

export const at = (key: string): Quarter => parseQuarterKey(key)!;
export const period = (from: string, to = from): Period => ({ from: at(from), to: at(to) });

/** Rows that say which scope and quarter they belong to, so that a mix-up shows. */
export const inventRows = (scope: RowScope, quarter: Quarter, count = 3): MlitRow[] =>
  Array.from({ length: count }, (_, index) => ({
    PriceCategory: scope.category === '01' ? '不動産取引価格情報' : '成約価格情報',
    Type: '中古マンション等',
    MunicipalityCode: scope.municipalityCode,
    Prefecture: '東京都',
    Municipality: '見本区',
    DistrictName: `${scope.origin}町`,
    TradePrice: String((quarter + index) * 10_000),
    Area: String(40 + (index % 9) * 5),
    Period: `${yearOf(quarter)}年第${quarterNumberOf(quarter)}四半期`,
  }));
