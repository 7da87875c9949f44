import { promiseWait } from 'rxdb/plugins/core';
import { BUILT_IN_COLOURING } from '@/domain/colouring';
import { NO_FILTER } from '@/domain/filter';
import { CacheDatabase } from './cache/cache-database';
import { EntryStore } from './cache/entry-store';
import { cacheSource } from './cache/fetch-cache';
import { MAX_CACHE_BYTES, type FetchCache } from './fetch-cache-types';
import type { Identified } from './storage/documents';
import type { DeviceStorage } from './storage/types';
import type { TransactionSource } from './transaction-source';
import { MAX_PRESETS, MAX_SCHEMES, type UserData } from './user-data-types';
import { Journal } from './user/journal';
import { createNamedList, createNotedList } from './user/lists';
import { LiveCollection, type Attempt } from './user/live-collection';
import { createSettings, type StoredSetting } from './user/settings';
import { openCollection, openUserDatabase, type CollectionName } from './user/user-database';

export function createFetchCache(
  storage: DeviceStorage,
  source: TransactionSource,
  maxBytes = MAX_CACHE_BYTES,
): FetchCache {
  const store = new EntryStore(new CacheDatabase(storage), maxBytes);
  // Opens the database now, so that the first search does not wait for that.
  void store.sizeInBytes();
  return cacheSource(source, store);
}

/** Resolves once the settings are read, and never rejects: without storage, writes do. */
export async function openUserData(storage: DeviceStorage): Promise<UserData> {
  const database = openUserDatabase(storage);
  const settings = new LiveCollection<StoredSetting>(
    database.then((opened) => openCollection(opened, 'settings')),
    new Journal(storage, 'settings'),
  );
  const collections: { settled(): Promise<void> }[] = [settings];

  // Platforms report a full disk in too many ways to tell it from other failures.
  const atTheCachesExpense: Attempt = (write) =>
    write().catch(async () => {
      await new CacheDatabase(storage).erase().catch(() => {});
      if (storage.releaseMs) await promiseWait(storage.releaseMs);
      return write();
    });

  function openList<T extends Identified>(name: CollectionName) {
    const documents = settings.ready
      .then(() => database)
      .then((opened) => atTheCachesExpense(() => openCollection<T>(opened, name)));
    const list = new LiveCollection(documents, new Journal<T>(storage, name), (write) => {
      // Only now that there is something to lose, since Firefox puts the question to the person.
      storage.persist?.();
      return atTheCachesExpense(write);
    });
    collections.push(list);
    return list;
  }

  const userData: UserData = {
    settings: createSettings(settings),
    presets: createNamedList(openList('presets'), NO_FILTER, MAX_PRESETS),
    schemes: createNamedList(openList('schemes'), BUILT_IN_COLOURING, MAX_SCHEMES),
    savedTransactions: createNotedList(openList('transactions')),
    priceChecks: createNotedList(openList('checks')),
    close: async () => void (await opened?.close()),
  };
  const opened = await database.catch(() => undefined);
  opened?.onClose.push(() => Promise.all(collections.map((collection) => collection.settled())));
  await settings.ready;
  return userData;
}
