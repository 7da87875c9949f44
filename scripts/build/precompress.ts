import { readdir, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import PQueue from 'p-queue';

/** Gives each text file in a folder `.br` and `.gz` twins, so that the server compresses nothing. */
export async function precompress(dir: string, brotliQuality: number): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality };
  const names = (await readdir(dir, { recursive: true })).filter((name) =>
    /\.(m?js|css|html|geodata)$/.test(name),
  );
  await new PQueue({ concurrency: availableParallelism() }).addAll(
    names.map((name) => async () => {
      const path = join(dir, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
