import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CLASSES, MIN_CLASSES } from '../colouring';
import { changeColours, classifyChanges } from './change-classes';

test('classes are centred on zero with whole edges and a colour each, whatever the changes', () => {
  const percents = fc.array(fc.double({ min: -99, max: 900, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(percents, fc.integer({ min: MIN_CLASSES, max: MAX_CLASSES }), (values, count) => {
      const { edges } = classifyChanges(values, count);
      expect(edges).toHaveLength(count + 1);
      edges.forEach((edge, index) => expect(edge).toBeCloseTo(-Math.round(edges[count - index])));
      expect(new Set(changeColours(count)).size).toBe(count);
    }),
  );
});

test('one wild district does not wash out the others', () => {
  const { edges, classOf } = classifyChanges([-8, -3, 0, 0, 1, 3, 4, 5, 7, 9, 400], 5);
  expect(edges).toEqual([-10, -6, -2, 2, 6, 10]);
  expect([-50, 0, 400].map(classOf)).toEqual([0, 2, 4]);
});
