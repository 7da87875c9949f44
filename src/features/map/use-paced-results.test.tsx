import { act, renderHook } from '@testing-library/react-native';
import { usePacedResults } from './use-paced-results';

const [A, B, C, D] = [{}, {}, {}, {}];
const resultsOf = (pendingCount, ...municipalities) => ({
  load: { pendingCount },
  municipalities,
  count: municipalities.length,
});

async function afterFirstArrival() {
  jest.useFakeTimers();
  const hook = await renderHook(usePacedResults, { initialProps: resultsOf(4) });
  await hook.rerender(resultsOf(3, A));
  expect(hook.result.current.count).toBe(1);
  return hook;
}

test('the first and the last arrival show at once, and those between them within a second', async () => {
  const { result, rerender } = await afterFirstArrival();
  await rerender(resultsOf(2, A, B));
  await rerender(resultsOf(1, A, B, C));
  expect(result.current.count).toBe(1);
  await act(() => jest.advanceTimersByTime(1000));
  expect(result.current.count).toBe(3);
  await rerender(resultsOf(0, A, B, C, D));
  expect(result.current.count).toBe(4);
});

test('a new filter or search shows at once, even while municipalities are arriving', async () => {
  const { result, rerender } = await afterFirstArrival();
  const other = resultsOf(3, B, C);
  await rerender(other);
  expect(result.current).toBe(other);
});
