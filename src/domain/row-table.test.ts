import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeRows, encodeRows, joinRanges, wholeTable } from './row-table';

test('any ranges of any tables give their rows in order, with each value listed once', () => {
  const row = fc.record({ Type: fc.constantFrom('農地', '林地'), Area: fc.nat(200).map(String) });
  const tables = fc.array(fc.array(row, { maxLength: 12 }).map(encodeRows), { minLength: 1, maxLength: 3 });
  const cuts = fc.array(fc.tuple(fc.nat(), fc.nat(4), fc.nat(12)));
  fc.assert(
    fc.property(tables, cuts, (tables, cuts) => {
      const ranges = cuts.map(([index, start, length]) => {
        const table = tables[index % tables.length];
        return {
          table,
          start: Math.min(start, table.rowCount),
          end: Math.min(start + length, table.rowCount),
        };
      });
      const joined = joinRanges(ranges);
      expect(decodeRows(wholeTable(joined))).toEqual(ranges.flatMap(decodeRows));
      for (const { values } of Object.values(joined.columns))
        expect(new Set(values).size).toBe(values.length);
    }),
  );
});

test('the table with most of the rows keeps its codes', () => {
  const tableOf = (...areas) => encodeRows(areas.map((Area) => ({ Area })));
  const [small, large] = [tableOf('90', '90'), tableOf('50', '60', '70')];
  const { codes } = joinRanges([small, large].map(wholeTable)).columns.Area;
  expect(codes.slice(2)).toBe(large.columns.Area.codes);
});
