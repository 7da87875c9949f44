import { bisectRight, cumsum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

/** Draws one of `items`, each as often as its weight says. */
export function weighted<T>(items: readonly T[], weightOf: (item: T) => number): (dice: Dice) => T {
  const totals = cumsum(items, weightOf);
  return (dice) => items[bisectRight(totals, dice.between(0, totals.at(-1)!))]!;
}

/** Draws one of the keys, each as often as its value says. */
export const oneOf = (weights: Record<string, number>) =>
  weighted(Object.keys(weights), (key) => weights[key]!);

export function createDice(seed: number) {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  return {
    chance: (probability: number) => random() < probability,
    between: (low: number, high: number) => low + random() * (high - low),
    /** Log-normal: `spread` is the standard deviation of the logarithm. */
    around: (median: number, spread: number) => median * Math.exp(spread * normal()),
  };
}
export type Dice = ReturnType<typeof createDice>;
