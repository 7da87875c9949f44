import { createIndexedDbStorage } from './storage/indexed-db-storage';
import type { DeviceStorage } from './storage/types';

let persisted: Promise<boolean> | undefined;

export const deviceStorage: DeviceStorage = {
  rxStorage: createIndexedDbStorage(),
  multiInstance: true,
  releaseMs: 1000,
  // A getter, since merely naming `localStorage` throws where site data is blocked.
  get journal() {
    return localStorage;
  },
  persist() {
    // Pages served over plain HTTP have no `navigator.storage`.
    persisted ??= navigator.storage?.persist().catch(() => false);
  },
};
