import { describe, expect, it } from 'vitest';
import {
  A_FLAT,
  A_HOUSE,
  A_PLOT,
  askerOf,
  inventSales,
  NEWEST,
  periodText,
} from '../../../test/invented-market';

const houses = inventSales(A_HOUSE, 100);
const ask = askerOf(houses);

describe('a refusal', () => {
  it('is given with 29 sales of the type, however many of another, and not with 30', () => {
    const plots = inventSales(A_PLOT, 30);
    expect(askerOf([...houses, ...plots.slice(1)])(A_PLOT).reason).toEqual({
      cause: 'tooFewSales',
      saleCount: 29,
      neededCount: 30,
    });
    expect(askerOf(plots)(A_PLOT).kind).toBe('estimate');
  });

  it('has no rows and no middle half where nothing was sold', () => {
    expect(askerOf([])(A_FLAT)).toMatchObject({
      reason: { cause: 'tooFewSales', saleCount: 0 },
      rows: [],
      middleHalf: { priceYen: null, pricePerSqmYen: null },
    });
  });

  it.each([
    ['farmland', '農地'],
    ['forest', '林地'],
  ])('lists the sales of %s, newest first, with their middle half', (type, Type) => {
    const fields = [1, 2, 3, 4, 5].map((at) => ({
      Type,
      Area: '1000',
      TradePrice: String(at * 1_000_000),
      Period: periodText(NEWEST - 5 + at),
    }));
    expect(askerOf([...fields, ...houses])({ ...A_PLOT, type })).toEqual({
      kind: 'refusal',
      reason: { cause: 'unpricedType' },
      rows: [4, 3, 2, 1, 0],
      middleHalf: {
        priceYen: { low: 2_000_000, high: 4_000_000 },
        pricePerSqmYen: { low: 2000, high: 4000 },
      },
    });
  });

  it('names the required fields that are missing', () => {
    expect(ask({ ...A_HOUSE, landAreaSqm: 0, buildingYear: null }).reason).toEqual({
      cause: 'incomplete',
      missing: ['landAreaSqm', 'buildingYear'],
    });
  });

  it.each([
    ['landAreaSqm', 900],
    ['landAreaSqm', Infinity],
    ['floorAreaSqm', 15],
    ['buildingYear', 1950],
  ])('names a %s of %d as what is unlike any sale', (field, value) => {
    expect(ask({ ...A_HOUSE, [field]: value }).reason).toEqual({ cause: 'unlikeAnySale', oddity: field });
  });

  it('is given for a mansion on a small plot, though both have been sold', () => {
    const mansion = { ...houses[0], Area: '900', TotalFloorArea: '500' };
    expect(askerOf([...houses, mansion])({ ...A_HOUSE, floorAreaSqm: 500 }).reason.oddity).toBe(
      'proportions',
    );
  });

  it('is given for a district far from every sale', () => {
    expect(ask(A_HOUSE, { key: 'island', centre: { lat: 35.5, lng: 139.6 } }).reason.oddity).toBe('location');
  });
});
