import { max, median } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { columnFrom, Formula, termsOf } from './formula';
import type { Homes } from './homes';
import type { Market } from './markets';
import { credence } from './outliers';
import type { Steps } from './steps';

const ROUNDS = 4;
/** How far district levels differ, in log price. */
const DISTRICT_SPREAD = 0.2;

function dot(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let at = 0, count = a.length; at < count; at++) sum += a[at]! * b[at]!;
  return sum;
}

/**
 * Weighs a column, less most of its district's mean. That gives each district a level of its own, so that
 * large plots don't get the credit for lying in cheap districts.
 */
function weigherWithin(districts: Float64Array, weights: Float64Array) {
  const count = weights.length;
  const totals = new Float64Array(max(districts)! + 1).fill(1 / DISTRICT_SPREAD ** 2);
  for (let at = 0; at < count; at++) totals[districts[at]!]! += weights[at]!;
  return (column: Float64Array) => {
    const [means, weighed] = [new Float64Array(totals.length), new Float64Array(count)];
    for (let at = 0; at < count; at++) {
      const district = districts[at]!;
      means[district]! += (weights[at]! * column[at]!) / totals[district]!;
    }
    for (let at = 0; at < count; at++) weighed[at] = weights[at]! * (column[at]! - means[districts[at]!]!);
    return weighed;
  };
}

/** The effects that suit these sales, starting from the usual ones: robust Gauss–Newton under a Gaussian prior. */
export function* fitFormula(market: Market, homes: Homes, logPrices: Float64Array): Steps<number[]> {
  const formula = new Formula(market, homes);
  const terms = termsOf(market).map((term, index) => ({ ...term, index }));
  const fitted = terms.filter(({ leeway }) => leeway > 0);
  const effects = terms.map(({ usual }) => usual);
  const errorsOf = (predicted: Float64Array) => logPrices.map((logPrice, at) => logPrice - predicted[at]!);
  const { alike, site } = market.shared;
  const variances = columnFrom(
    homes,
    (_, at) =>
      market.volatilityAt(homes, at) ** 2 * (market.noiseAt(homes, at) ** 2 + alike ** 2 + site ** 2),
  );
  yield;
  effects[0] = median(errorsOf(formula.evaluate(effects).logPrices))!;

  for (let round = 0; round < ROUNDS; round++) {
    yield;
    const current = formula.evaluate(effects);
    const errors = errorsOf(current.logPrices);
    const credences = credence(errors.map((error, at) => (error * error) / variances[at]!));
    const weigh = weigherWithin(
      homes.district,
      credences.map((value, at) => value / variances[at]!),
    );
    const slopes = fitted.map(({ index }) => current.slopesOf(index));

    const [curvature, pull] = [new Matrix(fitted.length, fitted.length), new Matrix(fitted.length, 1)];
    for (const [a, { usual, leeway, index }] of fitted.entries()) {
      yield;
      const weighed = weigh(slopes[a]!);
      for (let b = 0; b <= a; b++) {
        const value = dot(weighed, slopes[b]!) + (a === b ? 1 / leeway ** 2 : 0);
        curvature.set(a, b, value).set(b, a, value);
      }
      pull.set(a, 0, dot(weighed, errors) + (usual - effects[index]!) / leeway ** 2);
    }
    const change = new CholeskyDecomposition(curvature).solve(pull);
    fitted.forEach(({ index }, a) => (effects[index]! += change.get(a, 0)));
  }
  return effects;
}
