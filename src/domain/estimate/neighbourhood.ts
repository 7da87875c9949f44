import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { covariancesWith, sharedVariance } from './covariance';
import type { Homes } from './homes';
import { readAll, type Market } from './market';
import { credence } from './outliers';
import type { Steps } from './steps';
import type { Home } from './unlikeness';

const REWEIGHINGS = 2;

export interface Neighbourhood {
  /** How far each sale lay from what the ones before it foretold, in the model's standard deviations. */
  misses: number[];
  /** In log price: what to add to the formula for `home`, and the variance of its sale about that sum. */
  predict(home: Home): { shift: number; variance: number };
}

/** A Gaussian process on the formula's `errors` for a few `homes`, oldest sale first. */
export function* fitNeighbourhood(market: Market, homes: Homes, errors: Float64Array): Steps<Neighbourhood> {
  const count = errors.length;
  const covariances = covariancesWith(market, homes);
  const matrix = new Matrix(count, count);
  for (let a = 0; a < count; a++) {
    const row = covariances({ homes, at: a }, a);
    for (let b = 0; b < a; b++) matrix.set(a, b, row[b]!).set(b, a, row[b]!);
    yield;
  }

  const solveWith = (noises: Float64Array) => {
    noises.forEach((noise, at) => matrix.set(at, at, sharedVariance(market, homes, at) + noise));
    const factor = new CholeskyDecomposition(matrix);
    return { noises, factor, pulls: factor.solve(Matrix.columnVector(errors)) };
  };
  const usualNoises = readAll(homes, market.noise).map((deviation) => deviation ** 2);
  let solution = solveWith(usualNoises);
  for (let round = 0; round < REWEIGHINGS; round++) {
    yield;
    const ownErrors = solution.noises.map((noise, at) => noise * solution.pulls.get(at, 0));
    solution = solveWith(credence(ownErrors, usualNoises).map((belief, at) => usualNoises[at]! / belief));
  }
  yield;

  // A Cholesky factor holds each sale's error given those before it, so the misses cost no further solve.
  const { noises, factor, pulls } = solution;
  const lower = factor.lowerTriangularMatrix;
  const surprises = pulls.transpose().mmul(lower).getRow(0);
  return {
    misses: surprises.map((surprise, at) => {
      const deviation = lower.get(at, at);
      return (surprise * deviation) / Math.sqrt(deviation ** 2 - noises[at]! + usualNoises[at]!);
    }),
    predict(home) {
      const shared = Matrix.columnVector(covariances(home));
      const before = sharedVariance(market, home.homes, home.at) + market.noise(home.homes, home.at) ** 2;
      return { shift: shared.dot(pulls), variance: before - shared.dot(factor.solve(shared)) };
    },
  };
}
