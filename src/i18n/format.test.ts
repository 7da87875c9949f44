import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classify } from '@/domain/classes';
import { BUILT_IN_COLOURING, SCALE_TYPES } from '@/domain/colouring';
import { formats } from './format';

const { en, ja } = formats;

test.each([
  [32_000_000, '3,200万円', '3,200万円', '¥32,000,000', '¥32M'],
  [120_000_000, '1億2,000万円', '1.2億円', '¥120,000,000', '¥120M'],
  [170_000_000_000, '1,700億円', '1,700億円', '¥170,000,000,000', '¥170B'],
  [991_046, '99万1,046円', '99.1万円', '¥991,046', '¥991k'],
  [999_999, '99万9,999円', '100万円', '¥999,999', '¥1M'],
  [95, '95円', '95円', '¥95', '¥95'],
  [0, '0円', '0円', '¥0', '¥0'],
])('%d yen reads %s or %s, and %s or %s', (yen, ...expected) => {
  expect([ja.yen(yen), ja.yenShort(yen), en.yen(yen), en.yenShort(yen)]).toEqual(expected);
});

test('areas follow the chosen unit', () => {
  expect([en.area(2000, 'sqm'), en.area(55, 'tsubo'), ja.area(55, 'tsubo')]).toEqual([
    '2,000 m²',
    '16.6 tsubo',
    '16.6坪',
  ]);
});

test('no two labels of a legend read the same', () => {
  const settings = fc.record({
    classes: fc.integer({ min: 3, max: 9 }),
    scaleType: fc.constantFrom(...SCALE_TYPES),
  });
  fc.assert(
    fc.property(
      fc.nat(2e9),
      fc.uniqueArray(fc.nat(5000), { minLength: 2 }),
      settings,
      (base, offsets, chosen) => {
        const { edges } = classify(
          offsets.map((offset) => base + offset),
          { ...BUILT_IN_COLOURING, ...chosen },
        );
        for (const format of [en, ja]) expect(new Set(format.yenTicks(edges)).size).toBe(edges.length);
      },
    ),
  );
});
