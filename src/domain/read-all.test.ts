import { range } from 'd3-array';
import { expect, test, vi } from 'vitest';
import { readAll } from './read-all';
import { readNumber } from './read-field';

test('a value that municipalities share is read once, even one that reads as nothing', () => {
  const reader = vi.fn(readNumber);
  expect(readAll(['70', ''], reader)).toEqual([70, null]);
  expect(readAll(['', '85', '70'], reader)).toEqual([null, 85, 70]);
  expect(reader).toHaveBeenCalledTimes(3);
});

test('readings are forgotten once there are thousands', () => {
  const reader = vi.fn(readNumber);
  readAll(range(5000).map(String), reader);
  expect(readAll(['70'], reader)).toEqual([70]);
  expect(reader).toHaveBeenCalledTimes(5001);
});
