import { Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { CACHE_DATABASE } from './cache/cache-database';
import { createSqliteStorage } from './storage/sqlite-storage';
import type { DeviceStorage } from './storage/types';

/** What can be fetched again stays out of the device's backups. */
const directoryOf = (file: string) => (file.startsWith(CACHE_DATABASE) ? Paths.cache.uri : undefined);

export const deviceStorage: DeviceStorage = {
  rxStorage: createSqliteStorage({
    openDatabaseAsync: (file) => openDatabaseAsync(file, {}, directoryOf(file)),
    deleteDatabaseAsync: (file) => deleteDatabaseAsync(file, directoryOf(file)),
  }),
  multiInstance: false,
};
