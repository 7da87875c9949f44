import { QUESTION_FIELDS, type PriceQuestion } from '../price-question';
import type { Quarter } from '../quarter';
import type { Rows, Sales } from '../sales';
import { columnOf } from '../sales-columns';
import type { KnownPropertyType } from '../transaction';
import { pick } from './columns';
import { FLATS } from './flats';
import { factsOfQuestion, factsOfSales, type DistrictPoint } from './home-facts';
import { joinHomes, tabulateHomes, type Frame, type Homes } from './homes';
import type { Market } from './market';
import { ordinaryRows } from './ordinary-sales';
import { PLOTS } from './plots';
import { placeAsking, type PriceAnswer, type RefusalReason } from './price-answer';
import { fitPriceModel, type PriceModel } from './price-model';
import { oddityOf, refuse } from './refusal';
import { mostSimilar } from './similar-sales';
import type { Steps } from './steps';

export const HISTORY_QUARTERS = 20;
export const LEAST_SALES = 30;

const roundedYen = (logPrice: number) => Number(Math.exp(logPrice).toPrecision(2));

/** Prices homes from one municipality's sales. It keeps what it has fitted, so hold on to it between questions. */
export class Estimator {
  private readonly frame: Frame;
  private readonly soldByType = new Map<KnownPropertyType, { rows: Rows; homes: Homes }>();
  private readonly models = new Map<Market, PriceModel>();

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

    const market = [FLATS, PLOTS].find(({ types }) => types.includes(type));
    if (!market) return refusal({ cause: 'unpricedType' });
    const { required } = QUESTION_FIELDS[type];
    const missing = required.filter((field) => !(Number(question[field]) > 0));
    if (missing.length > 0) return refusal({ cause: 'incomplete', missing });

    const sold = yield* this.soldOf(type);
    const saleCount = sold.rows.length;
    if (saleCount < LEAST_SALES)
      return refusal({ cause: 'tooFewSales', saleCount, neededCount: LEAST_SALES });

    const setting = { quarter: frame.asOf, district };
    const home = { homes: yield* tabulateHomes(factsOfQuestion(question, setting), [0], frame), at: 0 };
    const oddity = oddityOf(home, required, sold.homes);
    if (oddity) return refusal({ cause: 'unlikeAnySale', oddity });
    const similarRows = mostSimilar(home, sold.homes).map((at) => sold.rows[at]!);

    // The home once for each similar sale, with that sale's answers in the fields that were left blank.
    const completed = factsOfQuestion(question, setting, factsOfSales(sales, frame.districts));
    const versions = yield* tabulateHomes(completed, similarRows, frame);
    const model = yield* this.modelOf(market);
    const { centre, low, high } = yield* model(versions);

    const [priceYen, range] = [roundedYen(centre), { low: roundedYen(low), high: roundedYen(high) }];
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

  private *soldOf(type: KnownPropertyType) {
    if (!this.soldByType.has(type)) {
      const facts = factsOfSales(this.sales, this.frame.districts);
      yield;
      const rows = ordinaryRows(this.sales, type);
      this.soldByType.set(type, { rows, homes: yield* tabulateHomes(facts, rows, this.frame) });
    }
    return this.soldByType.get(type)!;
  }

  private *modelOf(market: Market): Steps<PriceModel> {
    if (!this.models.has(market)) {
      const sold = [];
      for (const type of market.types) sold.push(yield* this.soldOf(type));
      const [rows, homes] = [sold.flatMap((each) => each.rows), joinHomes(sold.map((each) => each.homes))];
      const logPrices = pick(columnOf(this.sales, 'priceYen'), rows).map(Math.log);
      this.models.set(market, yield* fitPriceModel(market, homes, logPrices));
    }
    return this.models.get(market)!;
  }
}
