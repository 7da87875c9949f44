import { fillWithDefaultSettings, randomToken, type RxJsonSchema } from 'rxdb/plugins/core';
import { Documents, type Edit } from '../storage/documents';
import type { DeviceStorage } from '../storage/types';
import { estimateBytes, mergeQuarters, packEntry, unpackEntry, type CacheEntry } from './cache-entry';
import { entriesToEvict, LEDGER_ID, recordUses, totalBytes, withoutEntries, type Ledger } from './ledger';

/** Entries and their ledger share a collection, so that one transaction writes both. */
type CacheDocument = Partial<CacheEntry & Ledger> & { id: string };

/** Entries by id, in the order of their use: the new content, or `undefined` for one that was only read. */
export type Uses = ReadonlyMap<string, CacheEntry | undefined>;

export const CACHE_DATABASE = 'fetch-cache';

const SCHEMA: RxJsonSchema<CacheDocument> = {
  version: 1,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 40 },
    bundle: { type: 'object' },
    fetchedAt: { type: 'object' },
    sizes: { type: 'array' },
  },
  required: ['id'],
};

/** Keeps the quarters that another tab, or another load, stored meanwhile. */
function mergeEntries(ours: CacheEntry, stored: CacheEntry | undefined): CacheEntry {
  if (!stored) return ours;
  const scope = ours.bundle;
  return packEntry(scope, mergeQuarters(unpackEntry(scope, ours), unpackEntry(scope, stored)));
}

/** The fetch cache as it is on disk. Every method rejects when the storage fails. */
export class CacheDatabase {
  private opened?: Promise<Documents<CacheDocument>>;

  constructor(private readonly storage: DeviceStorage) {}

  async read(id: string): Promise<CacheEntry | undefined> {
    return (await (await this.open()).get(id)) as CacheEntry | undefined;
  }

  async sizeInBytes(): Promise<number> {
    return totalBytes((await (await this.open()).get(LEDGER_ID)) as Ledger | undefined);
  }

  /** Stores the uses, then drops the least recently used entries until the rest fit in `maxBytes`. */
  async write(uses: Uses, maxBytes: number): Promise<void> {
    const edits = new Map<string, Edit<CacheDocument>>();
    const sizes = new Map<string, number | undefined>();
    uses.forEach((entry, id) => {
      sizes.set(id, undefined);
      if (!entry) return;
      edits.set(id, (stored) => {
        const merged = mergeEntries(entry, stored as CacheEntry | undefined);
        sizes.set(id, estimateBytes(merged));
        return merged;
      });
    });
    // Last, when the edits above have given their sizes.
    edits.set(LEDGER_ID, (ledger) => recordUses(ledger as Ledger | undefined, sizes));
    const written = await (await this.open()).edit(edits);
    await this.evict(entriesToEvict(written.get(LEDGER_ID) as Ledger, maxBytes));
  }

  async erase(): Promise<void> {
    const opened = this.open();
    try {
      await (await opened).instance.remove();
    } finally {
      this.opened = undefined;
    }
  }

  private async evict(ids: string[]) {
    if (ids.length === 0) return;
    const edits = new Map<string, Edit<CacheDocument>>(ids.map((id) => [id, () => undefined]));
    edits.set(LEDGER_ID, (ledger) => withoutEntries(ledger as Ledger | undefined, ids));
    await (await this.open()).edit(edits);
  }

  private open() {
    return (this.opened ??= this.storage.rxStorage
      .createStorageInstance({
        databaseName: CACHE_DATABASE,
        collectionName: 'entries',
        databaseInstanceToken: randomToken(),
        schema: fillWithDefaultSettings(SCHEMA),
        options: {},
        // Tabs meet on the disk. Telling them of each write would copy its rows to them all.
        multiInstance: false,
        devMode: false,
      })
      .then((instance) => new Documents(instance)));
  }
}
