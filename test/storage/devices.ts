import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { onTestFinished } from 'vitest';
import { createIndexedDbStorage } from '@/data/storage/indexed-db-storage';
import { createSqliteStorage } from '@/data/storage/sqlite-storage';
import type { DeviceStorage } from '@/data/storage/types';
import { createWasmSqlite } from './wasm-sqlite';

/** A phone's storage, empty, for the length of one test. */
export function createPhone() {
  const directory = mkdtempSync(join(tmpdir(), 'phone-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const sqlite = createWasmSqlite(directory);
  const files = () => readdirSync(directory).map((name) => join(directory, name));
  const bytesOnDisk = () => files().reduce((sum, file) => sum + statSync(file).size, 0);
  return { rxStorage: createSqliteStorage(sqlite), multiInstance: false, sqlite, files, bytesOnDisk };
}

/** A browser's storage, empty. */
export function createBrowser(indexedDB = new IDBFactory()): DeviceStorage {
  const items = new Map<string, string>();
  const dexie = createIndexedDbStorage({ indexedDB, IDBKeyRange });
  const profile = randomUUID();
  return {
    rxStorage: {
      name: dexie.name,
      rxdbVersion: dexie.rxdbVersion,
      // RxDB shares Dexie connections by name across the process, and so across tests.
      createStorageInstance: (params) =>
        dexie.createStorageInstance({
          ...params,
          databaseName: `${params.databaseName}-${profile}`,
        }),
    },
    multiInstance: true,
    journal: {
      get length() {
        return items.size;
      },
      key: (index) => [...items.keys()][index] ?? null,
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => void items.set(key, value),
      removeItem: (key) => void items.delete(key),
    },
  };
}

export const DEVICES = [
  { device: 'SQLite', createDevice: createPhone },
  { device: 'IndexedDB', createDevice: createBrowser },
];

/** The same storage from another tab. RxDB lets one process open a database twice only under two names. */
export const inAnotherTab = (storage: DeviceStorage): DeviceStorage => ({
  ...storage,
  rxStorage: {
    name: randomUUID(),
    rxdbVersion: storage.rxStorage.rxdbVersion,
    createStorageInstance: (params) => storage.rxStorage.createStorageInstance(params),
  },
});

/** The same storage, with a `beforeWrite` that a test can set to watch, hold up or fail each write. */
export function withWriteHook(storage: DeviceStorage) {
  const hooked = { ...inAnotherTab(storage), beforeWrite: (_ids: string[]): unknown => undefined };
  hooked.rxStorage.createStorageInstance = async (params) => {
    const instance = await storage.rxStorage.createStorageInstance(params);
    const bulkWrite = instance.bulkWrite.bind(instance);
    instance.bulkWrite = async (writes, context) => {
      await hooked.beforeWrite(writes.map(({ document }) => document.id));
      return bulkWrite(writes, context);
    };
    return instance;
  };
  return hooked;
}

/** Holds up every write until the function that it returns is called. */
export function holdWrites(storage: ReturnType<typeof withWriteHook>): () => void {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  storage.beforeWrite = () => released;
  return release;
}

export const failWrite = () => Promise.reject(new Error('database or disk is full'));

/** A storage that cannot be opened at all. */
export const createBrokenDevice = (): DeviceStorage => ({
  multiInstance: false,
  rxStorage: createSqliteStorage({
    openDatabaseAsync: () => Promise.reject(new Error('unable to open database file')),
    deleteDatabaseAsync: () => Promise.reject(new Error('unable to delete database file')),
  }),
});
