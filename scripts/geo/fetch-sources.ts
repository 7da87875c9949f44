import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { dataDir, PROJECT_ROOT } from '../data-dir';
import { DATASETS, type Dataset } from './datasets';
import { download, type DownloadProgress } from './download';

/** Inside the source folder, so that a finished file moves into place in one step. */
const WORK_DIR = '.downloads';

export interface SourceRequest {
  datasets: readonly Dataset[];
  sourceDir: string;
  /** Takes the place of a `sourceDir` that lacks something and can't be written to. */
  spareDir: string;
  /** Called as a download starts. */
  onDownload?: (dataset: Dataset) => DownloadProgress;
}

export const projectSources = (): SourceRequest => ({
  datasets: DATASETS,
  sourceDir: join(dataDir(), 'geo'),
  spareDir: join(PROJECT_ROOT, 'data', 'geo'),
});

async function place(dir: string, path: string, content: Uint8Array) {
  const draft = join(dir, WORK_DIR, 'draft');
  await writeFile(draft, content);
  await mkdir(dirname(join(dir, path)), { recursive: true });
  await rename(draft, join(dir, path));
}

/** `fs.cp` would leave half a file when interrupted, and carry over read-only modes. */
async function copy(fromDir: string, toDir: string, path: string) {
  const from = join(fromDir, path);
  if ((await stat(from)).isFile()) return place(toDir, path, await readFile(from));
  for (const name of await readdir(from)) await copy(fromDir, toDir, join(path, name));
}

async function fetchDataset(dataset: Dataset, dir: string, onDownload: SourceRequest['onDownload']) {
  const file = join(dir, WORK_DIR, dataset.path);
  if (!existsSync(file)) await download(dataset.url, file, onDownload?.(dataset));
  try {
    for await (const [path, content] of dataset.unpack(file)) await place(dir, path, gzipSync(content));
  } finally {
    // Also one that would not unpack, so that the next run fetches it afresh.
    await rm(file);
  }
}

/** Downloads what is missing, and gives the folder that then holds every dataset. */
export async function fetchSources({
  datasets,
  sourceDir,
  spareDir,
  onDownload,
}: SourceRequest): Promise<string> {
  const present = await Promise.all(datasets.map((dataset) => dataset.isIn(sourceDir)));
  if (present.every(Boolean)) return sourceDir;

  const prepared = (dir: string) => mkdir(join(dir, WORK_DIR), { recursive: true }).then(() => dir);
  const dir = await prepared(sourceDir).catch(() => prepared(spareDir));
  for (const [at, dataset] of datasets.entries()) {
    if (await dataset.isIn(dir)) continue;
    if (present[at]) {
      await copy(sourceDir, dir, dataset.path);
      continue;
    }
    await fetchDataset(dataset, dir, onDownload).catch((cause: Error) => {
      const reason = cause.cause instanceof Error ? cause.cause.message : cause.message;
      throw new Error(
        `Could not download the ${dataset.name} from ${dataset.url}: ${reason}. Run "npm run geo" to carry on.`,
        { cause },
      );
    });
  }
  await rm(join(dir, WORK_DIR), { recursive: true });
  return dir;
}
