import PQueue from 'p-queue';
import type { CacheDatabase, Uses } from './cache-database';
import type { CacheEntry } from './cache-entry';

/**
 * Cache entries that are written in the background and readable at once. A storage that fails looks
 * empty: only `clear` rejects.
 */
export class EntryStore {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly unwritten = new Map<string, CacheEntry>();
  /** The ids read or put since the last write began, in that order. */
  private readonly used = new Set<string>();
  private erasing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: CacheDatabase,
    private readonly maxBytes: number,
  ) {}

  async get(id: string): Promise<CacheEntry | undefined> {
    await this.erasing;
    return this.unwritten.get(id) ?? this.database.read(id).catch(() => undefined);
  }

  /** The entry that a `put` would replace before it reaches the disk. */
  pending(id: string): CacheEntry | undefined {
    return this.unwritten.get(id);
  }

  put(entry: CacheEntry): void {
    this.unwritten.set(entry.id, entry);
    this.markUsed(entry.id);
  }

  markUsed(id: string): void {
    this.used.delete(id);
    this.used.add(id);
    void this.queue.add(() => this.flush());
  }

  written(): Promise<void> {
    return this.queue.onIdle();
  }

  sizeInBytes(): Promise<number> {
    return this.queue.add(() => this.database.sizeInBytes()).catch(() => 0);
  }

  clear(): Promise<void> {
    this.unwritten.clear();
    this.used.clear();
    const erased = this.queue.add(() => this.database.erase());
    this.erasing = erased.catch(() => {});
    return erased;
  }

  /** Writes all that gathered during the write before. */
  private async flush() {
    if (this.used.size === 0) return;
    const uses: Uses = new Map(Array.from(this.used, (id) => [id, this.unwritten.get(id)]));
    this.used.clear();
    await this.write(uses).catch(() => {});
    uses.forEach((entry, id) => {
      if (this.unwritten.get(id) === entry) this.unwritten.delete(id);
    });
  }

  private async write(uses: Uses) {
    try {
      await this.database.write(uses, this.maxBytes);
    } catch {
      // Starting afresh mends a full disk and a damaged file alike. But without new rows the
      // device may be offline, and what is cached is all that it has.
      if (!Array.from(uses.values()).some(Boolean)) return;
      await this.database.erase();
      await this.database.write(uses, this.maxBytes);
    }
  }
}
