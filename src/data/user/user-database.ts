import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { addRxPlugin, createRxDatabase, type RxDatabase, type TopLevelProperty } from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { Documents, type Identified } from '../storage/documents';
import type { DeviceStorage } from '../storage/types';

addRxPlugin(RxDBMigrationSchemaPlugin);

/** RxDB refuses a store whose schema differs from the code's: any change here needs a new version. */
const versionOne = (fields: Record<string, TopLevelProperty>) => ({
  schema: {
    version: 1,
    primaryKey: 'id',
    type: 'object',
    properties: { id: { type: 'string', maxLength: 200 }, ...fields },
    required: ['id'],
  },
  // RxDB counts from 0, and wants a step up to each later version.
  migrationStrategies: { 1: (document: unknown) => document },
});

const NAMED = { name: { type: 'string' }, value: { type: 'object' }, createdAt: { type: 'number' } };
const NOTED = { snapshot: { type: 'object' }, note: { type: 'string' }, savedAt: { type: 'number' } };

const COLLECTIONS = {
  settings: versionOne({ value: { type: ['string', 'boolean', 'number', 'object', 'null'] } }),
  presets: versionOne(NAMED),
  schemes: versionOne(NAMED),
  transactions: versionOne(NOTED),
  checks: versionOne(NOTED),
};
export type CollectionName = keyof typeof COLLECTIONS;

export const openUserDatabase = ({ rxStorage, multiInstance }: DeviceStorage): Promise<RxDatabase> =>
  createRxDatabase({
    name: 'user-data',
    storage: rxStorage,
    multiInstance,
    // Android can start the app again inside a JavaScript runtime that is still alive.
    closeDuplicates: true,
    // Hermes has no Web Crypto, and nor has a page served over plain HTTP. Only schemas are hashed.
    hashFunction: async (text) => bytesToHex(sha256(utf8ToBytes(text as string))),
  });

export async function openCollection<T extends Identified>(
  database: RxDatabase,
  name: CollectionName,
): Promise<Documents<T>> {
  const collections = await database.addCollections({ [name]: COLLECTIONS[name] });
  return new Documents<T>(collections[name]!.storageInstance);
}
