import { describe, expect, test } from 'vitest';
import { FAULTS, replyWith } from '../../dev/mlit-stand-in-faults';
import { eventually, refusalOf } from '../../test/proxy/client';
import { between, rowsFor } from '../../test/proxy/country';
import { startProxy, startStandIn, travelTo } from '../../test/proxy/start-proxy';

const YEAR = between('2024Q1', '2024Q4');

describe.each([
  ['429', FAULTS['rate-limited'], '503 upstream-busy'],
  ['500', FAULTS['server-error'], '502 upstream-failed'],
  ['400', FAULTS['bad-request'], '502 upstream-failed'],
  ['401', FAULTS['key-rejected'], '401 key-rejected'],
  ['a 404 that does not mean "no data"', FAULTS['wrong-path'], '502 upstream-failed'],
  ['HTML with status 200', FAULTS.maintenance, '502 upstream-failed'],
  ['JSON that is not OK', replyWith(200, { status: 'ERROR', data: [] }), '502 upstream-failed'],
  [
    'a list of things that are not rows',
    replyWith(200, { status: 'OK', data: [1, null, 'a'] }),
    '502 upstream-failed',
  ],
  ['an empty body', (response) => response.end(), '502 upstream-failed'],
  ['half a body', (response, body) => response.end(body.slice(0, 500)), '502 upstream-failed'],
  ['a connection that breaks in the body', FAULTS['cut-off'], '502 upstream-failed'],
  ['a closed connection', FAULTS['hang-up'], '502 upstream-failed'],
  ['nothing', FAULTS.silence, '504 upstream-timeout'],
])('when MLIT answers with %s', (_name, fault, refusal) => {
  test('cached areas still answer, others fail clearly, and the failure is not cached', async () => {
    travelTo('2025-08-01');
    const timings = fault === FAULTS.silence ? { callTimeoutMs: 2000 } : {};
    const { search, ask, stats, standIn } = await startProxy({ timings });
    await search('13101', YEAR);

    travelTo('2025-12-01');
    standIn.fault = () => fault;
    expect(await search('13101', YEAR)).toEqual(rowsFor('13101', YEAR));
    expect(await refusalOf(ask('27101', YEAR))).toBe(refusal);
    await eventually(async () => (await stats()).upstream.failures).toBeGreaterThanOrEqual(2);
    expect(await search('13102', YEAR)).toEqual(rowsFor('13102', YEAR));

    standIn.fault = null;
    expect(await search('27101', YEAR)).toEqual(rowsFor('27101', YEAR));
  });
});

test('a reply that stalls in its body times out', async () => {
  const { ask, standIn } = await startProxy({ timings: { callTimeoutMs: 200 } });
  standIn.fault = () => (response) => response.write('{"status":"OK",');
  expect(await refusalOf(ask('13101', YEAR))).toBe('504 upstream-timeout');
});

test('the key follows no redirect', async () => {
  const { ask, standIn } = await startProxy();
  const elsewhere = await startStandIn();
  standIn.fault = () => replyWith(302, {}, { location: `${elsewhere.url}/XIT001?year=2024&area=13` });

  expect(await refusalOf(ask('13101', YEAR))).toBe('502 upstream-failed');
  expect(elsewhere.calls).toEqual([]);
});

test.each([200, 400, 401, 429, 500])(
  'a %i that quotes the key puts it in no reply or log',
  async (status) => {
    const { ask, standIn, logged } = await startProxy();
    standIn.fault = () => replyWith(status, { message: `No good: ${standIn.key}` });

    const response = await ask('13101', YEAR);

    expect(logged).toContainEqual(expect.objectContaining({ msg: 'A call to MLIT failed', year: 2024 }));
    expect(JSON.stringify([await response.text(), [...response.headers], logged])).not.toContain(standIn.key);
  },
);
