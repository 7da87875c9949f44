import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { rollup } from 'd3-array';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createHttpSource } from '@/data/http-source';
import { createFetchCache } from '@/data/open-stores';
import { applyFilter } from '@/domain/apply-filter';
import { NO_FILTER } from '@/domain/filter';
import { readType } from '@/domain/read-field';
import { Sales } from '@/domain/sales';
import { columnOf } from '@/domain/sales-columns';
import { statisticOf, STATISTICS } from '@/domain/statistics';
import { startBackend } from '../dev/backend';
import { dataDir } from '../scripts/data-dir';
import { hasRealData } from './real-data';
import { buildRealGeography } from './real-geography';
import { createPhone } from './storage/devices';
import { period } from './storage/invented-rows';

function summarise(sales, filter, typeNames) {
  const statistics = (metric, rows) =>
    Object.fromEntries(STATISTICS.map((name) => [name, statisticOf(columnOf(sales, metric), rows, name)]));
  const ofDistrict = (rows) => ({
    count: rows.length,
    priceYen: statistics('priceYen', rows),
    pricePerSqmYen: statistics('pricePerSqmYen', rows),
  });
  const countOf = (name) => applyFilter(sales, { ...filter, types: [readType(name)] }).rows.length;
  const { rows } = applyFilter(sales, filter);
  return {
    count: rows.length,
    countByType: Object.fromEntries(typeNames.map((name) => [name, countOf(name)])),
    districts: Object.fromEntries(rollup(rows, ofDistrict, (row) => sales.factsAt(row).district)),
  };
}

describe.skipIf(!hasRealData)('real rows, through the proxy, the source and the cache', () => {
  let cases, geography, backend;
  beforeAll(async () => {
    const text = readFileSync(join(dataDir(), 'cases', 'district-statistics.jsonl'), 'utf8');
    cases = text
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    geography = await buildRealGeography([
      ...new Set(cases.map((line) => line.municipalityCode.slice(0, 2))),
    ]);
    backend = await startBackend({ origin: 'recordings', geoDir: geography.dir });
  });
  afterAll(() => Promise.all([backend?.close(), geography?.remove()]));

  test('give the independently worked statistics, when fetched and after a restart', async () => {
    const [phone, source] = [createPhone(), createHttpSource(backend.url)];
    for (const { municipalityCode, from, to, ...expected } of cases) {
      const scope = { origin: 'recordings', category: '01', municipalityCode };
      const filter = { ...NO_FILTER, period: period(from, to) };
      const cache = createFetchCache(phone, source);
      // One quarter first, so that the period is joined from cached and fetched rows.
      await cache.load(scope, period(to));
      const fetched = await cache.load(scope, filter.period);
      await cache.written();
      const offline = { getRecords: async () => ({ status: 'failed', reason: 'offline' }) };
      const stored = await createFetchCache(phone, offline).load(scope, filter.period);

      for (const { table } of [fetched, stored]) {
        const summary = summarise(new Sales(scope, table), filter, Object.keys(expected.countByType));
        expect(summary, municipalityCode).toEqual(expected);
      }
    }
  });

  test('take the space that the cache reports, to within a fifth', async () => {
    const phone = createPhone();
    const cache = createFetchCache(phone, createHttpSource(backend.url));
    for (const { municipalityCode, from, to } of cases) {
      await cache.load({ origin: 'recordings', category: '01', municipalityCode }, period(from, to));
    }
    expect(Math.abs((await cache.sizeInBytes()) / phone.bytesOnDisk() - 1)).toBeLessThan(0.2);
  });
});
