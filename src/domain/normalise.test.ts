import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRow, FLAT, HOUSE, SCOPE } from '../../test/invented-rows';
import { MLIT_FIELDS } from './mlit-row';
import { normaliseRow } from './normalise';
import { readMunicipalityCode } from './read-field';

const flat = (change = {}) => normaliseRow({ ...FLAT, ...change }, SCOPE);
const house = (change = {}) => normaliseRow({ ...HOUSE, ...change }, SCOPE);

test("a condominium's area is its floor area, and its unit prices divide by that", () => {
  expect(flat()).toMatchObject({
    type: 'condominium',
    landAreaSqm: null,
    totalFloorAreaSqm: 55,
    pricePerSqmYen: 581_818,
    pricePerTsuboYen: 1_923_369,
    floorPlan: '２ＬＤＫ',
    coverageRatioPct: 60,
    renovated: 'no',
    circumstances: null,
    periodYear: 2023,
    periodQuarter: 3,
    marks: [],
  });
});

test("a house's unit prices divide by its land", () => {
  expect(house()).toMatchObject({ landAreaSqm: 100, totalFloorAreaSqm: 90, pricePerTsuboYen: 1_983_474 });
});

test('with no area there is no unit price', () => {
  expect(house({ Area: '' })).toMatchObject({ pricePerSqmYen: null, pricePerTsuboYen: null });
});

test.each([
  [
    { Area: '9999' },
    { landAreaSqm: 2000, pricePerSqmYen: 30_000, marks: ['landAreaCapped', 'unitPriceAtMost'] },
  ],
  [{ Area: '2,000㎡以上' }, { landAreaSqm: 2000, marks: ['landAreaCapped', 'unitPriceAtMost'] }],
  [{ Area: '8888' }, { landAreaSqm: 5000, marks: ['landAreaCapped', 'unitPriceAtMost'] }],
  [{ Area: '5000㎡以上' }, { landAreaSqm: 5000, marks: ['landAreaCapped', 'unitPriceAtMost'] }],
  [{ TotalFloorArea: '9999' }, { totalFloorAreaSqm: 2000, marks: ['floorAreaCapped'] }],
  [{ TotalFloorArea: '5' }, { totalFloorAreaSqm: 0, marks: ['floorAreaUnder10'] }],
  [{ TotalFloorArea: '10㎡未満' }, { totalFloorAreaSqm: 0, marks: ['floorAreaUnder10'] }],
  [{ Frontage: '9999.9' }, { frontageM: 50, marks: ['frontageCapped'] }],
  [{ Frontage: '50.0m以上' }, { frontageM: 50, marks: ['frontageCapped'] }],
  [{ BuildingYear: '戦前' }, { buildingYear: 1945, marks: ['preWar'] }],
  [{ BuildingYear: '昭和58年' }, { buildingYear: 1983 }],
  [{ BuildingYear: '平成元年' }, { buildingYear: 1989 }],
  [{ BuildingYear: '令和２年' }, { buildingYear: 2020 }],
  [{ BuildingYear: ' ' }, { buildingYear: null }],
  [{ Period: '2020年第４四半期' }, { periodYear: 2020, periodQuarter: 4 }],
  [{ Renovation: '改装済' }, { renovated: 'yes' }],
  [{ Renovation: '改装済み' }, { renovated: 'yes' }],
  [{ Renovation: '' }, { renovated: 'unknown' }],
  [{ TradePrice: '170000000000' }, { priceYen: 170_000_000_000 }],
])('%o is read as %o', (published, expected) => {
  expect(house(published)).toMatchObject(expected);
  expect(house(published).unread).toEqual({});
});

test("only a capped row takes MLIT's own unit prices", () => {
  const published = { Type: '宅地(土地)', UnitPrice: '9500', PricePerUnit: '31000' };
  expect(house({ ...published, Area: '9999' })).toMatchObject({
    pricePerSqmYen: 9500,
    pricePerTsuboYen: 31_000,
    marks: ['landAreaCapped'],
  });
  expect(house(published).pricePerSqmYen).toBe(600_000);
});

test('a value never seen before is kept as published', () => {
  const unseen = { Type: '借地権', Area: '約100', BuildingYear: '不詳', Renovation: '一部改装' };
  expect(house(unseen)).toMatchObject({
    type: 'other',
    landAreaSqm: null,
    buildingYear: null,
    unread: unseen,
  });
});

test.each([{ TradePrice: '' }, { TradePrice: '0' }, { TradePrice: '1e9' }, { Period: '2023年第5四半期' }])(
  'a row with %o is no transaction',
  (change) => expect(flat(change)).toBeNull(),
);

test('a municipality code gets its leading zero back', () => {
  expect(['1101', '13120', '131', ''].map(readMunicipalityCode)).toEqual(['01101', '13120', null, null]);
});

test('any text in any field gives finite figures of zero or more, or none', () => {
  fc.assert(
    fc.property(
      anyRow,
      fc.constantFrom(...MLIT_FIELDS),
      fc.string({ unit: 'grapheme' }),
      (row, field, text) => {
        const figures = Object.values(normaliseRow({ ...row, [field]: text }, SCOPE) ?? {});
        return figures.every((value) => typeof value !== 'number' || (Number.isFinite(value) && value >= 0));
      },
    ),
    { numRuns: 500 },
  );
});
