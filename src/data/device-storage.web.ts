import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { DeviceStorage } from './storage/types';

export const deviceStorage: DeviceStorage = {
  rxStorage: getRxStorageDexie(),
  multiInstance: true,
  // A getter, since merely naming `localStorage` throws where site data is blocked.
  get journal() {
    return localStorage;
  },
};
