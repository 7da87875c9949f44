import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classify, isCrowded } from './classes';
import { BUILT_IN_COLOURING, MAX_CLASSES, RAMPS } from './colouring';
import { rampColours } from './ramps';

const linear = (values, settings = {}) => classify(values, { ...BUILT_IN_COLOURING, ...settings });
const quantile = (values, settings = {}) => linear(values, { scaleType: 'quantile', ...settings });

test('linear classes break evenly from the minimum to the maximum', () => {
  const { edges, classOf } = linear([100, 130, 600]);
  expect(edges).toEqual([100, 200, 300, 400, 500, 600]);
  expect([100, 199, 200, 600].map((value) => classOf(value))).toEqual([0, 0, 1, 4]);
});

test('a manual range sets the breaks, and values outside it take the end colours', () => {
  const settings = { classes: 3, manualMin: 30, manualMax: 60 };
  expect(linear([1, 45, 1000], settings)).toMatchObject({ edges: [30, 40, 50, 60], counts: [1, 1, 1] });
  expect(quantile([1, 2, 40, 45, 900, 1000], settings).counts).toEqual([2, 2, 2]);
});

test('equal values make one class, and none make no classes', () => {
  expect([linear([7, 7, 7]).counts, quantile([7, 7, 7]).counts]).toEqual([[3], [3]]);
  expect(linear([])).toBeNull();
});

/** Tries every way to cut runs of equal values into classes. */
function leastUnevenness(runs, classes) {
  const squaredSize = (some) => some.reduce((a, b) => a + b) ** 2;
  if (classes === 1) return squaredSize(runs);
  const cuts = Array.from({ length: runs.length - classes + 1 }, (_, index) => index + 1);
  return Math.min(
    ...cuts.map((cut) => squaredSize(runs.slice(0, cut)) + leastUnevenness(runs.slice(cut), classes - 1)),
  );
}

test('quantile classes are as equal as ties allow, and none is empty or repeated', () => {
  const values = fc.array(fc.nat(10), { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(values, fc.integer({ min: 3, max: 9 }), (districts, classes) => {
      const distinct = [...new Set(districts)].sort((a, b) => a - b);
      const runs = distinct.map((value) => districts.filter((other) => other === value).length);
      const { counts, edges } = quantile(districts, { classes });
      expect(counts).toHaveLength(Math.min(classes, distinct.length));
      expect(counts).not.toContain(0);
      expect(counts.reduce((sum, count) => sum + count ** 2, 0)).toBe(leastUnevenness(runs, counts.length));
      if (counts.length > 1) expect(new Set(edges).size).toBe(edges.length);
    }),
    { numRuns: 300 },
  );
});

test('one dear district crowds the rest into one linear class, and quantiles spread them', () => {
  const values = [...Array.from({ length: 19 }, (_, index) => 100 + index), 9000];
  expect([isCrowded(linear(values)), isCrowded(quantile(values))]).toEqual([true, false]);
});

test.each(RAMPS)('%s gets darker with every class, so it needs no colour vision', (ramp) => {
  const lightness = rampColours(ramp, MAX_CLASSES).map((colour) => {
    const [r, g, b] = colour.startsWith('#') ? Buffer.from(colour.slice(1), 'hex') : colour.match(/\d+/g);
    return 0.2126 * r ** 2.2 + 0.7152 * g ** 2.2 + 0.0722 * b ** 2.2;
  });
  expect(lightness).toEqual([...new Set(lightness)].sort((a, b) => b - a));
});
