import { readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import cacache from 'cacache';
import { expect, test } from 'vitest';
import { callsTo, eventually, refusalOf } from '../../test/proxy/client';
import { between, countryRows, countryUntil, rowsFor } from '../../test/proxy/country';
import { startProxy, startStandIn, travelTo } from '../../test/proxy/start-proxy';

const YEAR = between('2024Q1', '2024Q4');

async function filesIn(dir) {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

test.each([
  ['that is still filling', '2024Q1', '2025-08-01T23:00Z', '2025-08-02T01:00Z'],
  ['that has settled', '2023Q1', '2025-08-30', '2025-09-01'],
])('a year %s (%s) is fresh on %s and refreshed on %s', async (_kind, quarter, freshOn, staleOn) => {
  travelTo('2025-08-01');
  const { search, stats, standIn } = await startProxy();
  await search('13101', between(quarter));

  travelTo(freshOn);
  await search('13101', between(quarter));
  expect((await stats()).upstream.calls).toBe(1);

  travelTo(staleOn);
  await search('13101', between(quarter));
  await eventually(() => standIn.calls.length).toBe(2);
});

test('a stale year is served while it refreshes, and its new copy replaces the old one on disk', async () => {
  travelTo('2025-02-01');
  let rows = countryUntil('2024Q3');
  const standIn = await startStandIn((...args) => rows(...args));
  const { search, cacheDir } = await startProxy({ standIn });
  const before = await search('13101', YEAR);
  const files = await filesIn(cacheDir);
  expect(before[3]).toBe('unpublished');

  travelTo('2025-12-01');
  rows = countryRows;
  const held = new Promise(
    (resolve) => (standIn.fault = () => (response, body) => resolve(() => response.end(body))),
  );
  expect(await search('13101', YEAR)).toEqual(before);
  const answer = await held;
  expect(await search('13101', YEAR)).toEqual(before);

  answer();
  await eventually(() => search('13101', YEAR)).toEqual(rowsFor('13101', YEAR));
  expect(callsTo(standIn)).toEqual(['13/2024', '13/2024']);
  expect(await filesIn(cacheDir)).toHaveLength(files.length);
});

test('only an overdue copy of a year that was filling says how old it is', async () => {
  travelTo('2025-08-01');
  const { ask, standIn } = await startProxy();
  const ages = async () => {
    const { quarters } = await (await ask('13101', between('2023Q4', '2024Q1'))).json();
    return quarters.map(({ fetchedAt }) => fetchedAt && new Date(fetchedAt).toISOString().slice(0, 10));
  };
  expect(await ages()).toEqual([undefined, undefined]);

  travelTo('2026-04-01');
  standIn.fault = 'server-error';
  expect(await ages()).toEqual([undefined, '2025-08-01']);
});

test('"no data" for a year that had rows does not wipe them', async () => {
  travelTo('2025-08-01');
  let rows = countryRows;
  const { search, stats } = await startProxy({ standIn: await startStandIn((...args) => rows(...args)) });
  await search('13101', YEAR);

  travelTo('2025-08-03');
  rows = () => [];
  await search('13101', YEAR);
  await eventually(async () => (await stats()).upstream.failures).toBe(1);
  expect(await search('13101', YEAR)).toEqual(rowsFor('13101', YEAR));
});

test('a year that has just failed is not asked for again by every client', async () => {
  travelTo('2025-08-01T00:00Z');
  const { ask, standIn } = await startProxy({ timings: { retryMs: 60_000 } });
  standIn.fault = 'server-error';
  for (const code of ['13101', '13102', '13101']) {
    expect(await refusalOf(ask(code, YEAR))).toBe('502 upstream-failed');
  }
  expect(standIn.calls).toHaveLength(1);

  travelTo('2025-08-01T00:02Z');
  standIn.fault = null;
  expect((await ask('13101', YEAR)).status).toBe(200);
});

test('a new process answers from the disk', async () => {
  const { search, standIn, cacheDir } = await startProxy();
  await search('13101', YEAR);

  const restarted = await startProxy({ standIn, cacheDir });
  expect(await restarted.search('13102', YEAR, '02')).toEqual(rowsFor('13102', YEAR, '02'));
  expect(standIn.calls).toHaveLength(1);
});

test("a cache folder never answers with another origin's or another server's rows", async () => {
  const { search, standIn, cacheDir, upstream } = await startProxy();
  await search('13101', YEAR);
  const other = await startStandIn();
  standIn.fault = other.fault = 'server-error';

  for (const change of [{ origin: 'sample' }, { url: other.url }]) {
    const { ask } = await startProxy({ standIn, cacheDir, upstream: { ...upstream, ...change } });
    expect(await refusalOf(ask('13101', YEAR))).toBe('502 upstream-failed');
  }
});

test.each([
  ['is cut short', (content) => truncate(content, 100)],
  ['is overwritten', (content) => writeFile(content, '{}')],
  ['is gone', (content) => rm(content)],
  [
    'has a torn index',
    async (_content, dir) => Promise.all((await filesIn(dir)).map((file) => truncate(file, 90))),
  ],
])('an entry that %s is fetched again, once', async (_name, damage) => {
  const { search, standIn, cacheDir } = await startProxy();
  await search('13101', YEAR);
  await damage(Object.values(await cacache.ls(cacheDir))[0].path, cacheDir);

  for (let restart = 0; restart < 2; restart++) {
    const restarted = await startProxy({ standIn, cacheDir });
    expect(await restarted.search('13101', YEAR)).toEqual(rowsFor('13101', YEAR));
  }
  expect(standIn.calls).toHaveLength(2);
});
