import { max, rollup } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Shortlist } from './shortlist';

test('a shortlist holds what sorting every place by its best score would give', () => {
  const offer = fc.tuple(fc.nat(4), fc.option(fc.nat(3)), fc.nat(100));
  fc.assert(
    fc.property(fc.array(offer, { size: 'medium' }), (offers) => {
      const shortlist = new Shortlist(5);
      for (const each of offers) shortlist.offer(...each);
      const scores = rollup(
        offers,
        (own) => max(own, (each) => each[2]),
        ([region, position]) => `${region}/${position}`,
      );
      expect(shortlist.best.map(({ score }) => score)).toEqual(
        [...scores.values()].sort((a, b) => b - a).slice(0, 5),
      );
    }),
  );
});
