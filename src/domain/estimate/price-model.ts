import { mean } from 'd3-array';
import { quantileOf } from '../statistics';
import { lowest, pick } from './columns';
import { covariancesWith, sharedVariance } from './covariance';
import { fitFormula } from './fit-formula';
import { Formula } from './formula';
import { pickHomes, type Homes } from './homes';
import { readAll, type Market } from './market';
import { fitNeighbourhood } from './neighbourhood';
import type { Steps } from './steps';

/** The work grows with the cube of this, and more sales hardly lower the error. */
const NEIGHBOUR_COUNT = 100;
/** In standard deviations. It keeps a range open where the neighbours all sold at one price. */
const LEAST_MARGIN = 0.6;

/** In log yen: the likely price, and the range that holds four sales in five. */
export interface LogPrice {
  centre: number;
  low: number;
  high: number;
}

/** Prices one home from equally likely `versions` of it, which differ in what is not known. */
export type PriceModel = (versions: Homes) => Steps<LogPrice>;

/** How far under zero the lowest tenth of `misses` begins. */
function lowestTenth(misses: number[]): number {
  return Math.max(LEAST_MARGIN, -quantileOf(new Float64Array(misses).sort(), 0.1)!);
}

export function* fitPriceModel(market: Market, sold: Homes, logPrices: Float64Array): Steps<PriceModel> {
  const { effects, errors } = yield* fitFormula(market, sold, logPrices);
  yield;
  const covariances = covariancesWith(market, sold);
  const deviations = readAll(sold, (homes, at) => Math.sqrt(sharedVariance(market, homes, at)));

  return function* (versions) {
    // By correlation: covariance would favour the sales whose prices stray most.
    const remoteness = covariances({ homes: versions, at: 0 }).map((shared, at) => -shared / deviations[at]!);
    const nearest = lowest(remoteness, NEIGHBOUR_COUNT).sort(
      (a, b) => sold.yearsAgo[b]! - sold.yearsAgo[a]! || a - b,
    );
    yield;
    const { predict, misses } = yield* fitNeighbourhood(
      market,
      pickHomes(sold, nearest),
      pick(errors, nearest),
    );

    const guesses: { logPrice: number; variance: number }[] = [];
    for (const logPrice of new Formula(market, versions).evaluate(effects).logPrices) {
      yield;
      const { shift, variance } = predict({ homes: versions, at: guesses.length });
      guesses.push({ logPrice: logPrice + shift, variance });
    }
    const centre = mean(guesses, ({ logPrice }) => logPrice)!;
    const deviation = Math.sqrt(
      mean(guesses, ({ logPrice, variance }) => variance + (logPrice - centre) ** 2)!,
    );
    const [under, over] = [lowestTenth(misses), lowestTenth(misses.map((miss) => -miss))];
    return { centre, low: centre - under * deviation, high: centre + over * deviation };
  };
}
