import { expect, test } from 'vitest';
import { createProxyClient } from '@/data/proxy-client';
import { eventually, refusalOf } from '../../test/proxy/client';
import { between } from '../../test/proxy/country';
import { startProxy, travelTo } from '../../test/proxy/start-proxy';

const QUARTERS = between('2023Q1', '2024Q4');

test.each([
  ['gzip, deflate, br, zstd', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
  ['', null],
])('Accept-Encoding "%s" gets %s', async (accepted, encoding) => {
  const { ask } = await startProxy();
  const response = await ask('13101', QUARTERS, { 'accept-encoding': accepted });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('vary')).toBe('accept-encoding');
  expect((await response.json()).table.rowCount).toBe(32);
});

test('a reply that is asked for again gets smaller, with the same content and ETag', async () => {
  const { ask } = await startProxy();
  const read = async () => {
    const response = await ask('13101', QUARTERS, { 'accept-encoding': 'br' });
    const bytes = Number(response.headers.get('content-length'));
    return { bytes, content: [response.headers.get('etag'), await response.text()] };
  };
  const first = await read();

  await eventually(async () => (await read()).bytes).toBeLessThan(first.bytes);
  expect((await read()).content).toEqual(first.content);
});

test("one server's ETag gets 304 from another, and only for the same rows", async () => {
  const [one, other] = [await startProxy(), await startProxy()];
  // Left to itself, `fetch` adds `no-cache` to a conditional request.
  const headers = {
    'if-none-match': (await one.ask('13101', QUARTERS)).headers.get('etag'),
    'cache-control': 'max-age=0',
  };

  expect((await other.ask('13101', QUARTERS, headers)).status).toBe(304);
  expect((await other.ask('13102', QUARTERS, headers)).status).toBe(200);
});

test('caches may keep a reply for an hour, but not past the refresh of its rows', async () => {
  travelTo('2025-08-01T00:00Z');
  const { ask } = await startProxy();
  const maxAge = async () =>
    Number(/^public, max-age=(\d+)$/.exec((await ask('13101', QUARTERS)).headers.get('cache-control'))[1]);

  expect(await maxAge()).toBeCloseTo(3600, -2);
  travelTo('2025-08-01T23:50Z');
  expect(await maxAge()).toBeCloseTo(600, -2);
});

test.each([
  ['13999?origin=mlit&category=01&quarters=2024Q1', '404 unknown-municipality'],
  ['14100?origin=mlit&category=01&quarters=2024Q1', '404 unknown-municipality'],
  ['13101?origin=sample&category=01&quarters=2024Q1', '409 origin-changed'],
  ['13101?category=01&quarters=2024Q1', '400 bad-request'],
  ['13101?origin=mlit&category=03&quarters=2024Q1', '400 bad-request'],
  ['13101?origin=mlit&category=01', '400 bad-request'],
  ['13101?origin=mlit&category=01&quarters=2024Q5', '400 bad-request'],
  ['13101?origin=mlit&category=01&quarters=2024Q1&quarters=2024Q2', '400 bad-request'],
  [`13101?origin=mlit&category=01&quarters=${Array(21).fill('2024Q1')}`, '400 bad-request'],
  ['%E0%A4%A', '400 bad-request'],
])('%s is refused with %s, and never reaches MLIT', async (address, refusal) => {
  const { get, standIn } = await startProxy();
  expect(await refusalOf(get(`/api/transactions/${address}`))).toBe(refusal);
  expect(standIn.calls).toEqual([]);
});

test('a request that MLIT keeps waiting is told to ask again', async () => {
  const { ask, get, standIn } = await startProxy({ timings: { patienceMs: 50 } });
  standIn.fault = 'silence';
  expect(await refusalOf(ask('13101', QUARTERS))).toBe('503 still-fetching');
  expect(await refusalOf(get('/api/meta'))).toBe('503 still-fetching');
});

test('events are counted by name, and leave no line in the log', async () => {
  const { url, get, stats, logged } = await startProxy();
  await createProxyClient(url).sendEvent('search');
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    await get('/api/events/save', { method: 'POST', headers: { 'content-type': type } });
  }

  expect((await stats()).events).toEqual({ search: 1, save: 2 });
  expect(JSON.stringify(logged)).not.toContain('events');
  expect(await refusalOf(get('/api/events/nerima', { method: 'POST' }))).toBe('404 not-found');
});
