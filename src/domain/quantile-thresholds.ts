/**
 * The breaks between classes as equal in size as ties allow, each halfway between two values.
 *
 * d3's own quantile scale repeats a threshold where values tie, which leaves classes empty. This one
 * cuts only between distinct values, where the sum of the squared class sizes is least.
 */
export function quantileThresholds(sorted: readonly number[], classes: number): number[] {
  /** The positions in `sorted` at which a class may start or end. */
  const cuts = sorted.flatMap((value, index) => (value === sorted[index - 1] ? [] : [index]));
  cuts.push(sorted.length);
  const lastCut = cuts.length - 1;

  // `costs[end]` is the least cost of the values before `cuts[end]`, in the classes added so far.
  let costs = cuts.map((size) => size * size);
  const startsByClass: number[][] = [];

  for (let added = 1; added < Math.min(classes, lastCut); added++) {
    const nextCosts = cuts.map(() => Infinity);
    const starts = cuts.map(() => 0);
    // A later end never has an earlier best start, so each half searches only its side of the middle's.
    const solve = (firstEnd: number, lastEnd: number, firstStart: number, lastStart: number) => {
      if (firstEnd > lastEnd) return;
      const end = (firstEnd + lastEnd) >> 1;
      for (let start = firstStart; start <= lastStart && start < end; start++) {
        const size = cuts[end]! - cuts[start]!;
        const cost = costs[start]! + size * size;
        if (cost >= nextCosts[end]!) continue;
        nextCosts[end] = cost;
        starts[end] = start;
      }
      solve(firstEnd, end - 1, firstStart, starts[end]!);
      solve(end + 1, lastEnd, starts[end]!, lastStart);
    };
    solve(added + 1, lastCut, added, lastCut);
    costs = nextCosts;
    startsByClass.unshift(starts);
  }

  const thresholds: number[] = [];
  let cut = lastCut;
  for (const starts of startsByClass) {
    cut = starts[cut]!;
    thresholds.unshift((sorted[cuts[cut]! - 1]! + sorted[cuts[cut]!]!) / 2);
  }
  return thresholds;
}
