import { range } from 'd3-array';
import type { MlitRow, PriceCategory } from '@/domain/mlit-row';
import { parseQuarterKey, quarterNumberOf, quartersOf, yearOf, type Quarter } from '@/domain/quarter';
import { prefectureCodeOf } from '@/geography/file-formats';
import type { RowsOf } from '../../dev/mlit-stand-in';
import { categoryOf } from '../../dev/recordings';

export const between = (from: string, to = from): Quarter[] =>
  quartersOf({ from: parseQuarterKey(from)!, to: parseQuarterKey(to)! });

export const PREFECTURES = range(1, 48).map((number) => String(number).padStart(2, '0'));
/** Seven to a prefecture, `…101` to `…107`. */
export const CODES = PREFECTURES.flatMap((prefecture) => range(101, 108).map((town) => prefecture + town));

/** An invented country in which `…101` has six sales a quarter, and so on down to none in `…107`. */
export function countryUntil(newest: string): RowsOf {
  const published = between('2020Q1', newest);
  return (prefecture, quarter) =>
    CODES.filter((code) => code.startsWith(prefecture) && published.includes(quarter)).flatMap((code, town) =>
      range(6 - town).map((sale) => ({
        PriceCategory: sale % 3 === 2 ? '成約価格情報' : '不動産取引価格情報',
        MunicipalityCode: code,
        DistrictName: '本町',
        TradePrice: `${quarter}${code}${sale}`,
        Period: `${yearOf(quarter)}年第${quarterNumberOf(quarter)}四半期`,
      })),
    );
}

export const countryRows = countryUntil('2025Q1');

/** What a search should find, quarter by quarter. */
export const rowsFor = (code: string, quarters: Quarter[], category: PriceCategory = '01'): MlitRow[][] =>
  quarters.map((quarter) =>
    countryRows(prefectureCodeOf(code), quarter).filter(
      (row) => row.MunicipalityCode === code && categoryOf(row) === category,
    ),
  );
