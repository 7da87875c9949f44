import { existsSync, renameSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

/** A younger draft may belong to a build that is still running. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

async function removeAbandoned(parent: string, prefix: string) {
  for (const name of await readdir(parent)) {
    const path = join(parent, name);
    if (name.startsWith(prefix) && Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}

/** Fills a folder beside `dir` and then swaps it in, so that `dir` is never half written. */
export async function replaceFolder(dir: string, fill: (draftDir: string) => Promise<void>): Promise<void> {
  const prefix = `.${basename(dir)}-`;
  await mkdir(dirname(dir), { recursive: true });
  await removeAbandoned(dirname(dir), prefix);
  const workDir = await mkdtemp(join(dirname(dir), prefix));
  const draftDir = join(workDir, 'new');
  try {
    await mkdir(draftDir);
    await fill(draftDir);
    if (existsSync(dir)) renameSync(dir, join(workDir, 'old'));
    renameSync(draftDir, dir);
  } finally {
    await rm(workDir, { recursive: true });
  }
}
