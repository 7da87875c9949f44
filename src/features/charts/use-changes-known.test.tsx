import { renderHook, waitFor } from '@testing-library/react-native';
import { quarterOf } from '@/domain/quarter';
import { FLAT, salesOf } from '../../../test/invented-rows';
import { districtChange, knownChange } from './change';
import { useChangesKnown } from './use-changes-known';

const period = { from: quarterOf(2023, 1), to: quarterOf(2024, 4) };
const sales = salesOf(Array(1000).fill(FLAT));
const districtsOf = (length) => Array.from({ length }, () => ({ sales, rows: sales.allRows() }));

test('a few districts are all there at once', async () => {
  const [districts, seen] = [districtsOf(3), []];
  await renderHook(() => seen.push(useChangesKnown(districts, period).length));
  expect(seen).toEqual([3]);
});

test('of many, those already known come first, and the others once they are worked out', async () => {
  const [districts, seen] = [districtsOf(30), []];
  districtChange(districts[0], period);
  await renderHook(() => seen.push(useChangesKnown(districts, period).length));
  await waitFor(() => expect(seen).toEqual([1, 30]));
  expect(districts.every((result) => knownChange(result, period))).toBe(true);
});
