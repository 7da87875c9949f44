import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { onTestFinished } from 'vitest';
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
export function createBrowser(): DeviceStorage {
  const items = new Map<string, string>();
  return {
    rxStorage: getRxStorageDexie({ indexedDB: new IDBFactory(), IDBKeyRange }),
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
