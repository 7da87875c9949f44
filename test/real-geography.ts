import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createGeography } from '@/geography/create-geography';
import { dataDir } from '../scripts/data-dir';
import { buildGeography } from '../scripts/geo/build-geography';
import { folderReader } from '../server/folder-reader';

/** Builds the real geography of prefectures or municipalities (`['13', '11203']`) in a temporary folder. */
export async function buildRealGeography(prefectures: readonly string[]) {
  const dir = await mkdtemp(join(tmpdir(), 'geography-'));
  await buildGeography({ sourceDir: join(dataDir(), 'geo'), outDir: dir, prefectures });
  const read = folderReader(dir);
  return { dir, read, geography: createGeography(read), remove: () => rm(dir, { recursive: true }) };
}
