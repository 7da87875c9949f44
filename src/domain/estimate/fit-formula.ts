import { max } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { medianOf } from './columns';
import { Formula, termsOf } from './formula';
import type { Homes } from './homes';
import { readAll, type Market } from './market';
import { credence } from './outliers';
import type { Steps } from './steps';

const ROUNDS = 3;
/** In log price: how far districts differ, and how far homes do within one in ways that no term describes. */
const DISTRICT_SPREAD = 0.2;
const HOME_SPREAD = 0.15;

export interface FormulaFit {
  effects: number[];
  /** Each sale's log price, less the formula's. */
  errors: Float64Array;
}

function dot(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let at = 0, count = a.length; at < count; at++) sum += a[at]! * b[at]!;
  return sum;
}

/**
 * Takes most of its district's mean off each value of a column, and weighs the rest. That gives each district
 * a level of its own, so that large plots don't take the blame for lying in cheap districts.
 */
function weighWithin(districts: Float64Array, weights: Float64Array) {
  const count = weights.length;
  const totals = new Float64Array(max(districts)! + 1).fill(1 / DISTRICT_SPREAD ** 2);
  for (let at = 0; at < count; at++) totals[districts[at]!]! += weights[at]!;
  return (column: Float64Array) => {
    const sums = new Float64Array(totals.length);
    for (let at = 0; at < count; at++) sums[districts[at]!]! += weights[at]! * column[at]!;
    const means = sums.map((sum, district) => sum / totals[district]!);
    const weighed = new Float64Array(count);
    for (let at = 0; at < count; at++) weighed[at] = weights[at]! * (column[at]! - means[districts[at]!]!);
    return weighed;
  };
}

/** Moves each effect from its usual value as far as these sales warrant: robust Gauss–Newton with a Gaussian prior. */
export function* fitFormula(market: Market, homes: Homes, logPrices: Float64Array): Steps<FormulaFit> {
  const formula = new Formula(market, homes);
  const terms = termsOf(market).map((term, index) => ({ ...term, index }));
  const movable = terms.filter(({ leeway }) => leeway > 0);
  const effects = terms.map(({ usual }) => usual);
  const errorsOf = (predicted: Float64Array) => logPrices.map((logPrice, at) => logPrice - predicted[at]!);
  const variances = readAll(homes, market.noise).map((noise) => noise * noise + HOME_SPREAD * HOME_SPREAD);
  yield;
  effects[0] = medianOf(errorsOf(formula.evaluate(effects).logPrices));

  let weights = variances.map((variance) => 1 / variance);
  for (let round = 0; round < ROUNDS; round++) {
    yield;
    const current = formula.evaluate(effects);
    const errors = errorsOf(current.logPrices);
    const ownErrors = weighWithin(homes.district, weights)(errors).map((value, at) => value / weights[at]!);
    weights = credence(ownErrors, variances).map((belief, at) => belief / variances[at]!);
    const weigh = weighWithin(homes.district, weights);

    const slopes: Float64Array[] = [];
    const [curvature, pull] = [new Matrix(movable.length, movable.length), new Matrix(movable.length, 1)];
    for (const [a, { usual, leeway, index }] of movable.entries()) {
      yield;
      const weighed = weigh((slopes[a] = current.slopesOf(index)));
      for (let b = 0; b <= a; b++) {
        const value = dot(weighed, slopes[b]!) + (a === b ? 1 / leeway ** 2 : 0);
        curvature.set(a, b, value).set(b, a, value);
      }
      pull.set(a, 0, dot(weighed, errors) + (usual - effects[index]!) / leeway ** 2);
    }
    const change = new CholeskyDecomposition(curvature).solve(pull);
    movable.forEach(({ index }, a) => (effects[index]! += change.get(a, 0)));
  }
  return { effects, errors: errorsOf(formula.evaluate(effects).logPrices) };
}
