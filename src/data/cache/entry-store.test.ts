import { writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createCacheRig, expectedRows, rowsIn } from '../../../test/storage/cache-rig';
import {
  createBrokenDevice,
  createPhone,
  DEVICES,
  failWrite,
  holdWrites,
  withWriteHook,
} from '../../../test/storage/devices';
import { NERIMA, period, ward } from '../../../test/storage/invented-rows';

const YEAR = period('2024Q1', '2024Q4');

async function loadAndStore(cache, ...scopes) {
  for (const scope of scopes) {
    await cache.load(scope, YEAR);
    await cache.written();
  }
}

describe.each(DEVICES)('the cache on $device', ({ createDevice }) => {
  let storage, source, openCache, isCached, cache;
  beforeEach(() => {
    storage = withWriteHook(createDevice());
    ({ source, openCache, isCached } = createCacheRig(storage));
    cache = openCache();
  });

  test('gives the same rows after a restart, with nothing fetched', async () => {
    await loadAndStore(cache, NERIMA);
    expect(rowsIn(await openCache().load(NERIMA, YEAR))).toEqual(expectedRows(NERIMA, YEAR));
    expect(source.asked).toHaveLength(4);
  });

  test('does not wait for its writes, and the next load sees their rows all the same', async () => {
    const release = holdWrites(storage);
    await Promise.all([
      cache.load(NERIMA, period('2024Q1', '2024Q2')),
      cache.load(NERIMA, period('2024Q3', '2024Q4')),
    ]);
    const wasCached = await isCached(cache);
    release();
    expect(wasCached).toBe(true);
  });

  test('keeps the quarters of two tabs that store one municipality at once', async () => {
    const other = openCache();
    const release = holdWrites(storage);
    await Promise.all([
      cache.load(NERIMA, period('2024Q1', '2024Q2')),
      other.load(NERIMA, period('2024Q3', '2024Q4')),
    ]);
    release();
    await Promise.all([cache.written(), other.written()]);
    source.isOffline = true;
    expect(rowsIn(await openCache().load(NERIMA, YEAR))).toEqual(expectedRows(NERIMA, YEAR));
  });

  test('notes a use without writing the rows again', async () => {
    await loadAndStore(cache, NERIMA, ward(1));
    storage.beforeWrite = vi.fn();
    await loadAndStore(cache, NERIMA);
    expect(storage.beforeWrite.mock.calls).toEqual([[['ledger']]]);
  });

  test('drops what was least recently used when it passes its limit', async () => {
    await loadAndStore(cache, ward(1), ward(2), ward(3), ward(1));
    const limit = await cache.sizeInBytes();
    const limited = openCache(limit);
    await loadAndStore(limited, ward(4));
    expect(await limited.sizeInBytes()).toBe(limit);
    const kept = [];
    for (const number of [1, 2, 3, 4]) kept.push(await isCached(limited, ward(number)));
    expect(kept).toEqual([true, false, true, true]);

    await loadAndStore(limited, ward(2));
    expect(await isCached(openCache(), ward(2))).toBe(true);
  });

  test('is empty after clearing, whatever was being fetched or written', async () => {
    await loadAndStore(cache, ward(1));
    const release = holdWrites(storage);
    await cache.load(ward(2), YEAR);
    await cache.load(ward(3), YEAR);
    let answer;
    source.answers['2025Q1'] = new Promise((resolve) => (answer = resolve));
    const fetching = cache.load(ward(1), period('2025Q1'));
    await expect.poll(() => source.asked).toContain('2025Q1');

    const cleared = cache.clear();
    const whileClearing = isCached(cache, ward(1));
    release();
    await cleared;
    answer({ status: 'unpublished' });
    await fetching;
    expect(await whileClearing).toBe(false);
    expect(await cache.sizeInBytes()).toBe(0);
    for (const number of [1, 2, 3]) expect(await isCached(cache, ward(number))).toBe(false);
  });

  test('goes on storing after it, or another tab, is cleared', async () => {
    const other = openCache();
    await cache.clear();
    await loadAndStore(cache, ward(1));
    await loadAndStore(other, ward(2));
    expect([await isCached(other, ward(1)), await isCached(cache, ward(2))]).toEqual([true, true]);
  });

  test('still gives fetched rows on a full disk', async () => {
    storage.beforeWrite = failWrite;
    await loadAndStore(cache, NERIMA);
    expect(rowsIn(await cache.load(NERIMA, YEAR))).toEqual(expectedRows(NERIMA, YEAR));
  });

  test('keeps what it has when the disk is full and nothing new arrives', async () => {
    await loadAndStore(cache, NERIMA);
    storage.beforeWrite = failWrite;
    await loadAndStore(cache, NERIMA);
    expect(await isCached(cache)).toBe(true);
  });
});

describe("the cache's file", () => {
  test('shrinks when rows are evicted or cleared', async () => {
    const phone = createPhone();
    const { source, openCache } = createCacheRig(phone);
    source.rowsPerQuarter = 1500;
    const roomy = openCache();
    await loadAndStore(roomy, ward(1), ward(2), ward(3), ward(4), ward(5));
    const full = phone.bytesOnDisk();
    const tight = openCache((await roomy.sizeInBytes()) / 5);
    await loadAndStore(tight, ward(6));
    expect(phone.bytesOnDisk()).toBeLessThan(full / 3);
    await tight.clear();
    expect(phone.bytesOnDisk()).toBe(0);
  });

  const setJson = (expression, id) => async (phone) => {
    const connection = await phone.sqlite.openDatabaseAsync(basename(phone.files()[0]));
    const { changes } = await connection.runAsync(`UPDATE documents SET json = ${expression} WHERE id = ?`, [
      id,
    ]);
    expect(changes).toBe(1);
    await connection.closeAsync();
  };
  const setField = (path, value, id = 'sample/01/13120') =>
    setJson(`json_set(json, '$.${path}', ${value})`, id);

  test.each([
    ['is not a database', (phone) => writeFileSync(phone.files()[0], 'junk'.repeat(5000))],
    ['holds a cut-off document', setJson('substr(json, 1, 99)', 'sample/01/13120')],
    ['holds a damaged column', setField('bundle.table.columns.Area.codes', "'~~~~~~~~~~~~'")],
    ["holds another origin's rows", setField('bundle.origin', "'mlit'")],
    ['holds a bundle of a later version', setField('bundle.version', 2)],
    ['has lost its fetch times', setField('fetchedAt', 'NULL')],
    ['holds a damaged ledger', setField('sizes', 7, 'ledger')],
    ['holds a ledger with a damaged size', setField('sizes[0][1]', "'many'", 'ledger')],
  ])('gives the right rows and mends itself when it %s', async (_, damage) => {
    const phone = createPhone();
    const { openCache, isCached } = createCacheRig(phone);
    await loadAndStore(openCache(), NERIMA);
    await damage(phone);

    const cache = openCache();
    expect(rowsIn(await cache.load(NERIMA, YEAR))).toEqual(expectedRows(NERIMA, YEAR));
    await loadAndStore(cache, ward(1), NERIMA);
    expect(await isCached(openCache())).toBe(true);
    expect(await cache.sizeInBytes()).toBeGreaterThan(0);
  });

  test('is not needed: without one, every load is fetched', async () => {
    const cache = createCacheRig(createBrokenDevice()).openCache();
    expect(rowsIn(await cache.load(NERIMA, YEAR))).toEqual(expectedRows(NERIMA, YEAR));
    expect(await cache.sizeInBytes()).toBe(0);
    await expect(cache.clear()).rejects.toThrow('unable to open');
    expect(rowsIn(await cache.load(NERIMA, YEAR))).toEqual(expectedRows(NERIMA, YEAR));
  });
});
