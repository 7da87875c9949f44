import { expect, test } from 'vitest';
import { callsTo, refusalOf } from '../../test/proxy/client';
import { between, countryRows, countryUntil, rowsFor } from '../../test/proxy/country';
import { startProxy, startStandIn, travelTo } from '../../test/proxy/start-proxy';

test('one call for the whole prefecture and year serves every municipality and both categories', async () => {
  const { search, standIn } = await startProxy();
  const quarters = between('2024Q2', '2024Q3');

  expect(await search('13101', quarters)).toEqual(rowsFor('13101', quarters));
  expect(await search('13102', quarters, '02')).toEqual(rowsFor('13102', quarters, '02'));
  expect(standIn.calls.map(({ query }) => query)).toEqual([{ year: '2024', area: '13' }]);
});

test('a published quarter without sales is empty, and a later one is unpublished', async () => {
  travelTo('2025-08-01');
  const { search } = await startProxy();
  expect(await search('13107', between('2024Q4', '2025Q2'))).toEqual([[], [], 'unpublished']);
});

test('a quarter stays unpublished however late MLIT is', async () => {
  travelTo('2027-08-01');
  const { search } = await startProxy();
  expect(await search('13101', between('2025Q4', '2026Q1'))).toEqual(['unpublished', 'unpublished']);
});

test('an old year that MLIT has no data for is empty, and is asked for once', async () => {
  travelTo('2025-08-01');
  const { search, standIn } = await startProxy();
  for (const code of ['27101', '27102']) expect(await search(code, between('2019Q4'))).toEqual([[]]);
  expect(callsTo(standIn)).toEqual(['27/2019', '27/2025']);
});

test("a prefecture that is ahead of Tokyo is served in full, and the meta gives Tokyo's quarter", async () => {
  travelTo('2026-05-01');
  const ahead = countryUntil('2025Q2');
  const standIn = await startStandIn((prefecture, quarter) =>
    (prefecture === '47' ? ahead : countryRows)(prefecture, quarter),
  );
  const { search, get } = await startProxy({ standIn });

  expect((await search('47101', between('2025Q2')))[0]).toHaveLength(4);
  const meta = await get('/api/meta');
  expect(await meta.json()).toEqual({ origin: 'mlit', newestQuarter: '2025Q1' });
  expect(meta.headers.get('cache-control')).toBe('no-cache');
});

test('the meta outlives an outage that runs into a year never fetched', async () => {
  travelTo('2026-03-31');
  const { get, standIn } = await startProxy();
  const before = await (await get('/api/meta')).json();

  travelTo('2026-04-02');
  standIn.fault = 'server-error';
  expect(await (await get('/api/meta')).json()).toEqual(before);
});

test('with nothing cached, a failing MLIT fails the meta after one call', async () => {
  const { get, standIn } = await startProxy();
  standIn.fault = 'server-error';
  expect(await refusalOf(get('/api/meta'))).toBe('502 upstream-failed');
  expect(standIn.calls).toHaveLength(1);
});

test('quarters that cannot have rows are answered without MLIT, by the date in Japan', async () => {
  travelTo('2025-03-31T14:00Z');
  const { search, standIn } = await startProxy();

  expect(await search('13101', between('2005Q2'))).toEqual([[]]);
  expect(await search('13101', between('2020Q4'), '02')).toEqual([[]]);
  expect(await search('13101', between('9999Q4'))).toEqual(['unpublished']);
  expect(await search('13101', between('2025Q1'))).toEqual(['unpublished']);
  expect(standIn.calls).toEqual([]);

  travelTo('2025-03-31T15:30Z');
  await search('13101', between('2025Q1'));
  expect(callsTo(standIn)).toEqual(['13/2025']);
});

test('when one year fails the others are served, and no cache keeps that reply', async () => {
  const { search, ask, standIn } = await startProxy();
  const quarters = between('2023Q4', '2024Q1');
  standIn.fault = ({ year }) => (year === 2023 ? 'server-error' : null);

  expect(await search('13101', quarters)).toEqual(['failed', rowsFor('13101', quarters)[1]]);
  const { headers } = await ask('13101', quarters);
  expect([headers.get('cache-control'), headers.get('etag')]).toEqual(['no-store', null]);

  standIn.fault = null;
  expect(await search('13101', quarters)).toEqual(rowsFor('13101', quarters));
});
