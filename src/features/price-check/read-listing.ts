import { foldWidth, readYear } from '@/domain/read-field';
import { readTypedNumber } from '@/domain/typed-text';
import { SQM_PER_UNIT, type AreaUnit } from '@/domain/unit-price';

// Reads areas and years as listings write them. Anything that would need a guess comes back as NaN.

const ERA_OF_INITIAL: Record<string, string> = { S: '昭和', H: '平成', R: '令和' };
/** Listings give square metres to two decimals, which three decimals of a tsubo always tell apart. */
const SQM_DECIMALS = 2;

/** In m². A bare number counts in `unit`; `70.25㎡`, `70平米` and `20坪` mean what they say. */
export function readTypedArea(text: string, unit: AreaUnit): number {
  const folded = text.normalize('NFKC').trim();
  const [suffix = '', sqm] = /(?:(m2|平米|平方メートル|sqm)|坪|tsubo)$/i.exec(folded) ?? [];
  const typedUnit = sqm ? 'sqm' : suffix ? 'tsubo' : unit;
  const amount = readTypedNumber(folded.slice(0, folded.length - suffix.length));
  return Number((amount * SQM_PER_UNIT[typedUnit]).toFixed(SQM_DECIMALS));
}

/** The shortest text in `unit` that `readTypedArea` reads back as the same area. */
export function areaText(sqm: number | null, unit: AreaUnit): string {
  if (sqm === null) return '';
  const rounded = (decimals: number) => (sqm / SQM_PER_UNIT[unit]).toFixed(decimals);
  return [0, 1, 2].map(rounded).find((text) => readTypedArea(text, unit) === sqm) ?? rounded(3);
}

/** Reads `2005`, `平成17年`, `H17`, and `2005年3月築` or `2005/03` with the month left out. */
export function readTypedYear(text: string): number {
  const year = foldWidth(text)
    .replace(/^[SHR]/i, (initial) => ERA_OF_INITIAL[initial.toUpperCase()]!)
    .replace(/築$/, '')
    .replace(/[年/.-](0?[1-9]|1[0-2])月?$/, '');
  return readYear(year) ?? NaN;
}
