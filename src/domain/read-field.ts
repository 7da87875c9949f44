import { quarterOf, type Quarter } from './quarter';
import type { PropertyType, Transaction } from './transaction';

/** A length or an area. One that the source gives as a range is that range's lower bound. */
export interface Measure {
  value: number;
  bound: 'exact' | 'orMore' | 'under10';
}

export const PRE_WAR = '戦前';
const PRE_WAR_YEAR = 1945;
const YEAR_BEFORE_ERA: Record<string, number> = {
  明治: 1867,
  大正: 1911,
  昭和: 1925,
  平成: 1988,
  令和: 2018,
};

const TYPES = new Map<string, PropertyType>([
  ['中古マンション等', 'condominium'],
  ['宅地(土地と建物)', 'landWithBuilding'],
  ['宅地(土地)', 'land'],
  ['農地', 'farmland'],
  ['林地', 'forest'],
]);

const RENOVATIONS = new Map<string, Transaction['renovated']>([
  ['改装済み', 'yes'],
  ['改装済', 'yes'],
  ['未改装', 'no'],
]);

/** Full-width letters, digits and signs become ASCII (`㎡` becomes `m2`), and spaces go. */
export const foldWidth = (text: string): string => text.normalize('NFKC').replace(/\s/g, '');

const foldNumber = (text: string) => foldWidth(text).replace(/,/g, '');

export const readText = (text: string): string | null => text.trim() || null;

/** The parts of `ＲＣ、木造`, folded. */
export const readList = (text: string): string[] => foldWidth(text).split('、').filter(Boolean);

export const readType = (text: string): PropertyType => TYPES.get(foldWidth(text)) ?? 'other';

export const readRenovation = (text: string): Transaction['renovated'] =>
  RENOVATIONS.get(foldWidth(text)) ?? 'unknown';

export function readNumber(text: string): number | null {
  const folded = foldNumber(text);
  return /^\d{1,15}(\.\d+)?$/.test(folded) ? Number(folded) : null;
}

/** In yen. Nothing sells for 0, so that is no price. */
export const readPrice = (text: string): number | null => Math.round(readNumber(text) ?? 0) || null;

function measureReader(sentinels: Record<number, Measure>) {
  return (text: string): Measure | null => {
    const match = /^(\d{1,15}(?:\.\d+)?)(?:m2?)?(以上|未満)?$/.exec(foldNumber(text));
    if (!match) return null;
    const value = Number(match[1]);
    if (match[2] === '以上') return { value, bound: 'orMore' };
    if (match[2] === '未満') return value === 10 ? { value: 0, bound: 'under10' } : null;
    return sentinels[value] ?? { value, bound: 'exact' };
  };
}

export const readArea = measureReader({
  9999: { value: 2000, bound: 'orMore' },
  8888: { value: 5000, bound: 'orMore' },
});
export const readTotalFloorArea = measureReader({
  9999: { value: 2000, bound: 'orMore' },
  5: { value: 0, bound: 'under10' },
});
export const readFrontage = measureReader({ 9999.9: { value: 50, bound: 'orMore' } });

/** Reads `2005年`, `昭和58年`, `平成元年` and `戦前`. */
export function readYear(text: string): number | null {
  const folded = foldWidth(text);
  if (folded === PRE_WAR) return PRE_WAR_YEAR;
  const [, western, era, eraYear] =
    /^(?:(\d{4})|(明治|大正|昭和|平成|令和)(元|\d\d?))年?$/.exec(folded) ?? [];
  if (era) return YEAR_BEFORE_ERA[era]! + (eraYear === '元' ? 1 : Number(eraYear));
  return western ? Number(western) : null;
}

/** Reads `2023年第3四半期`, with full-width digits or an era too. */
export function readPeriod(text: string): Quarter | null {
  const [, yearText = '', quarterNumber] = /^(.+年)第([1-4])四半期$/.exec(foldWidth(text)) ?? [];
  const year = readYear(yearText);
  return year === null ? null : quarterOf(year, Number(quarterNumber));
}

/** Five digits. Some replies have lost the leading zero. */
export function readMunicipalityCode(text: string): string | null {
  const folded = foldWidth(text);
  return /^\d{4,5}$/.test(folded) ? folded.padStart(5, '0') : null;
}
