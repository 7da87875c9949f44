import type { DeviceStorage } from '../storage/types';
import type { Change } from './change';

/**
 * A collection's changes that are not stored yet, by document. A closing tab drops its unfinished
 * IndexedDB transactions, but this is written at once. It is only a second copy, so it never throws.
 */
export class Journal<T> {
  private readonly prefix: string;

  constructor(
    private readonly storage: DeviceStorage,
    collectionName: string,
  ) {
    this.prefix = `unstored/${collectionName}/`;
  }

  set(id: string, changes: Change<T>[]): void {
    try {
      if (changes.length === 0) this.storage.journal?.removeItem(this.prefix + id);
      else this.storage.journal?.setItem(this.prefix + id, JSON.stringify(changes));
    } catch {
      // Full or blocked.
    }
  }

  read(): Change<T>[] {
    try {
      const { journal } = this.storage;
      if (!journal) return [];
      return Array.from({ length: journal.length }, (_, index) => journal.key(index) ?? '')
        .filter((key) => key.startsWith(this.prefix))
        .flatMap((key) => JSON.parse(journal.getItem(key) ?? '[]') as Change<T>[])
        .filter((change) => typeof change.id === 'string' && typeof change.initial === 'object');
    } catch {
      return [];
    }
  }
}
