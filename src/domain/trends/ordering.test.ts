import { expect, test } from 'vitest';
import { rank, sortedBy } from './ordering';

const VALUES = { a: 2, b: null, c: 1, d: 2, e: NaN, f: 3 };
const valueOf = (name) => VALUES[name];

test('items with no value come last either way, and ties keep their order', () => {
  expect(sortedBy([...'abcdef'], valueOf, 'ascending').join('')).toBe('cadfbe');
  expect(sortedBy([...'abcdef'], valueOf, 'descending').join('')).toBe('fadcbe');
});

test('equal values share a place, and untrusted or blank ones take none', () => {
  const { ranked, setApart } = rank([...'abcdf'], valueOf, (name) => name !== 'f', 'descending');
  expect(ranked.map(({ item, place }) => item + place)).toEqual(['a1', 'd1', 'c3']);
  expect(setApart).toEqual([...'fb'].map((item) => ({ item, place: null })));
});
