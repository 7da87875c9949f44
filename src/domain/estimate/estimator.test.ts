import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  A_FLAT,
  A_HOUSE,
  A_PLOT,
  askerOf,
  inventSales,
  NEWEST,
  truePrice,
} from '../../../test/invented-market';
import { anyRow, FLAT } from '../../../test/invented-rows';
import { LAND_SHAPES, ROAD_KINDS } from '../price-question';
import { FLOOR_PLANS, STRUCTURES, ZONES } from '../vocabulary';

const HOMES = [A_FLAT, A_HOUSE, A_PLOT];
const [flats, houses, plots] = HOMES.map((home, at) => inventSales(home, 500, { seed: at + 1 }));
const ask = askerOf([...flats, ...houses, ...plots]);

const errorOf = (question, asker = ask) => Math.abs(asker(question).priceYen / truePrice(question) - 1);
const widthOf = ({ range }) => Math.log(range.high / range.low);
const PLAIN = { renovated: false, landShape: 'regular' };

describe('an estimate', () => {
  it.each([
    ['a flat', A_FLAT],
    [
      'a small old flat in the cheapest district',
      { ...A_FLAT, district: 'a', floorAreaSqm: 45, buildingYear: 1988 },
    ],
    [
      'a large new flat in the dearest district',
      { ...A_FLAT, district: 'h', floorAreaSqm: 80, buildingYear: 2019 },
    ],
    ['a house', A_HOUSE],
    ['an old house on a large plot', { ...A_HOUSE, landAreaSqm: 150, buildingYear: 1990 }],
    ['a plot', { ...A_PLOT, district: 'g' }],
  ])("comes near today's true price of %s", (_, question) => {
    expect(errorOf({ ...question, ...PLAIN })).toBeLessThan(0.08);
  });

  it('uses an optional field when it is given, and lies between its cases when it is not', () => {
    const [no, unknown, yes] = [false, null, true].map((renovated) => ask({ ...A_FLAT, renovated }));
    expect(yes.priceYen / no.priceYen).toBeCloseTo(1.2, 1);
    expect(unknown.priceYen).toBeGreaterThan(no.priceYen);
    expect(unknown.priceYen).toBeLessThan(yes.priceYen);
    expect(widthOf(unknown)).toBeGreaterThan(widthOf(yes));
    expect(errorOf({ ...A_PLOT, landShape: 'flag' })).toBeLessThan(0.08);
  });

  it('ignores what the form still holds from another type', () => {
    expect(ask({ ...A_PLOT, floorAreaSqm: 90, buildingYear: 2020, structure: 'rc' })).toEqual(ask(A_PLOT));
    expect(ask({ ...A_FLAT, landAreaSqm: 300, roadKind: 'none' })).toEqual(ask(A_FLAT));
  });

  it('prices a district with no sale from those around it', () => {
    const withoutG = askerOf(flats.filter((row) => row.DistrictName !== 'g'));
    const question = { ...A_FLAT, ...PLAIN, district: 'g' };
    expect(withoutG(question).districtSaleCount).toBe(0);
    expect(errorOf(question, withoutG)).toBeLessThan(0.08);
    expect(widthOf(withoutG(question))).toBeGreaterThan(widthOf(ask(question)));
  });

  it('is hardly moved when one price in twelve is absurd', () => {
    const spoilt = flats.map((row, at) =>
      at % 12 ? row : { ...row, TradePrice: at % 24 ? '1000' : '9000000000' },
    );
    expect(askerOf(spoilt)(A_FLAT).priceYen / ask(A_FLAT).priceYen).toBeCloseTo(1, 1);
  });

  it.each([
    { Remarks: '調停・競売等' },
    { Remarks: '関係者間取引' },
    { Use: '店舗' },
    { Area: '9999' },
    { BuildingYear: '' },
  ])('learns nothing from sales with %o', (oddity) => {
    const odd = flats.map((row) => ({ ...row, ...oddity, TradePrice: '5000000' }));
    expect(askerOf([...flats, ...odd])(A_FLAT)).toEqual(ask(A_FLAT));
  });

  it('has two significant figures, and says what it rests on', () => {
    const { priceYen, range, similarRows, ...rest } = ask(A_HOUSE);
    for (const yen of [priceYen, range.low, range.high]) expect(String(yen)).toMatch(/^\d\d0+$/);
    expect(new Set(similarRows.map((row) => houses[row - flats.length]).filter(Boolean)).size).toBe(10);
    expect(rest).toEqual({
      kind: 'estimate',
      asOf: NEWEST,
      asking: null,
      saleCount: houses.length,
      districtSaleCount: houses.filter((row) => row.DistrictName === 'd').length,
    });
  });

  it('places an asking price against the range as shown, and is not swayed by it', () => {
    const { priceYen, range } = ask(A_FLAT);
    const answers = [range.low - 1, range.low, range.high, priceYen * 2].map((askingPriceYen) =>
      ask({ ...A_FLAT, askingPriceYen }),
    );
    expect(answers.map(({ asking }) => asking.position)).toEqual(['below', 'within', 'within', 'above']);
    expect(answers[3]).toMatchObject({ priceYen, range, asking: { overEstimate: 1 } });
  });

  it('does not depend on what was asked before', () => {
    ask(A_HOUSE);
    expect(askerOf([...flats, ...houses, ...plots])(A_PLOT)).toEqual(ask(A_PLOT));
  });

  it('keeps a range open when every sale is the same', () => {
    const same = Array(40).fill({ ...FLAT, DistrictName: 'd', Period: '2025年第2四半期' });
    const { priceYen, range } = askerOf(same)({ ...A_FLAT, floorAreaSqm: 55 });
    expect(priceYen).toBe(32_000_000);
    expect(range.low).toBeLessThan(priceYen);
    expect(range.high).toBeGreaterThan(priceYen);
  });

  it('is a positive price inside its range, whatever the odd rows and optional fields', () => {
    const maybe = (...values) => fc.constantFrom(null, ...values);
    const details = fc.record({
      structure: maybe(...STRUCTURES),
      floorPlan: maybe(...FLOOR_PLANS),
      zone: maybe(...ZONES),
      floorAreaRatioPct: maybe(0, 1, 200, 99999),
      roadKind: maybe(...ROAD_KINDS),
      roadWidthM: maybe(0, 4, 999),
      frontageM: maybe(0, 8, 999),
      landShape: maybe(...LAND_SHAPES),
    });
    const sound = [flats, houses, plots].flatMap((rows) => rows.slice(0, 30));
    fc.assert(
      fc.property(fc.array(anyRow, { minLength: 100, maxLength: 100 }), details, (rows, given) => {
        const asker = askerOf([...rows, ...sound]);
        for (const home of HOMES) {
          const { priceYen, range } = asker({ ...home, ...given });
          expect(0 < range.low && range.low <= priceYen && priceYen <= range.high && range.high < 1e10).toBe(
            true,
          );
        }
      }),
      { numRuns: 25 },
    );
  });
});
