import { quarterNumberOf, yearOf, type Period, type Quarter } from '@/domain/quarter';
import type { Metric } from '@/domain/statistics';
import { YEN_PER_MAN, YEN_PER_OKU } from '@/domain/typed-text';
import { SQM_PER_UNIT, type AreaUnit } from '@/domain/unit-price';
import { defineMessages, useMessages } from './language';

/** Shown where the source leaves a value empty. */
export const NO_VALUE = '—';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const SHORT_DIGITS = 3;
const MAX_DIGITS = 15;

/** Both languages group by thousands. */
const number = (value: number) =>
  String(value).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** `value` to so many significant digits, in the largest of `units` that it reaches. */
function inUnits(value: number, digits: number, units: [size: number, name: string][]): string {
  const rounded = Number(value.toPrecision(digits));
  const [size, name] = units.find(([unitSize]) => rounded >= unitSize) ?? [1, ''];
  return number(Number((rounded / size).toPrecision(digits))) + name;
}

function japaneseYen(value: number): string {
  const yen = Math.round(value);
  const part = (amount: number, unit: string) => (amount >= 1 ? number(Math.floor(amount)) + unit : '');
  const parts = part(yen / YEN_PER_OKU, '億') + part((yen % YEN_PER_OKU) / YEN_PER_MAN, '万');
  return `${parts + part(yen % YEN_PER_MAN, '') || 0}円`;
}

const wording = defineMessages({
  en: {
    /** To the yen. */
    yen: (value: number) => `¥${number(Math.round(value))}`,
    /** For a legend or an axis, where the title names the currency. */
    yenTick: (value: number, digits: number = SHORT_DIGITS) =>
      // prettier-ignore
      `¥${inUnits(value, digits, [[1e9, 'B'], [1e6, 'M'], [1e3, 'k']])}`,
    yenSuffix: '',
    unit: { sqm: 'm²', tsubo: 'tsubo' },
    unitSpace: ' ',
    quarter: (quarter: Quarter) => `${yearOf(quarter)} Q${quarterNumberOf(quarter)}`,
    rangeDash: ' – ',
    day: (date: Date) => `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`,
    list: (items: readonly string[]) => items.join(', '),
    /** Romaji beside the Japanese, where there is a reading. */
    place: ({ name, romaji }: { name: string; romaji: string | null }) =>
      romaji ? `${romaji} ${name}` : name,
  },
  ja: {
    yen: japaneseYen,
    // prettier-ignore
    yenTick: (value, digits = SHORT_DIGITS) => inUnits(value, digits, [[YEN_PER_OKU, '億'], [YEN_PER_MAN, '万']]),
    yenSuffix: '円',
    unit: { sqm: 'm²', tsubo: '坪' },
    unitSpace: '',
    quarter: (quarter) => `${yearOf(quarter)}年Q${quarterNumberOf(quarter)}`,
    rangeDash: '〜',
    day: (date) => `${date.getFullYear()}年${date.getMonth() + 1}月${date.getDate()}日`,
    list: (items) => items.join('、'),
    place: ({ name }) => name,
  },
});

function formatWith({ yenSuffix, unitSpace, rangeDash, day, ...words }: typeof wording.en) {
  const per: Record<Metric, string> = {
    priceYen: '',
    pricePerSqmYen: `/${words.unit.sqm}`,
    pricePerTsuboYen: `/${words.unit.tsubo}`,
  };
  const range = (from: string, to: string) => (from === to ? from : from + rangeDash + to);
  const yenShort = (value: number, digits?: number) => words.yenTick(value, digits) + yenSuffix;
  return {
    ...words,
    number,
    range,
    per,
    /** `¥32M`, `3,200万円`. */
    yenShort,
    metricShort: (value: number, metric: Metric) => yenShort(value) + per[metric],
    /** As short as they can be while different values still read differently. */
    yenTicks(values: readonly number[]): string[] {
      for (let digits = SHORT_DIGITS; ; digits++) {
        const labels = values.map((value) => words.yenTick(value, digits));
        if (new Set(labels).size === new Set(values).size || digits === MAX_DIGITS) return labels;
      }
    },
    area: (sqm: number, unit: AreaUnit) =>
      number(Math.round((sqm / SQM_PER_UNIT[unit]) * 10) / 10) + unitSpace + words.unit[unit],
    metres: (value: number) => `${number(value)}${unitSpace}m`,
    period: ({ from, to }: Period) => range(words.quarter(from), words.quarter(to)),
    /** From epoch milliseconds. */
    date: (time: number) => day(new Date(time)),
  };
}

export const formats = { en: formatWith(wording.en), ja: formatWith(wording.ja) };
export type Format = typeof formats.en;

export const useFormat = (): Format => useMessages(formats);
