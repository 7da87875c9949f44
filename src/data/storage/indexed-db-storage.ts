import type { DexieSettings, RxStorage } from 'rxdb/plugins/core';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

/** RxDB's Dexie storage, made to reconnect, and to give back the space of a removed collection. */
export function createIndexedDbStorage(settings?: DexieSettings): RxStorage<unknown, unknown> {
  const dexie = getRxStorageDexie(settings);
  return {
    name: dexie.name,
    rxdbVersion: dexie.rxdbVersion,
    async createStorageInstance(params) {
      const instance = await dexie.createStorageInstance({ ...params, options: {} });
      const { dexieDb } = await instance.internals;

      // The connection closes when the page enters the back/forward cache, when Safari drops it
      // and when another tab deletes the database. RxDB would leave it closed for good.
      const connected =
        <Arguments extends unknown[], Result>(method: (...values: Arguments) => Promise<Result>) =>
        async (...values: Arguments) => {
          if (!dexieDb.isOpen()) await dexieDb.open();
          return method.apply(instance, values);
        };
      instance.bulkWrite = connected(instance.bulkWrite);
      instance.findDocumentsById = connected(instance.findDocumentsById);
      instance.query = connected(instance.query);

      // RxDB only empties the table, which Chromium goes on counting against the quota.
      instance.remove = () => dexieDb.delete().finally(() => instance.close());
      return instance;
    },
  };
}
