import { sum } from 'd3-array';
import { useMemo } from 'react';
import { classify, isCrowded, type Classes } from '@/domain/classes';
import type { Colouring } from '@/domain/colouring';
import type { Period } from '@/domain/quarter';
import { rampColours } from '@/domain/ramps';
import { changeColours, classifyChanges } from '@/domain/trends/change-classes';
import { describeBasis, districtChange } from '@/features/charts/change';
import { useChangesKnown } from '@/features/charts/use-changes-known';
import { usePublishedPeriod } from '@/features/charts/use-published-period';
import { districtValue, type DistrictResult } from '@/features/sales/results';
import type { Results } from '@/features/sales/use-results';
import { formats } from '@/i18n/format';
import { useLanguage, type Language } from '@/i18n/language';
import { termMessages } from '@/i18n/messages/terms';
import { signedPercent, trendMessages } from '@/i18n/messages/trends';
import { useColouring } from './use-colouring-store';

/** The districts' colours and their legend, from one scale. */
export interface Shading {
  title: string;
  /** One for each class, lowest first. */
  colours: string[];
  /** The classes' edges: one more than `colours`, or none if nothing is shaded. */
  labels: string[];
  /** What the colours rest on. */
  note?: string;
  /** By district key. */
  fills: ReadonlyMap<string, string>;
  /** Most districts share a class, and quantiles would spread them. */
  isCrowded: boolean;
}

function blankShading({ mode, statistic, metric, ramp, classes }: Colouring, language: Language): Shading {
  const look =
    mode === 'change'
      ? { title: trendMessages[language].change, colours: changeColours(classes) }
      : { title: termMessages[language].measure(statistic, metric), colours: rampColours(ramp, classes) };
  return { ...look, labels: [], fills: new Map(), isCrowded: false };
}

const valuesOf = (districts: DistrictResult[], valueOf: (result: DistrictResult) => number | null) =>
  districts.flatMap((result) => {
    const value = valueOf(result);
    return value === null ? [] : [{ result, value }];
  });

const fillsOf = (valued: ReturnType<typeof valuesOf>, { classOf }: Classes, colours: string[]) =>
  new Map(valued.map(({ result, value }) => [result.district.key, colours[classOf(value)]!]));

function shadeLevels(districts: DistrictResult[], colouring: Colouring, language: Language): Shading | null {
  const { metric, statistic, ramp, scaleType } = colouring;
  const valued = valuesOf(districts, (result) => districtValue(result, metric, statistic));
  const values = valued.map(({ value }) => value);
  const classes = classify(values, colouring);
  if (!classes) return null;
  const colours = rampColours(ramp, classes.counts.length);
  return {
    ...blankShading(colouring, language),
    colours,
    labels: formats[language].yenTicks(classes.edges),
    fills: fillsOf(valued, classes, colours),
    isCrowded: scaleType === 'linear' && isCrowded(classes),
  };
}

/** The end classes are open: they take in every larger change. */
const changeLabels = (edges: number[]) =>
  edges.map(
    (edge, index) => (index === 0 ? '≤' : index === edges.length - 1 ? '≥' : '') + signedPercent(edge),
  );

/** Even where nothing compares there is a legend, to say so. */
function shadeChanges(
  districts: DistrictResult[],
  colouring: Colouring,
  period: Period,
  language: Language,
): Shading {
  const blank = blankShading(colouring, language);
  const valued = valuesOf(districts, (result) => districtChange(result, period).percent);
  const percents = valued.map(({ value }) => value);
  const classes = classifyChanges(percents, colouring.classes);
  const count = sum(valued, ({ result }) => districtChange(result, period).count);
  const uncoloured = districts.length - valued.length;
  const notes = [
    describeBasis(period, count, language),
    uncoloured > 0 && trendMessages[language].uncoloured(uncoloured),
  ];
  return {
    ...blank,
    ...(classes && {
      labels: changeLabels(classes.edges),
      fills: fillsOf(valued, classes, blank.colours),
    }),
    note: notes.filter(Boolean).join(' '),
  };
}

/** The colouring's title and colours, with no figures. */
export const useBlankShading = (): Shading => blankShading(useColouring(), useLanguage());

/** `null` when there is nothing to shade. */
export function useShading({ districts, load }: Results): Shading | null {
  const [colouring, language, period] = [useColouring(), useLanguage(), usePublishedPeriod(load)];
  const known = useChangesKnown(districts, colouring.mode === 'change' ? period : null);
  return useMemo(() => {
    if (districts.length === 0 || !period) return null;
    if (colouring.mode === 'level') return shadeLevels(districts, colouring, language);
    return known.length > 0
      ? shadeChanges(known, colouring, period, language)
      : blankShading(colouring, language);
  }, [districts, known, colouring, period, language]);
}
