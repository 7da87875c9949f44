import { expect, test } from 'vitest';
import { callsTo, eventually } from '../test/proxy/client';
import { between, rowsFor } from '../test/proxy/country';
import { startProxy, travelTo } from '../test/proxy/start-proxy';
import { warmCache } from './warm';

test('warming fills the cache for the country, and a second run fetches only what failed', async () => {
  travelTo('2025-08-01');
  const proxy = await startProxy();
  const { standIn } = proxy;
  const steps = [];
  standIn.fault = ({ prefecture, year }) => (prefecture === '27' && year === 2024 ? 'server-error' : null);

  expect(await warmCache(proxy, 2024, (step) => steps.push(step))).toBe(1);
  expect(steps.at(-1)).toMatchObject({ done: 94, total: 94 });
  expect(steps.filter(({ failure }) => failure)).toMatchObject([{ prefecture: '27', year: 2024 }]);

  standIn.fault = null;
  expect(await warmCache(proxy, 2024, () => {})).toBe(0);
  const quarters = between('2024Q1', '2025Q1');
  expect(await proxy.search('47101', quarters)).toEqual(rowsFor('47101', quarters));
  expect(callsTo(standIn).slice(94)).toEqual(['27/2024']);
});

test('a running server takes up what warming has renewed, with no call of its own', async () => {
  travelTo('2025-08-01');
  const proxy = await startProxy();
  const cacheControl = async () => (await proxy.ask('13101', between('2025Q1'))).headers.get('cache-control');
  await cacheControl();

  travelTo('2025-08-03');
  await warmCache(proxy, 2025, () => {});
  await eventually(cacheControl).toBe('public, max-age=3600');
  expect((await proxy.stats()).upstream.calls).toBe(1);
});

test.each(['key-rejected', 'rate-limited', 'server-error'])('warming gives up early on %s', async (fault) => {
  travelTo('2025-08-01');
  const proxy = await startProxy();
  proxy.standIn.fault = fault;

  expect(await warmCache(proxy, 2005, () => {})).toBe(47 * 21);
  expect(proxy.standIn.calls.length).toBeLessThan(15);
});
