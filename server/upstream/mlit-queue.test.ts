import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { replyWith } from '../../dev/mlit-stand-in-faults';
import { refusalOf } from '../../test/proxy/client';
import { between, rowsFor } from '../../test/proxy/country';
import { startProxy, travelTo } from '../../test/proxy/start-proxy';
import { ProxyError } from '../proxy-error';
import { DEFAULT_TIMINGS } from '../timings';
import { createMlitQueue, MAX_WAITING } from './mlit-queue';

describe('with the timings that ship', () => {
  beforeEach(() => void vi.useFakeTimers({ now: 0 }));
  afterEach(() => void vi.useRealTimers());

  function setUp() {
    const queue = createMlitQueue({ timings: DEFAULT_TIMINGS });
    const starts = [];
    const call = (name, { takesMs = 10, urgency = 'awaited', errors = [] } = {}) =>
      queue
        .run(async () => {
          starts.push(`${name} at ${Math.round(Date.now() / 100) / 10}`);
          await new Promise((resolve) => setTimeout(resolve, takesMs));
          if (errors.length > 0) throw errors.shift();
          return 'done';
        }, urgency)
        .catch((error) => error.code);
    return { queue, starts, call };
  }

  test('calls start a second apart, and overlap up to four', async () => {
    const { starts, call } = setUp();
    for (const name of 'abcdef') call(name, { takesMs: 6000 });
    await vi.runAllTimersAsync();
    expect(starts).toEqual(['a at 0', 'b at 1', 'c at 2', 'd at 3', 'e at 6', 'f at 7']);
  });

  test('a call that someone waits for goes before refreshes', async () => {
    const { starts, call } = setUp();
    for (const name of 'ab') call(name, { urgency: 'refresh' });
    call('c');
    await vi.runAllTimersAsync();
    expect(starts).toEqual(['a at 0', 'c at 1', 'b at 2']);
  });

  test('the queue is bounded, and refreshes fill only half of it', async () => {
    const { call } = setUp();
    const many = (urgency) => Promise.all(Array.from({ length: 200 }, () => call('', { urgency })));
    const [refreshes, awaited] = [many('refresh'), many('awaited')];
    await vi.runAllTimersAsync();
    expect((await refreshes).indexOf('upstream-busy')).toBe(1 + MAX_WAITING / 2);
    expect((await awaited).indexOf('upstream-busy')).toBe(MAX_WAITING / 2);
  });

  test('a short pause holds every call back, and the one put off is made again', async () => {
    const { starts, call } = setUp();
    const results = [call('a', { errors: [new ProxyError('upstream-busy', '', 5000)] }), call('b')];
    await vi.runAllTimersAsync();
    expect(starts).toEqual(['a at 0', 'b at 5', 'a at 6']);
    expect(await Promise.all(results)).toEqual(['done', 'done']);
  });

  test.each(['upstream-busy', 'key-rejected'])(
    'a minute of %s turns calls away until it ends',
    async (code) => {
      const { starts, call } = setUp();
      const results = [call('a', { errors: [new ProxyError(code, '', 60_000)] }), call('b')];
      await vi.advanceTimersByTimeAsync(100);
      expect(await Promise.all([...results, call('c')])).toEqual([code, code, code]);

      await vi.advanceTimersByTimeAsync(59_900);
      call('d');
      await vi.runAllTimersAsync();
      expect(starts).toEqual(['a at 0', 'd at 60']);
    },
  );

  test('closing ends the calls that run and those that wait', async () => {
    const { queue, starts, call } = setUp();
    const results = [call('a'), call('b')];
    queue.close();
    expect(await Promise.all([...results, call('c')])).toEqual(Array(3).fill('upstream-busy'));
    expect(starts).toEqual(['a at 0']);
  });
});

const QUARTER = between('2024Q1');

test.each([
  [429, '600'],
  [503, 'Fri, 01 Aug 2025 00:10:00 GMT'],
])('a %i with Retry-After: %s is honoured and passed on', async (status, retryAfter) => {
  const { ask, standIn } = await startProxy();
  travelTo('2025-08-01');
  standIn.fault = () => replyWith(status, {}, { 'retry-after': retryAfter });

  expect(await refusalOf(ask('13101', QUARTER))).toBe('503 upstream-busy');
  expect(Number((await ask('27101', QUARTER)).headers.get('retry-after'))).toBeCloseTo(600, -2);
  expect(standIn.calls).toHaveLength(1);
});

test('a client does not notice a Retry-After of a second', async () => {
  const { search, standIn } = await startProxy();
  standIn.fault = () => (standIn.calls.length === 1 ? replyWith(429, {}, { 'retry-after': '1' }) : null);

  expect(await search('13101', QUARTER)).toEqual(rowsFor('13101', QUARTER));
  expect(standIn.calls[1].at - standIn.calls[0].at).toBeGreaterThan(990);
});
