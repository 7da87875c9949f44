import { sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { categoryOf, readRecording, recordingsDir } from '../../../dev/recordings';
import { salesOf } from '../../../test/invented-rows';
import { hasRealData } from '../../../test/real-data';
import { at, period } from '../../../test/storage/invented-rows';
import { applyFilter } from '../apply-filter';
import { NO_FILTER } from '../filter';
import { quarterNumberOf, quartersOf, yearOf } from '../quarter';
import { histogramOf } from './histogram';
import { hasMixShifted, likeForLike } from './like-for-like';
import { halvesOf, recentPartOf, stepsOf } from './periods';
import { levelOf, ofType, soldIn } from './sale-set';
import { isSteady, trendOf } from './trend';

const TWO_YEARS = period('2024Q2', '2026Q1');
const [EARLY, LATE] = [at('2024Q3'), at('2025Q3')];

const STUDIO = { Type: '中古マンション等', Area: '20', BuildingYear: '2022年' };
const FLAT = { Type: '中古マンション等', Area: '70', BuildingYear: '2022年' };
const OLD_FLAT = { Type: '中古マンション等', Area: '70', BuildingYear: '1985年' };
const HOUSE = { Type: '宅地(土地と建物)', Area: '70', TotalFloorArea: '70', BuildingYear: '2022年' };
const BLOCK = { ...HOUSE, TotalFloorArea: '300' };
const PLOT = { Type: '宅地(土地)', Area: '70' };
const KINDS = [STUDIO, FLAT, OLD_FLAT, HOUSE, BLOCK, PLOT];

const sold = (kind, quarter, millions, count = 1) =>
  Array(count).fill({
    ...kind,
    TradePrice: String(Math.round(millions * 1e6)),
    Period: `${yearOf(quarter)}年第${quarterNumberOf(quarter)}四半期`,
  });

function setOf(...rows) {
  const sales = salesOf(rows.flat());
  return { sales, rows: sales.allRows() };
}
const changeOf = (...rows) => likeForLike([setOf(...rows)], TWO_YEARS);

describe('like-for-like change', () => {
  test('is exactly the move of every price, however the mix of types, sizes and ages shifts', () => {
    const count = fc.integer({ min: 1, max: 30 });
    const market = fc.array(fc.tuple(fc.integer({ min: 5, max: 200 }), count, count), {
      minLength: KINDS.length,
      maxLength: KINDS.length,
    });
    fc.assert(
      fc.property(market, fc.constantFrom(0, 0, 10, -25), (kinds, percent) => {
        const rows = kinds.flatMap(([price, early, late], index) => [
          sold(KINDS[index], EARLY, price, early),
          sold(KINDS[index], LATE, price * (1 + percent / 100), late),
        ]);
        expect(changeOf(...rows)).toEqual({
          percent: expect.closeTo(percent),
          count: sum(kinds, ([, early, late]) => early + late),
        });
      }),
    );
  });

  test('is zero when the mix shifts between two buildings of one decade', () => {
    const [older, newer] = ['2011年', '2019年'].map((BuildingYear) => ({ ...FLAT, BuildingYear }));
    const early = [sold(older, EARLY, 50, 20), sold(newer, EARLY, 70, 3)];
    expect(changeOf(...early, sold(older, LATE, 50, 3), sold(newer, LATE, 70, 20)).percent).toBe(0);
  });

  test('is zero when the mix shifts between a cheap district and a dear one', () => {
    const cheap = setOf(sold(FLAT, EARLY, 40, 20), sold(FLAT, LATE, 40, 3));
    const dear = setOf(sold(FLAT, EARLY, 90, 3), sold(FLAT, LATE, 90, 20));
    expect(likeForLike([cheap, dear], TWO_YEARS)).toEqual({ percent: 0, count: 46 });
  });

  test('pairs within a decade where no building year sold in both halves', () => {
    const later = { ...OLD_FLAT, Area: '65', BuildingYear: '1988年' };
    expect(changeOf(sold(OLD_FLAT, EARLY, 70, 5), sold(later, LATE, 78, 5)).percent).toBeCloseTo(20);
  });

  test.each([
    ['only two sales in one half', FLAT, FLAT, 2, 22],
    ['nothing alike', STUDIO, OLD_FLAT, 9, 0],
    ['no building year', { ...FLAT, BuildingYear: '' }, { ...FLAT, BuildingYear: '' }, 9, 0],
    ['capped areas', { ...PLOT, Area: '9999' }, { ...PLOT, Area: '9999' }, 9, 0],
  ])('has no value with %s', (_, early, late, count, compared) => {
    expect(changeOf(sold(early, EARLY, 30, count), sold(late, LATE, 60, 20))).toEqual({
      percent: null,
      count: compared,
    });
  });

  test('has no value over a single quarter, and gives an odd quarter to the later half', () => {
    expect(likeForLike([setOf(sold(FLAT, LATE, 50, 20))], period('2025Q3')).percent).toBeNull();
    expect(halvesOf(period('2025Q1', '2025Q3'))).toEqual({
      earlier: period('2025Q1'),
      later: period('2025Q2', '2025Q3'),
    });
  });

  test('tells a median that moved with the mix from one that moved with prices', () => {
    const shifted = (set) => hasMixShifted(set, 'priceYen', TWO_YEARS, likeForLike([set], TWO_YEARS));
    const flats = sold(FLAT, EARLY, 50, 5);
    expect(shifted(setOf(flats, sold(FLAT, LATE, 70, 5)))).toBe(false);
    expect(shifted(setOf(flats, sold(FLAT, LATE, 50, 5), sold(STUDIO, LATE, 30, 9)))).toBe(true);
  });
});

describe('a trend', () => {
  const years = stepsOf(TWO_YEARS, 'year');

  test('is not moved by one huge sale among nine ordinary ones, and nor is the change', () => {
    const set = setOf(sold(FLAT, EARLY, 50, 10), sold(FLAT, LATE, 50, 9), sold(FLAT, LATE, 9000));
    const [early, late] = trendOf(set, 'priceYen', years);
    expect(late).toEqual(early);
    expect(late.quartiles).toMatchObject({ low: 50e6, median: 50e6, high: 50e6 });
    expect(likeForLike([set], TWO_YEARS).percent).toBe(0);
  });

  test('keeps the count but leaves a gap under five sales', () => {
    const points = trendOf(setOf(sold(FLAT, EARLY, 50, 4), sold(FLAT, LATE, 60, 5)), 'priceYen', years);
    expect(years).toEqual([period('2024Q2', '2024Q4'), period('2025Q1', '2025Q4'), period('2026Q1')]);
    expect(points.map(({ count }) => count)).toEqual([4, 5, 0]);
    expect(points.map(({ quartiles }) => quartiles?.median)).toEqual([undefined, 60e6, undefined]);
  });

  test('leaves a gap for a year of which a quarter failed to load', () => {
    const [point] = trendOf(setOf(sold(FLAT, EARLY, 50, 9)), 'priceYen', years, [at('2024Q4')]);
    expect(point).toMatchObject({ quartiles: null, isPartial: true });
  });

  test('marks unit prices, but not total prices, that rest on a capped area', () => {
    const set = setOf(sold(HOUSE, EARLY, 50, 5), sold({ ...HOUSE, Area: '9999' }, EARLY, 900));
    expect(levelOf(set, 'pricePerSqmYen').quartiles.isAtMost).toBe(true);
    expect(levelOf(set, 'priceYen').quartiles.isAtMost).toBe(false);
  });

  test('goes by quarter only if most quarters have ten sales', () => {
    const steady = (busy) => {
      const rows = quartersOf(TWO_YEARS).map((quarter, index) =>
        sold(FLAT, quarter, 50, index < busy ? 10 : 9),
      );
      return isSteady(trendOf(setOf(...rows), 'priceYen', stepsOf(TWO_YEARS, 'quarter')));
    };
    expect([steady(5), steady(6)]).toEqual([false, true]);
  });
});

describe('a histogram', () => {
  const histogram = (prices) =>
    histogramOf(setOf(...prices.map((price) => sold(FLAT, LATE, price))), 'priceYen');
  const ordinary = Array.from({ length: 19 }, (_, index) => 40 + index);

  test('needs twenty sales, and gathers a huge one in an open bin', () => {
    expect(histogram(ordinary)).toBeNull();
    expect(histogram([...ordinary, 9000]).binWidth).toBe(5e6);
    expect(histogram([...ordinary, 9000]).bins.at(-1)).toEqual({ from: 70e6, to: Infinity, count: 1 });
  });

  test('holds every sale in a few bins, even if all prices are the same', () => {
    const price = fc.integer({ min: 1, max: 1e10 }).map((yen) => yen / 1e6);
    const prices = fc.oneof(
      fc.array(price, { minLength: 20, maxLength: 200 }),
      price.map((one) => Array(20).fill(one)),
    );
    fc.assert(
      fc.property(prices, (values) => {
        const { bins } = histogram(values);
        expect(sum(bins, ({ count }) => count)).toBe(values.length);
        expect(bins.length).toBeLessThan(23);
      }),
    );
  });
});

describe.skipIf(!hasRealData)('real condominiums', () => {
  let tokyo;
  function flatsIn(district) {
    tokyo ??= quartersOf(TWO_YEARS).flatMap((quarter) => readRecording(recordingsDir(), '13', quarter));
    return ofType(
      setOf(tokyo.filter((row) => row.DistrictName === district && categoryOf(row) === '01')),
      'condominium',
    );
  }
  const medianOf = (set, within, metric) => levelOf(soldIn(set, within), metric).quartiles.median;

  test('in 東金町 are about flat, though their median fell 44%', () => {
    const [set, { earlier, later }] = [flatsIn('東金町'), halvesOf(TWO_YEARS)];
    const change = likeForLike([set], TWO_YEARS);
    expect(medianOf(set, later, 'pricePerSqmYen') / medianOf(set, earlier, 'pricePerSqmYen')).toBeCloseTo(
      0.56,
    );
    expect(change.percent).toBeGreaterThan(0);
    expect(change.percent).toBeLessThan(5);
    expect(hasMixShifted(set, 'pricePerSqmYen', TWO_YEARS, change)).toBe(true);
  });

  test('for families in 豊洲 cost ¥140M lately, and ¥120M over two years', () => {
    const { sales, rows } = flatsIn('豊洲');
    const set = { sales, ...applyFilter(sales, { ...NO_FILTER, floorPlans: ['2LDK', '3LDK'] }, rows) };
    expect(medianOf(set, recentPartOf(TWO_YEARS), 'priceYen')).toBe(140e6);
    expect(medianOf(set, TWO_YEARS, 'priceYen')).toBe(120e6);
  });
});
