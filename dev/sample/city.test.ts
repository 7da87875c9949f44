import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { pairs } from 'd3-array';
import { expect, test } from 'vitest';
import { sampleDistricts } from './city';

const outlined = sampleDistricts().filter(({ outline }) => outline);

test('districts meet without gaps: the edges that no neighbour shares make one ring', () => {
  const edges = outlined.flatMap(({ outline }) => pairs(outline.map(String)));
  const known = new Set(edges.map(String));
  const unshared = new Map(edges.filter(([from, to]) => !known.has(String([to, from]))));
  let [at] = unshared.keys();
  while (unshared.has(at)) {
    const next = unshared.get(at);
    unshared.delete(at);
    at = next;
  }
  expect([...unshared]).toEqual([]);
});

test('each district’s point lies inside its outline', () => {
  const isOutside = ({ point, outline }) =>
    !booleanPointInPolygon(point, { type: 'Polygon', coordinates: [outline] });
  expect(outlined.filter(isOutside)).toEqual([]);
});

test('a few districts have only a point, and a few no location at all', () => {
  const others = sampleDistricts().filter(({ outline }) => !outline);
  expect(others.map(({ point }) => point !== null)).toEqual([true, true, true, false, false]);
});
