import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { quartersOf } from '@/domain/quarter';
import { decodeRows } from '@/domain/row-table';
import { createGeography } from '@/geography/create-geography';
import { startBackend } from '../../dev/backend';
import { createFakeSource } from '../../dev/fake-source';
import { expectedRows } from '../../test/storage/cache-rig';
import { at, inventRows, NERIMA, period, ward } from '../../test/storage/invented-rows';
import { createHttpGeographyReader } from './http-geography-reader';
import { createHttpSource } from './http-source';
import { createProxyClient } from './proxy-client';

const PUBLISHED = period('2024Q3', '2026Q1');
const CONTRACTS = { ...NERIMA, category: '02' };

const rows = (prefecture, quarter) =>
  prefecture === '13' && quartersOf(PUBLISHED).includes(quarter)
    ? [NERIMA, CONTRACTS, ward(1), ward(1)].flatMap((scope) => inventRows(scope, quarter))
    : [];

let backend;
beforeAll(async () => void (backend = await startBackend({ origin: 'sample', rows })));
afterAll(() => backend.close());

describe.each([
  ['the fake source', () => createFakeSource(rows)],
  ['the HTTP source', () => createHttpSource(backend.url)],
])('%s', (_, createSource) => {
  async function rowsOf(scope, wanted) {
    const source = createSource();
    const records = await Promise.all(
      quartersOf(wanted).map((quarter) => source.getRecords({ ...scope, quarter })),
    );
    return records.flatMap(({ rows }) => decodeRows(rows));
  }

  test.each([NERIMA, CONTRACTS])('gives each quarter its rows of category $category', async (scope) => {
    expect(await rowsOf(scope, PUBLISHED)).toEqual(expectedRows(scope, PUBLISHED));
  });

  test('keeps identical rows', async () => {
    expect(await rowsOf(ward(1), period('2025Q1'))).toHaveLength(6);
  });

  test('gives no rows where, or when, nothing was sold', async () => {
    expect(await rowsOf(ward(2), period('2025Q1'))).toEqual([]);
    expect(await rowsOf(NERIMA, period('2023Q4', '2024Q2'))).toEqual([]);
    expect(await rowsOf(CONTRACTS, period('2020Q4'))).toEqual([]);
  });

  test('says that a quarter after the newest is unpublished', async () => {
    expect(await createSource().getRecords({ ...NERIMA, quarter: at('2026Q2') })).toEqual({
      status: 'unpublished',
    });
  });

  test('rejects when aborted', async () => {
    const controller = new AbortController();
    const records = createSource().getRecords({ ...NERIMA, quarter: PUBLISHED.to }, controller.signal);
    controller.abort();
    await expect(records).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('the real proxy', () => {
  test('gives its origin and newest quarter', async () => {
    expect(await createProxyClient(backend.url).fetchMeta()).toEqual({
      origin: 'sample',
      newestQuarter: PUBLISHED.to,
    });
  });

  test('fails a request for another origin', async () => {
    const records = await createHttpSource(backend.url).getRecords({
      ...NERIMA,
      origin: 'mlit',
      quarter: PUBLISHED.to,
    });
    expect(records).toEqual({ status: 'failed', reason: 'origin-changed' });
  });

  test('gives the geography', async () => {
    const geography = createGeography(createHttpGeographyReader(backend.url));
    expect(await geography.municipality('13120')).toMatchObject({ name: '練馬区' });
  });
});
