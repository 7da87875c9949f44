import { existsSync, renameSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

/** Fills a folder beside `dir` and then swaps it in, so that `dir` is never half written. */
export async function replaceFolder(dir: string, fill: (draftDir: string) => Promise<void>): Promise<void> {
  const workDir = join(dirname(dir), `.${basename(dir)}-${process.pid}`);
  const draftDir = join(workDir, 'new');
  await mkdir(draftDir, { recursive: true });
  try {
    await fill(draftDir);
    if (existsSync(dir)) renameSync(dir, join(workDir, 'old'));
    renameSync(draftDir, dir);
  } finally {
    await rm(workDir, { recursive: true });
  }
}
