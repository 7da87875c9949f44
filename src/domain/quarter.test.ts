import { expect, test } from 'vitest';
import { isStillFilling, parseQuarterKey, periodsOf, quarterInJapan, quarterKey } from './quarter';

test('a quarter begins at midnight in Japan', () => {
  const at = (time) => quarterKey(quarterInJapan(Date.parse(time)));
  expect([at('2025-12-31T14:59:59Z'), at('2025-12-31T15:00:00Z')]).toEqual(['2025Q4', '2026Q1']);
});

test('the newest four quarters are still filling', () => {
  const isFilling = (key) => isStillFilling(parseQuarterKey(key), parseQuarterKey('2026Q1'));
  expect(['2025Q1', '2025Q2', '2026Q1'].map(isFilling)).toEqual([false, true, true]);
});

test('quarters gather into unbroken runs', () => {
  expect(periodsOf([1, 2, 3, 7])).toEqual([
    { from: 1, to: 3 },
    { from: 7, to: 7 },
  ]);
});
