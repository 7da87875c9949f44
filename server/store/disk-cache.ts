import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import cacache from 'cacache';
import { BUNDLE_VERSION } from '@/domain/row-bundle';
import type { Context } from '../context';
import { ENTRY_VERSION, type YearEntry } from './year-entry';

/** Writes are atomic and reads are checksummed. Neither rejects: whatever is lost can be fetched again. */
export function createDiskCache({ cacheDir, upstream, counts, log }: Context) {
  // With the address in the key, rows from a trial against another server are never served as MLIT's.
  const prefix = `${ENTRY_VERSION}.${BUNDLE_VERSION} ${upstream.origin} ${upstream.url} `;

  return {
    async read(key: string): Promise<YearEntry | undefined> {
      try {
        const info = await cacache.get.info(cacheDir, prefix + key);
        if (!info) return undefined;
        const json = await promisify(gunzip)(await cacache.get.byDigest(cacheDir, info.integrity));
        return JSON.parse(json.toString()) as YearEntry;
      } catch (error) {
        counts.cache.damaged++;
        log.warn({ entry: key, reason: String(error) }, 'A cache entry is unreadable and is fetched again');
        return undefined;
      }
    },

    async write(key: string, entry: YearEntry): Promise<void> {
      try {
        const old = await cacache.get.info(cacheDir, prefix + key);
        await cacache.put(cacheDir, prefix + key, await promisify(gzip)(JSON.stringify({ ...entry, key })));
        // Content is stored by its hash. It holds its key and its time, so nothing else uses the old file.
        if (old) await cacache.rm.content(cacheDir, old.integrity);
      } catch (error) {
        counts.cache.failedWrites++;
        log.error({ entry: key, reason: String(error) }, 'A cache entry could not be written');
      }
    },
  };
}
