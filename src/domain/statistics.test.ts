import fc from 'fast-check';
import { expect, test } from 'vitest';
import { statisticOf, STATISTICS } from './statistics';

const summary = (values, rows) =>
  STATISTICS.map((statistic) => statisticOf(Float64Array.from(values), rows, statistic));

test('the median of an even count is the lower middle value', () => {
  expect(summary([40, 10, 30, 21], [0, 1, 2, 3])).toEqual([25, 21, 10, 40]);
});

test('statistics cover only the given rows that record a value', () => {
  const cell = fc.record({
    value: fc.option(fc.integer({ min: 0, max: 170e9 }), { nil: NaN }),
    isGiven: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(cell), (cells) => {
      const rows = cells.flatMap(({ isGiven }, row) => (isGiven ? [row] : []));
      const known = rows
        .map((row) => cells[row].value)
        .filter((value) => !Number.isNaN(value))
        .sort((a, b) => a - b);
      const average = Math.round(known.reduce((a, b) => a + b, 0) / known.length);
      const expected = [average, known[Math.ceil(known.length / 2) - 1], known[0], known.at(-1)];
      expect(
        summary(
          cells.map(({ value }) => value),
          rows,
        ),
      ).toEqual(known.length > 0 ? expected : [null, null, null, null]);
    }),
  );
});
