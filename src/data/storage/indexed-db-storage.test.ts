import { forceCloseDatabase, IDBFactory } from 'fake-indexeddb';
import { expect, test, vi } from 'vitest';
import { createCacheRig } from '../../../test/storage/cache-rig';
import { createBrowser } from '../../../test/storage/devices';
import { FLAT, launch, notesIn } from '../../../test/storage/user-data-rig';

test('a note is stored after the browser has closed every connection', async () => {
  const indexedDB = new IDBFactory();
  const opening = vi.spyOn(indexedDB, 'open');
  const browser = createBrowser(indexedDB);
  const app = await launch(browser);
  for (const { value: request } of opening.mock.results) {
    const closed = new Promise((resolve) => request.result.addEventListener('close', resolve));
    forceCloseDatabase(request.result);
    await closed;
  }
  await app.savedTransactions.save(FLAT.id, FLAT, 'near station');
  expect(notesIn(await launch(browser))).toEqual(['near station']);
});

test('clearing the cache deletes its database', async () => {
  const indexedDB = new IDBFactory();
  const cache = createCacheRig(createBrowser(indexedDB)).openCache();
  await cache.sizeInBytes();
  expect(await indexedDB.databases()).toHaveLength(1);
  await cache.clear();
  expect(await indexedDB.databases()).toEqual([]);
});
