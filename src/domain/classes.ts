import { scaleQuantize, scaleThreshold } from 'd3-scale';
import type { Colouring } from './colouring';
import { quantileThresholds } from './quantile-thresholds';

/** The map and its legend both read this. */
export interface Classes {
  /** Ascending, one more than there are classes. Class `i` runs from `edges[i]` up to `edges[i + 1]`. */
  edges: number[];
  /** Values beyond the outer edges belong to the end classes. */
  classOf: (value: number) => number;
  /** How many of the values fall in each class. */
  counts: number[];
}

export type ClassSettings = Pick<Colouring, 'classes' | 'scaleType' | 'manualMin' | 'manualMax'>;

/** `null` when there is nothing to classify. */
export function classify(values: readonly number[], settings: ClassSettings): Classes | null {
  if (values.length === 0) return null;
  const { classes, scaleType, manualMin, manualMax } = settings;
  const clamp = (value: number) => Math.min(Math.max(value, manualMin ?? -Infinity), manualMax ?? Infinity);
  const sorted = values.map(clamp).sort((a, b) => a - b);
  const [low, high] = [manualMin ?? sorted[0]!, manualMax ?? sorted[sorted.length - 1]!];

  const thresholds =
    scaleType === 'quantile' ? quantileThresholds(sorted, classes) : evenThresholds(low, high, classes);
  const counts = new Array<number>(thresholds.length + 1).fill(0);
  const classOf = scaleThreshold(thresholds, counts.keys());
  for (const value of values) counts[classOf(value)]!++;
  return { edges: [low, ...thresholds, high], classOf, counts };
}

const evenThresholds = (low: number, high: number, classes: number): number[] =>
  low === high ? [] : scaleQuantize([low, high], new Array(classes).keys()).thresholds();

/** Whether most values share one class, so that the map shows little. */
export function isCrowded({ counts }: Classes): boolean {
  const total = counts.reduce((sum, count) => sum + count, 0);
  return counts.length > 1 && Math.max(...counts) > total / 2;
}
