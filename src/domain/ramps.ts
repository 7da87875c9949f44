import {
  interpolateCividis,
  interpolateRdPu,
  interpolateViridis,
  interpolateYlGn,
  interpolateYlGnBu,
  interpolateYlOrRd,
} from 'd3-scale-chromatic';
import type { Ramp } from './colouring';

/** Each runs from light to dark, short of the ends that would vanish into a light or a dark map. */
const SPANS: Record<Ramp, [interpolate: (t: number) => string, from: number, to: number]> = {
  ember: [interpolateYlOrRd, 0.12, 0.92],
  ocean: [interpolateYlGnBu, 0.14, 0.88],
  forest: [interpolateYlGn, 0.14, 0.92],
  plum: [interpolateRdPu, 0.14, 0.9],
  viridis: [interpolateViridis, 1, 0.1],
  cividis: [interpolateCividis, 1, 0.08],
};

export function rampColours(ramp: Ramp, count: number): string[] {
  const [interpolate, from, to] = SPANS[ramp];
  const position = (index: number) => (count === 1 ? 0.5 : index / (count - 1));
  return Array.from({ length: count }, (_, index) => interpolate(from + (to - from) * position(index)));
}
