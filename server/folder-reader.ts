import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { GeographyReader } from '@/geography/types';

/** Reads a built geography folder from disk. */
export const folderReader =
  (dir: string): GeographyReader =>
  async (path) =>
    JSON.parse(await readFile(join(dir, path), 'utf8'));
