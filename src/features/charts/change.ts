import type { Period } from '@/domain/quarter';
import { likeForLike, type Change } from '@/domain/trends/like-for-like';
import { halvesOf } from '@/domain/trends/periods';
import type { DistrictResult } from '@/features/sales/results';
import { formats, NO_VALUE } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { signedPercent, trendMessages } from '@/i18n/messages/trends';

const latest = new WeakMap<DistrictResult, Period & { change: Change }>();

export function knownChange(result: DistrictResult, period: Period): Change | undefined {
  const known = latest.get(result);
  return known?.from === period.from && known.to === period.to ? known.change : undefined;
}

/** Worked out once for each result, and shared by the map and the ranking. */
export function districtChange(result: DistrictResult, period: Period): Change {
  const change = knownChange(result, period) ?? likeForLike([result], period);
  latest.set(result, { from: period.from, to: period.to, change });
  return change;
}

export const changeText = ({ percent }: Change): string =>
  percent === null ? NO_VALUE : signedPercent(percent);

/** Which quarters a change sets against which. */
export function describeHalves(period: Period, language: Language): string {
  const [t, format, halves] = [trendMessages[language], formats[language], halvesOf(period)];
  return halves ? t.halves(format.period(halves.earlier), format.period(halves.later)) : t.needsTwoQuarters;
}

/** A sentence on what a change rests on. */
export const describeBasis = (period: Period, count: number, language: Language): string =>
  trendMessages[language].basis(describeHalves(period, language), count);
