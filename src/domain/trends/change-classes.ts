import { interpolateRdYlBu } from 'd3-scale-chromatic';
import { classify, type Classes } from '../classes';

/** Even, so that edges are whole percentages when zero lies in the middle of a class. */
const CLASS_WIDTHS_PCT = [2, 4, 6, 10, 20, 30];
/** The scale reaches this share of the districts, so that a few wild ones don't wash out the rest. */
const SHARE_REACHED = 0.9;
const MAX_REACH_PCT = 90;
/** How far short of the ramp's darkest colours its ends stop. */
const RAMP_MARGIN = 0.06;

/** Even classes for changes in per cent, centred on zero. `null` when there are none. */
export function classifyChanges(percents: readonly number[], classes: number): Classes | null {
  const sizes = Float64Array.from(percents, Math.abs).sort();
  const needed = sizes[Math.ceil(sizes.length * SHARE_REACHED) - 1] ?? 0;
  const reaches = CLASS_WIDTHS_PCT.map((width) => (width * classes) / 2).filter(
    (each) => each <= MAX_REACH_PCT,
  );
  const reach = reaches.find((each) => each >= needed) ?? Math.max(...reaches);
  return classify(percents, { classes, scaleType: 'linear', manualMin: -reach, manualMax: reach });
}

/** Blue for a fall to red for a rise. The middle is yellow, since white would read as no colour. */
export const changeColours = (count: number): string[] =>
  Array.from({ length: count }, (_, index) =>
    interpolateRdYlBu(1 - RAMP_MARGIN - ((1 - 2 * RAMP_MARGIN) * index) / (count - 1)),
  );
