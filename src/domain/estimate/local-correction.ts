import { quantile } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { covariances } from './covariance';
import { columnFrom } from './formula';
import { countOf, pickHomes, type Homes } from './homes';
import type { Market } from './markets';
import { credence } from './outliers';
import type { Steps } from './steps';
import { lowest } from './unlikeness';

const NEIGHBOUR_COUNT = 120;
const REWEIGHINGS = 2;

export interface Correction {
  /** For each asked home, in log price: what to add to the formula, and the variance of a sale about the sum. */
  shifts: number[];
  variances: number[];
  /** The error, in the model's standard deviations, that four in five of the neighbours stayed within. */
  usualMiss: number;
  misses: number[];
}

/** A Gaussian process on the formula's `errors` for the sales that say most about the first asked home. */
export function* correctLocally(
  market: Market,
  sold: Homes,
  errors: Float64Array,
  asked: Homes,
): Steps<Correction> {
  const closeness = covariances(market, { homes: asked, at: 0 }, sold);
  const chosen = lowest(
    closeness.map((value) => -value),
    NEIGHBOUR_COUNT,
  ).sort((a, b) => sold.yearsAgo[b]! - sold.yearsAgo[a]! || a - b);
  const neighbours = pickHomes(sold, chosen);
  const count = chosen.length;
  const targets = Matrix.columnVector(chosen.map((at) => errors[at]! / market.volatilityAt(sold, at)));
  const noises = columnFrom(neighbours, market.noiseAt).map((noise) => noise * noise);

  const matrix = new Matrix(count, count);
  for (let a = 0; a < count; a++) {
    yield;
    const row = covariances(market, { homes: neighbours, at: a }, neighbours, a + 1);
    for (let b = 0; b <= a; b++) matrix.set(a, b, row[b]!).set(b, a, row[b]!);
  }
  const sharedVariance = matrix.get(0, 0);
  const factorise = (own: Float64Array) => {
    own.forEach((noise, at) => matrix.set(at, at, sharedVariance + noise));
    return new CholeskyDecomposition(matrix);
  };

  let doubted = noises;
  let factor = factorise(doubted);
  for (let round = 0; round < REWEIGHINGS; round++) {
    yield;
    const pulls = factor.solve(targets);
    const credences = credence(doubted.map((noise, at) => (pulls.get(at, 0) * noise) ** 2 / noises[at]!));
    doubted = noises.map((noise, at) => noise / credences[at]!);
    factor = factorise(doubted);
  }
  yield;
  const pulls = factor.solve(targets);

  const lower = factor.lowerTriangularMatrix;
  const misses = pulls
    .transpose()
    .mmul(lower)
    .getRow(0)
    .map((surprise, at) => {
      const deviation = lower.get(at, at);
      return (surprise * deviation) / Math.sqrt(deviation ** 2 - doubted[at]! + noises[at]!);
    });

  const correction: Correction = {
    shifts: [],
    variances: [],
    usualMiss: quantile(misses, 0.8, Math.abs)!,
    misses,
  };
  for (let at = 0; at < countOf(asked); at++) {
    yield;
    const shared = Matrix.columnVector(covariances(market, { homes: asked, at }, neighbours));
    const unexplained = sharedVariance - shared.dot(factor.solve(shared)) + market.noiseAt(asked, at) ** 2;
    const volatility = market.volatilityAt(asked, at);
    correction.shifts.push(volatility * shared.dot(pulls));
    correction.variances.push(volatility ** 2 * unexplained);
  }
  return correction;
}
