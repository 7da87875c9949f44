import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRow, FLAT, HOUSE, salesOf, SCOPE } from '../../test/invented-rows';
import { normaliseRow } from './normalise';
import { quarterOf } from './quarter';
import { columnOf, includesUnitPriceAtMost } from './sales-columns';
import { addressOfId } from './transaction-id';

const readableRows = fc.array(anyRow.filter((row) => normaliseRow(row, SCOPE) !== null));

function idsOf(rows) {
  const sales = salesOf(rows);
  return rows.map((_, row) => sales.transactionAt(row).id);
}

test('columns and lazy rows agree with normalising each row by itself', () => {
  const columns = [
    'priceYen',
    'pricePerSqmYen',
    'pricePerTsuboYen',
    'landAreaSqm',
    'totalFloorAreaSqm',
    'buildingYear',
  ];
  fc.assert(
    fc.property(readableRows, (rows) => {
      const [sales, expected] = [salesOf(rows), rows.map((row) => normaliseRow(row, SCOPE))];
      expect(rows.map((_, row) => sales.factsAt(row))).toEqual(expected);
      for (const name of columns)
        expect(Array.from(columnOf(sales, name))).toEqual(expected.map((facts) => facts[name] ?? NaN));
    }),
  );
});

test('identical rows are separate sales, and ids survive a refetch in any order with new district codes', () => {
  const refetched = readableRows.chain((distinct) => {
    const rows = [...distinct, ...distinct, ...distinct.slice(0, 1)];
    return fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length }));
  });
  fc.assert(
    fc.property(refetched, ([rows, shuffled]) => {
      expect(new Set(idsOf(rows)).size).toBe(rows.length);
      const recoded = shuffled.map((row, index) => ({ ...row, DistrictCode: String(index) }));
      expect(idsOf(recoded).sort()).toEqual(idsOf(rows).sort());
    }),
  );
});

// Saved transactions and shared links hold ids, so this one may never change.
test('an id has a fixed form that says where to fetch its sale', () => {
  const [, , id] = idsOf([FLAT, HOUSE, FLAT]);
  expect(id).toMatchInlineSnapshot(`"13120-2023Q3-01-c7e249e7adcc9ed8-1"`);
  expect(addressOfId(id)).toEqual({ municipalityCode: '13120', quarter: quarterOf(2023, 3), category: '01' });
  expect(addressOfId(id.slice(1))).toBeNull();
});

test('building age counts from the year of sale, is never below zero, and takes pre-war as 1945', () => {
  const sales = salesOf(['2005年', '2025年', '戦前', ''].map((BuildingYear) => ({ ...FLAT, BuildingYear })));
  expect(Array.from(columnOf(sales, 'ageYears'))).toEqual([18, 0, 78, NaN]);
});

test('a statistic is "at most" only if it includes a capped row without true unit prices', () => {
  const capped = { ...HOUSE, Area: '9999' };
  const sales = salesOf([HOUSE, { ...capped, UnitPrice: '95', PricePerUnit: '310' }, capped]);
  expect(includesUnitPriceAtMost(sales, [0, 1])).toBe(false);
  expect(includesUnitPriceAtMost(sales, [0, 2])).toBe(true);
});
