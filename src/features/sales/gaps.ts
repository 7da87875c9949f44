import { groups } from 'd3-array';
import { periodsOf, type Period } from '@/domain/quarter';
import { formats } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { resultMessages } from '@/i18n/messages/results';
import { placeName } from '@/i18n/place-name';
import type { MunicipalitySales } from './municipality-sales';

/** Quarters that a place lacks. No periods means all that were asked for. */
export interface Gap {
  place: { name: string; romaji: string | null };
  periods: Period[];
}

/** MLIT publishes a prefecture at a time, so unpublished quarters are a prefecture's. */
export function gapsOf(loaded: readonly MunicipalitySales[], state: 'error' | 'unpublished'): Gap[] {
  return loaded.flatMap(({ municipality, quarters }) => {
    const lacking = quarters.filter((each) => each.state === state).map(({ quarter }) => quarter);
    if (lacking.length === 0) return [];
    const place =
      state === 'error'
        ? municipality
        : { name: municipality.prefecture, romaji: municipality.prefectureRomaji };
    return [{ place, periods: lacking.length === quarters.length ? [] : periodsOf(lacking) }];
  });
}

/** "和光市、朝霞市（2026年Q1）; 練馬区", with at most `maxNames` for any one period. */
export function describeGaps(gaps: readonly Gap[], language: Language, maxNames = Infinity): string {
  const [t, { list, period }] = [resultMessages[language], formats[language]];
  return groups(gaps, ({ periods }) => list(periods.map(period)))
    .map(([when, places]) => {
      const names = Array.from(new Set(places.map(({ place }) => placeName(place, language))));
      const listed = list(names.slice(0, maxNames));
      return t.placesAt(names.length > maxNames ? t.andMore(listed, names.length - maxNames) : listed, when);
    })
    .join('; ');
}
