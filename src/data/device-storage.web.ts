import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DeviceStorage } from './storage/types';

let persisted: Promise<boolean> | undefined;

export const deviceStorage: DeviceStorage = {
  rxStorage: getRxStorageDexie(),
  multiInstance: true,
  // A getter, since merely naming `localStorage` throws where site data is blocked.
  get journal() {
    return localStorage;
  },
  persist() {
    // Pages served over plain HTTP have no `navigator.storage`.
    persisted ??= navigator.storage?.persist().catch(() => false);
  },
};
