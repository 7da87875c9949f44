import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRow, FLAT, HOUSE, SCOPE } from '../../test/invented-rows';
import { quarterOf } from './quarter';
import { packBundle, unpackBundle } from './row-bundle';
import { decodeRows, encodeRows, joinRanges, wholeTable } from './row-table';

const FIRST = quarterOf(2024, 1);

function overTheWire(rowsByQuarter) {
  const quarters = rowsByQuarter.map((rows, index) => [
    FIRST + index,
    { status: 'rows', rows: wholeTable(encodeRows(rows)) },
  ]);
  return JSON.parse(Buffer.from(JSON.stringify(packBundle(SCOPE, new Map(quarters)))).toString());
}

const rowsIn = (json) => Array.from(unpackBundle(json, SCOPE).values(), ({ rows }) => decodeRows(rows));

test('every row comes back from the wire as it went, in its quarter', () => {
  const row = fc
    .tuple(anyRow, fc.string({ unit: 'binary' }))
    .map(([fields, Remarks]) => ({ ...fields, Remarks }));
  fc.assert(
    fc.property(fc.array(fc.array(row), { maxLength: 4 }), (rowsByQuarter) => {
      expect(rowsIn(overTheWire(rowsByQuarter))).toMatchObject(rowsByQuarter);
    }),
  );
});

test('a column of 20,000 distinct values survives too', () => {
  const prices = Array.from({ length: 20_000 }, (_, index) => String(index));
  const [rows] = rowsIn(overTheWire([prices.map((TradePrice) => ({ TradePrice }))]));
  expect(rows.map(({ TradePrice }) => TradePrice)).toEqual(prices);
});

test('joining any ranges of a table gives their rows in order', () => {
  fc.assert(
    fc.property(
      fc.array(anyRow, { minLength: 4, maxLength: 4 }),
      fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { maxLength: 3 }),
      (rows, ends) => {
        const table = encodeRows(rows);
        const ranges = ends.map((pair) => ({ table, start: Math.min(...pair), end: Math.max(...pair) }));
        expect(decodeRows(wholeTable(joinRanges(ranges)))).toEqual(ranges.flatMap(decodeRows));
      },
    ),
  );
});

test.each([
  ['not a bundle', (bundle) => delete bundle.version],
  ['version 2', (bundle) => (bundle.version = 2)],
  ['another origin', (bundle) => (bundle.origin = 'mlit')],
  ['is missing', (bundle) => delete bundle.table],
  ['column Type', (bundle) => (bundle.table.columns.Type.codes = '#')],
  ['column Area', (bundle) => (bundle.table.columns.Area.codes = '#z')],
  ['column Use', (bundle) => delete bundle.table.columns.Use],
  ['unreadable or repeated', (bundle) => (bundle.quarters[1].quarter = '2024Q1')],
  ['entry for 2024Q2', (bundle) => (bundle.quarters[1].rowCount = -1)],
  ['do not add up', (bundle) => bundle.quarters.pop()],
])('a damaged bundle is refused with "%s"', (message, damage) => {
  const bundle = overTheWire([[FLAT], [HOUSE]]);
  damage(bundle);
  expect(() => unpackBundle(bundle, SCOPE)).toThrow(message);
});
