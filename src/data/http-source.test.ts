import { describe, expect, test } from 'vitest';
import { quartersOf } from '@/domain/quarter';
import { NERIMA, period, ward } from '../../test/storage/invented-rows';
import {
  bundleFor,
  catchLongTimers,
  startScriptedProxy,
  withRows,
  withSilence,
  withStatus,
} from '../../test/storage/scripted-proxy';
import { createHttpSource } from './http-source';

const TIMEOUT_MS = 15_000;
const soon = (read) => expect.poll(read, { interval: 5, timeout: 20_000 });
const failed = (reason) => ({ status: 'failed', reason });

async function connect(...answers) {
  const { url, requests } = await startScriptedProxy(...answers);
  const source = createHttpSource(url);
  const timers = catchLongTimers();
  const waits = () => timers.filter(({ ms }) => ms !== TIMEOUT_MS);
  return {
    requests,
    timers,
    waits,
    ask: (scope = NERIMA, signal = undefined, wanted = period('2025Q1')) =>
      Promise.all(quartersOf(wanted).map((quarter) => source.getRecords({ ...scope, quarter }, signal))),
    async waitOut(...delays) {
      for (const [index, ms] of delays.entries()) {
        await soon(() => waits()[index]?.ms).toBe(ms);
        expect(requests).toHaveLength(index + 1);
        waits()[index].fire();
      }
    },
  };
}

describe('requests', () => {
  test("a municipality's quarters go in one, 20 at most, apart from those of another category", async () => {
    const { ask, requests } = await connect(withRows);
    await Promise.all([
      ask(NERIMA, undefined, period('2020Q1', '2025Q2')),
      ask({ ...NERIMA, category: '02' }),
    ]);
    const sizes = requests.map(({ url }) => url.searchParams.get('quarters').split(',').length);
    expect(sizes.sort()).toEqual([1, 2, 20]);
  });

  test('at most 4 run at once, in the order asked', async () => {
    const { ask, requests } = await connect(withSilence);
    const answers = [1, 2, 3, 4, 9, 7, 8].map((number) => ask(ward(number)));
    for (const index of answers.keys()) {
      await soon(() => requests.length).toBe(Math.min(4 + index, 7));
      withRows(requests[index].response, requests[index].url);
    }
    await Promise.all(answers);
    expect(requests.slice(4).map(({ url }) => url.pathname.slice(-5))).toEqual(['13109', '13107', '13108']);
  });
});

describe('failures', () => {
  test.each([429, 500, 503])('%i is tried again after 1 s and 4 s, and then fails', async (status) => {
    const { ask, requests, waitOut } = await connect(withStatus(status));
    const answer = ask();
    await waitOut(1000, 4000);
    expect(await answer).toEqual([failed('server')]);
    expect(requests).toHaveLength(3);
  });

  const withFailedQuarter = (response, url) => response.end(bundleFor(url, { '2025Q1': 'failed' }));

  test.each([
    ['a 502', withStatus(502)],
    ['a failed quarter', withFailedQuarter],
  ])('the retry after %s gives the rows', async (_, first) => {
    const { ask, waitOut } = await connect(first, withRows);
    const answer = ask();
    await waitOut(1000);
    expect(await answer).toMatchObject([{ status: 'rows' }]);
  });

  test('the quarters that arrived are kept when retries for the rest fail', async () => {
    const { ask, waitOut } = await connect(withFailedQuarter, withStatus(500));
    const answer = ask(NERIMA, undefined, period('2024Q4', '2025Q1'));
    await waitOut(1000, 4000);
    expect(await answer).toMatchObject([{ status: 'rows' }, failed('server')]);
  });

  test.each([
    ['401', 'unauthorised', withStatus(401)],
    ['409', 'origin-changed', withStatus(409)],
    ['404', 'server', withStatus(404)],
    ['HTML for JSON', 'bad-reply', withStatus(200)],
    ['an empty body', 'bad-reply', withStatus(200, '')],
    ['JSON of another kind', 'bad-reply', withStatus(200, '{"status":"OK","data":[]}')],
    ['cut-off JSON', 'bad-reply', (response, url) => response.end(bundleFor(url).slice(0, -9))],
    ['a body that breaks off', 'bad-reply', (response) => response.write('{"ver', () => response.destroy())],
    [
      "another ward's rows",
      'bad-reply',
      (response, url) => response.end(bundleFor(url).replace('13120', '13101')),
    ],
    [
      "another quarter's rows",
      'bad-reply',
      (response, url) => response.end(bundleFor(url).replace('Q1', 'Q2')),
    ],
    ['a lost connection', 'offline', (response) => response.destroy()],
  ])('%s fails at once as %s', async (_, reason, answer) => {
    const { ask, requests } = await connect(answer);
    expect(await ask()).toEqual([failed(reason)]);
    expect(requests).toHaveLength(1);
  });

  test('silence for 15 s is a timeout', async () => {
    const { ask, requests, timers } = await connect(withSilence);
    const answer = ask();
    await soon(() => requests).toHaveLength(1);
    expect(timers).toMatchObject([{ ms: TIMEOUT_MS }]);
    timers[0].fire();
    expect(await answer).toEqual([failed('timeout')]);
  });
});

describe('an abort', () => {
  test.each([
    ['in flight', withSilence, 0],
    ['waiting to retry', withStatus(503), 4],
  ])('frees the places of requests %s, and drops those queued', async (_, answer, waitCount) => {
    const { ask, requests, waits } = await connect(answer, answer, answer, answer, withRows);
    const controller = new AbortController();
    const older = Promise.allSettled([1, 2, 3, 4, 5].map((number) => ask(ward(number), controller.signal)));
    await soon(() => [requests.length, waits().length]).toEqual([4, waitCount]);

    controller.abort();
    expect((await older).map(({ reason }) => reason?.name)).toEqual(Array(5).fill('AbortError'));
    expect(await ask()).toMatchObject([{ status: 'rows' }]);
    expect(requests).toHaveLength(5);
    await soon(() => requests.every(({ response }) => response.closed)).toBe(true);
  });

  test("leaves another caller's request for the same rows alone", async () => {
    const { ask } = await connect(withRows);
    const controller = new AbortController();
    const [aborted, other] = [ask(NERIMA, controller.signal), ask(NERIMA, new AbortController().signal)];
    controller.abort();
    await expect(aborted).rejects.toThrow();
    expect(await other).toMatchObject([{ status: 'rows' }]);
  });
});
