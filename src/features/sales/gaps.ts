import { groups } from 'd3-array';
import type { QuarterState } from '@/data/fetch-cache-types';
import { periodsOf, type Period } from '@/domain/quarter';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { resultMessages } from '@/i18n/messages/results';
import type { MunicipalitySales } from './municipality-sales';

/** Quarters that a municipality lacks. No periods means all that were asked for. */
export interface Gap {
  name: string;
  periods: Period[];
}

export function gapsOf(
  loaded: readonly MunicipalitySales[],
  isLacking: (quarter: QuarterState) => boolean,
): Gap[] {
  return loaded.flatMap(({ municipality: { name }, quarters }) => {
    const lacking = quarters.filter(isLacking).map(({ quarter }) => quarter);
    if (lacking.length === 0) return [];
    return [{ name, periods: lacking.length === quarters.length ? [] : periodsOf(lacking) }];
  });
}

/** "和光市, 朝霞市 (2026 Q1); 練馬区". */
export function describeGaps(gaps: readonly Gap[], language: Language): string {
  const { list, period } = formats[language];
  return groups(gaps, ({ periods }) => list(periods.map(period)))
    .map(([when, places]) => resultMessages[language].placesAt(list(places.map(({ name }) => name)), when))
    .join('; ');
}
