import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRow, FLAT, HOUSE, salesOf, SCOPE } from '../../test/invented-rows';
import { plainlyMatches } from '../../test/plain-filter';
import { applyFilter } from './apply-filter';
import { conditionCount, NO_FILTER, periodOf } from './filter';
import { normaliseRow } from './normalise';
import { quarterOf } from './quarter';
import { PROPERTY_TYPES } from './transaction';
import { FLOOR_PLANS, STRUCTURES, USES } from './vocabulary';

const select = (rows, filter) => applyFilter(salesOf(rows), { ...NO_FILTER, ...filter });

test.each([
  ['FloorPlan', { floorPlans: ['2LDK'] }, ['２ＬＤＫ', '２ＬＤＫ＋Ｓ'], ['２ＤＫ', '３ＬＤＫ', '']],
  [
    'FloorPlan',
    { floorPlans: ['4LDK+'] },
    ['４ＬＤＫ', '４ＬＤＫ＋Ｓ', '５ＤＫ', '８ＬＤＫ'],
    ['４ＤＫ', '３ＬＤＫ＋Ｓ'],
  ],
  ['FloorPlan', { floorPlans: ['other'] }, ['オープンフロア', 'スタジオ', '１ＬＫ'], ['１Ｋ', '']],
  ['Structure', { structures: ['rc'] }, ['ＲＣ', 'ＲＣ、木造', 'ＳＲＣ、ＲＣ'], ['ＳＲＣ', '']],
  ['Structure', { structures: ['steel'] }, ['鉄骨造', '木造、鉄骨造'], ['軽量鉄骨造']],
  ['Use', { uses: ['home'] }, ['住宅', '住宅、店舗'], ['共同住宅', '事務所']],
  ['CityPlanning', { zones: ['residential1'] }, ['第１種住居地域', '第一種住居地域'], ['第２種住居地域']],
  ['Remarks', { marketOnly: true }, ['', '私道を含む取引'], ['調停・競売等', '隣地の購入、関係者間取引']],
  ['Breadth', { roadWidthMin: 6 }, ['6', '6.0', '22'], ['5.9', '']],
  ['BuildingYear', { ageMin: 0, ageMax: 18 }, ['2005年', '2025年'], ['2004年', '戦前', '']],
  ['Area', { landAreaMin: 100, landAreaMax: 2000 }, ['100', '9999'], ['95', '8888', '']],
  ['TradePrice', { priceMin: 3e7, priceMax: 5e7 }, ['30000000', '50000000'], ['29000000', '170000000000']],
])('by %s, %j keeps %j and not %j', (field, filter, kept, removed) => {
  const rows = [...kept, ...removed].map((value) => ({ ...HOUSE, [field]: value }));
  expect(select(rows, filter).rows).toEqual(kept.map((_, index) => index));
});

test('a condominium has a floor area to filter by, and no land area', () => {
  expect(select([FLAT, HOUSE], { floorAreaMax: 60 }).rows).toEqual([0]);
  expect(select([FLAT, HOUSE], { landAreaMin: 0 })).toMatchObject({ rows: [1], unrecordedCount: 1 });
});

test('a row counts as unrecorded only if nothing else would have removed it', () => {
  const rows = [FLAT, HOUSE, { ...HOUSE, BuildingYear: '1970年' }];
  expect(select(rows, { floorPlans: ['2LDK'], ageMax: 30 })).toMatchObject({ rows: [0], unrecordedCount: 1 });
});

test('rows with no readable price or period are counted, and spare their neighbours', () => {
  const rows = [{ ...FLAT, TradePrice: '非公開' }, FLAT, { ...FLAT, Period: '' }];
  expect(select(rows, {})).toEqual({ rows: [1], unreadableCount: 2, unrecordedCount: 0 });
});

test('any filter keeps the same rows as testing each transaction by itself', () => {
  const someOf = (options) => fc.subarray([...options]);
  const conditions = {
    period: fc.constant({ from: quarterOf(2023, 4), to: quarterOf(2024, 1) }),
    types: someOf(PROPERTY_TYPES),
    floorPlans: someOf(FLOOR_PLANS),
    structures: someOf(STRUCTURES),
    uses: someOf(USES),
    zones: someOf(['residential1', 'commercial']),
    ...{ priceMin: fc.nat(1e8), priceMax: fc.nat(1e8), ageMin: fc.nat(80), ageMax: fc.nat(80) },
    ...{
      landAreaMin: fc.nat(300),
      landAreaMax: fc.nat(3000),
      floorAreaMin: fc.nat(300),
      floorAreaMax: fc.nat(300),
    },
    roadWidthMin: fc.nat(12),
    marketOnly: fc.boolean(),
  };
  const anyFilter = fc
    .subarray(Object.entries(conditions), { maxLength: 4 })
    .chain((some) => fc.record(Object.fromEntries(some)));
  fc.assert(
    fc.property(fc.array(anyRow, { minLength: 20, maxLength: 20 }), anyFilter, (filterRows, filter) => {
      const expected = filterRows.flatMap((row, index) => {
        const sale = normaliseRow(row, SCOPE);
        return sale && plainlyMatches(sale, { ...NO_FILTER, ...filter }) ? [index] : [];
      });
      expect(select(filterRows, filter).rows).toEqual(expected);
    }),
    { numRuns: 400 },
  );
});

test('the period starts as the last eight published quarters', () => {
  expect(periodOf(NO_FILTER, quarterOf(2026, 1))).toEqual({
    from: quarterOf(2024, 2),
    to: quarterOf(2026, 1),
  });
});

test('a minimum and its maximum count as one condition', () => {
  expect(conditionCount(NO_FILTER)).toBe(0);
  expect(conditionCount({ ...NO_FILTER, ageMin: 0, ageMax: 9, types: ['land', 'forest'] })).toBe(2);
});
