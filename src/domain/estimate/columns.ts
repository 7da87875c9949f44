import { quickselect } from 'd3-array';

export function gather(positions: readonly number[], valueAt: (position: number) => number): Float64Array {
  const column = new Float64Array(positions.length);
  for (let at = 0, count = positions.length; at < count; at++) column[at] = valueAt(positions[at]!);
  return column;
}

export const pick = (column: Float64Array, positions: readonly number[]): Float64Array =>
  gather(positions, (at) => column[at]!);

const atRank = (column: Float64Array, rank: number): number => quickselect(column.slice(), rank)[rank]!;

/** d3's median is `undefined` on Hermes 0.12, whose `Float64Array.from` ignores iterators. */
export const medianOf = (column: Float64Array): number => atRank(column, Math.floor(column.length / 2));

/** The positions of the `count` lowest scores, lowest first; of equals, the later first. */
export function lowest(scores: Float64Array, count: number): number[] {
  const limit = atRank(scores, Math.min(count, scores.length) - 1);
  const positions: number[] = [];
  for (let at = 0, length = scores.length; at < length; at++) if (scores[at]! <= limit) positions.push(at);
  return positions.sort((a, b) => scores[a]! - scores[b]! || b - a).slice(0, count);
}
