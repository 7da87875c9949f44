import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createSqliteStorage } from './storage/sqlite-storage';
import type { DeviceStorage } from './storage/types';

export const deviceStorage: DeviceStorage = {
  rxStorage: createSqliteStorage({ openDatabaseAsync, deleteDatabaseAsync }),
  multiInstance: false,
};
