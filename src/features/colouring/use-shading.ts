import { useMemo } from 'react';
import { classify, isCrowded } from '@/domain/classes';
import { rampColours } from '@/domain/ramps';
import { districtValue } from '@/features/sales/results';
import type { Results } from '@/features/sales/use-results';
import { useFormat } from '@/i18n/format';
import { useMessages } from '@/i18n/language';
import { termMessages } from '@/i18n/messages/terms';
import { useColouring } from './use-colouring-store';

/** The districts' colours and their legend, from one scale. */
export interface Shading {
  title: string;
  /** One for each class, lowest first. */
  colours: string[];
  /** The classes' edges: one more than `colours`. */
  labels: string[];
  /** By district key. */
  fills: ReadonlyMap<string, string>;
  /** Most districts share a class, and quantiles would spread them. */
  isCrowded: boolean;
}

/** `null` when no district has a value. */
export function useShading({ districts }: Results): Shading | null {
  const colouring = useColouring();
  const [terms, format] = [useMessages(termMessages), useFormat()];

  return useMemo(() => {
    const { metric, statistic, ramp, scaleType } = colouring;
    const valued = districts.flatMap((result) => {
      const value = districtValue(result, metric, statistic);
      return value === null ? [] : [{ key: result.district.key, value }];
    });
    const classes = classify(
      valued.map(({ value }) => value),
      colouring,
    );
    if (!classes) return null;
    const colours = rampColours(ramp, classes.counts.length);
    return {
      title: terms.measure(statistic, metric),
      colours,
      labels: format.yenTicks(classes.edges),
      fills: new Map(valued.map(({ key, value }) => [key, colours[classes.classOf(value)]!])),
      isCrowded: scaleType === 'linear' && isCrowded(classes),
    };
  }, [districts, colouring, terms, format]);
}
