import type { RxStorage } from 'rxdb/plugins/core';

/** The part of `localStorage` that the journal uses. */
export type SyncStorage = Pick<Storage, 'length' | 'key' | 'getItem' | 'setItem' | 'removeItem'>;

export interface DeviceStorage {
  rxStorage: RxStorage<unknown, unknown>;
  /** Whether other tabs may have the same databases open. */
  multiInstance: boolean;
  /** Holds changes until they are stored, on a platform where closing the app cuts writes short. */
  journal?: SyncStorage;
  /** How long the platform may take to count deleted data as free space, in milliseconds. */
  releaseMs?: number;
  /** Asks a platform that may drop an app's data, when short of space, not to. */
  persist?: () => void;
}
