import { mean } from 'd3-array';
import { QUESTION_FIELDS, type PriceQuestion } from '../price-question';
import type { Quarter } from '../quarter';
import type { Rows, Sales } from '../sales';
import { columnOf } from '../sales-columns';
import type { KnownPropertyType } from '../transaction';
import { fitFormula } from './fit-formula';
import { Formula } from './formula';
import { factsOfQuestion, factsOfSales, type DistrictPoint, type HomeFacts } from './home-facts';
import { pick, tabulateHomes, type Frame, type Homes } from './homes';
import { correctLocally } from './local-correction';
import { marketOf, type Market } from './markets';
import { ordinaryRows } from './ordinary-sales';
import type { Estimate, PriceAnswer, RefusalReason, YenRange } from './price-answer';
import { oddityOf, refuse } from './refusal';
import { mostSimilar } from './similar-sales';
import type { Steps } from './steps';

export const HISTORY_QUARTERS = 20;
export const LEAST_SALES = 30;

interface Fit {
  homes: Homes;
  effects: number[];
  /** Each home's log price, less the formula's. */
  errors: Float64Array;
}

const roundedYen = (logPrice: number) => Number(Math.exp(logPrice).toPrecision(2));

function placeAsking(askingYen: number, priceYen: number, { low, high }: YenRange): Estimate['asking'] {
  const position = askingYen < low ? 'below' : askingYen > high ? 'above' : 'within';
  return { position, overEstimate: askingYen / priceYen - 1 };
}

/** Prices homes from one municipality's sales. It keeps what it has fitted, so hold on to it between questions. */
export class Estimator {
  private readonly frame: Frame;
  private readonly soldByType = new Map<KnownPropertyType, { rows: Rows; homes: Homes }>();
  private readonly fits = new Map<Market, Fit>();

  /** `districts` go position for position with the table's distinct district names. */
  constructor(
    private readonly sales: Sales,
    districts: readonly DistrictPoint[],
    asOf: Quarter,
  ) {
    this.frame = { asOf, districts };
  }

  /** `district` is where the asked home lies. It need not have a sale. */
  *estimate(question: PriceQuestion, district: DistrictPoint): Steps<PriceAnswer> {
    const { sales, frame } = this;
    const { type, askingPriceYen } = question;
    const refusal = (reason: RefusalReason) => refuse(sales, type, reason);

    const market = marketOf(type);
    if (!market) return refusal({ cause: 'unpricedType' });
    const { required } = QUESTION_FIELDS[type];
    const missing = required.filter((field) => !(Number(question[field]) > 0));
    if (missing.length > 0) return refusal({ cause: 'incomplete', missing });

    const facts = factsOfSales(sales, frame.districts);
    yield;
    const sold = this.soldOf(type, facts);
    const saleCount = sold.rows.length;
    if (saleCount < LEAST_SALES)
      return refusal({ cause: 'tooFewSales', saleCount, neededCount: LEAST_SALES });
    yield;

    const setting = { quarter: frame.asOf, district };
    const home = { homes: tabulateHomes(factsOfQuestion(question, setting), [0], frame), at: 0 };
    const oddity = oddityOf(home, required, sold.homes);
    if (oddity) return refusal({ cause: 'unlikeAnySale', oddity });
    const similarRows = mostSimilar(home, sold.homes).map((at) => sold.rows[at]!);
    yield;

    // The home once for each similar sale, with that sale's answers in the fields that were left blank.
    const versions = tabulateHomes(factsOfQuestion(question, setting, facts), similarRows, frame);
    const fit = yield* this.fitOf(market, facts);
    const { shifts, variances, usualMiss } = yield* correctLocally(market, fit.homes, fit.errors, versions);
    const logPrices = new Formula(market, versions)
      .evaluate(fit.effects)
      .logPrices.map((log, at) => log + shifts[at]!);
    const centre = mean(logPrices)!;
    const sd = Math.sqrt(mean(logPrices, (log, at) => variances[at]! + (log - centre) ** 2)!);
    const margin = usualMiss * sd;

    const priceYen = roundedYen(centre);
    const range = { low: roundedYen(centre - margin), high: roundedYen(centre + margin) };
    return {
      kind: 'estimate',
      asOf: frame.asOf,
      priceYen,
      range,
      asking: askingPriceYen === null ? null : placeAsking(askingPriceYen, priceYen, range),
      similarRows,
      saleCount,
      districtSaleCount: sold.homes.district.filter((code) => code === home.homes.district[0]).length,
    };
  }

  private soldOf(type: KnownPropertyType, facts: HomeFacts) {
    if (!this.soldByType.has(type)) {
      const rows = ordinaryRows(this.sales, type);
      this.soldByType.set(type, { rows, homes: tabulateHomes(facts, rows, this.frame) });
    }
    return this.soldByType.get(type)!;
  }

  private *fitOf(market: Market, facts: HomeFacts): Steps<Fit> {
    if (!this.fits.has(market)) {
      const rows = market.types.flatMap((type) => this.soldOf(type, facts).rows);
      const homes = tabulateHomes(facts, rows, this.frame);
      const logPrices = pick(columnOf(this.sales, 'priceYen'), rows).map(Math.log);
      const effects = yield* fitFormula(market, homes, logPrices);
      const errors = new Formula(market, homes)
        .evaluate(effects)
        .logPrices.map((log, at) => logPrices[at]! - log);
      this.fits.set(market, { homes, effects, errors });
    }
    return this.fits.get(market)!;
  }
}
