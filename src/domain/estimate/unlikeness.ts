import { countOf, type Homes, type Trait } from './homes';

/** What each unit of difference in a trait counts for, and what any difference at all counts for. */
export interface Weights {
  gaps: Partial<Record<Trait, number>>;
  mismatches: Partial<Record<Trait, number>>;
}

/** One home of a table. */
export interface Home {
  homes: Homes;
  at: number;
}

/** What an area or a year counts for when only one of two homes records it. A word counts as half a mismatch. */
const UNKNOWN_GAP = 2;

const entriesOf = (weights: Weights['gaps']) => Object.entries(weights) as [Trait, number][];

/** How unlike `home` each of the first `count` others is. */
export function unlikeness({ homes, at }: Home, others: Homes, weights: Weights, count = countOf(others)) {
  const sums = new Float64Array(count);
  // `x === x` is "x is not NaN" with no call, which matters on Hermes.
  const add = (trait: Trait, weight: number, countsGap: boolean) => {
    const own = homes[trait][at]!;
    const column = others[trait];
    for (let other = 0; other < count; other++) {
      const theirs = column[other]!;
      if (theirs === own) continue;
      const gap = theirs > own ? theirs - own : own - theirs;
      if (gap > 0) sums[other]! += countsGap ? weight * gap : weight;
      else if (own === own || theirs === theirs) sums[other]! += countsGap ? UNKNOWN_GAP : weight / 2;
    }
  };
  for (const [trait, weight] of entriesOf(weights.gaps)) add(trait, weight, true);
  for (const [trait, weight] of entriesOf(weights.mismatches)) add(trait, weight, false);
  return sums;
}

/** From the centre of `home`'s district to that of each of the first `count` others. */
export function kmFrom({ homes, at }: Home, others: Homes, count = countOf(others)): Float64Array {
  const { eastKm, northKm } = others;
  const [east, north] = [homes.eastKm[at]!, homes.northKm[at]!];
  const km = new Float64Array(count);
  for (let other = 0; other < count; other++) {
    const dx = eastKm[other]! - east;
    const dy = northKm[other]! - north;
    km[other] = Math.sqrt(dx * dx + dy * dy);
  }
  return km;
}
