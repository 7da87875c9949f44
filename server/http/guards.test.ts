import { expect, test } from 'vitest';
import { eventually, refusalOf } from '../../test/proxy/client';
import { between } from '../../test/proxy/country';
import { startProxy } from '../../test/proxy/start-proxy';

const QUARTER = between('2024Q1');

async function statusesFrom(proxy, addresses) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await proxy.ask('13101', QUARTER, { 'x-forwarded-for': address })).status);
  }
  return statuses;
}

test('a client over the limit is told when to come back, and the health check still answers', async () => {
  const { ask, get } = await startProxy({ requestsPerMinute: 1 });
  await ask('13101', QUARTER);

  expect(await refusalOf(get('/api/meta'))).toBe('429 rate-limited');
  const { headers } = await ask('13101', QUARTER);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(await (await get('/healthz')).json()).toEqual({ status: 'ok' });
});

test.each([
  [undefined, [200, 429, 429]],
  ['192.0.2.9', [200, 429, 429]],
  ['127.0.0.1', [200, 200, 429]],
])('trusting %s, two forwarded addresses and a disguised repeat get %j', async (trustProxy, statuses) => {
  const proxy = await startProxy({ requestsPerMinute: 1, trustProxy });
  expect(await statusesFrom(proxy, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual(statuses);
});

test('oversized requests are refused', async () => {
  const { get, stats } = await startProxy();
  expect(await refusalOf(get('/api/events/search', { method: 'POST', body: 'x'.repeat(2000) }))).toBe(
    '413 too-large',
  );
  expect((await get(`/api/meta?${'x'.repeat(20_000)}`)).status).toBe(431);
  expect(await stats()).toMatchObject({ upstream: { calls: 0 } });
});

test('a page on another origin may call the API', async () => {
  const { get } = await startProxy();
  for (const method of ['OPTIONS', 'GET']) {
    const { ok, headers } = await get('/api/meta', { method, headers: { origin: 'http://localhost:8081' } });
    expect([ok, headers.get('access-control-allow-origin')]).toEqual([true, '*']);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test('the counts are for the operator alone', async () => {
  const { get, ask, stats } = await startProxy();
  for (const code of ['13101', '13101', '13102']) await ask(code, QUARTER);

  expect(await stats()).toMatchObject({
    replies: { hits: 1, misses: 2 },
    cache: { hits: 1, misses: 1 },
    upstream: { calls: 1, failures: 0 },
  });
  expect(await refusalOf(get('/api/stats'))).toBe('403 forbidden');
  expect(await refusalOf(get('/api/stats', { headers: { authorization: 'Bearer x' } }))).toBe(
    '403 forbidden',
  );
});

test('without a token set, nobody gets the counts', async () => {
  const { get } = await startProxy({ operatorToken: undefined });
  const headers = { authorization: 'Bearer undefined' };
  expect(await refusalOf(get('/api/stats', { headers }))).toBe('403 forbidden');
});

test("each request is one line of the access log, without a link's coordinates", async () => {
  const { get, logged } = await startProxy();
  logged.length = 0;
  await get('/saved?lat=35.74&lng=139.62');

  await eventually(() => logged).toMatchObject([
    { ip: '127.0.0.1', method: 'GET', path: '/saved', status: 404 },
  ]);
  expect(JSON.stringify(logged)).not.toContain('35.74');
});
