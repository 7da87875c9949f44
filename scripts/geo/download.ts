import { existsSync, statSync } from 'node:fs';
import { appendFile, readFile, rename, rm, writeFile } from 'node:fs/promises';

/** In bytes. Not every server tells the total. */
export type DownloadProgress = (received: number, total: number | undefined) => void;

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

/** Fetches `url` into `file`, which appears only once it is whole. A later call carries on where this one broke off. */
export async function download(url: string, file: string, onProgress?: DownloadProgress): Promise<void> {
  const partFile = `${file}.part`;
  const versionFile = `${file}.version`;
  // With If-Range, a file that has changed since comes whole, and is not joined to the old start.
  const version = existsSync(partFile) && existsSync(versionFile) ? await readFile(versionFile, 'utf8') : '';
  const held = version ? statSync(partFile).size : 0;
  const response = await fetch(url, {
    headers: {
      'Accept-Encoding': 'identity',
      ...(held > 0 && { Range: `bytes=${held}-`, 'If-Range': version }),
    },
  });
  const { status, headers, body } = response;
  if (status === RANGE_NOT_SATISFIABLE && held > 0) {
    await rm(partFile);
    return download(url, file, onProgress);
  }
  if (!response.ok || !body) throw new Error(`the server answered ${status}`);

  const isResumed = status === PARTIAL_CONTENT;
  if (!isResumed) {
    await writeFile(partFile, '');
    await writeFile(versionFile, headers.get('ETag') ?? headers.get('Last-Modified') ?? '');
  }
  let received = isResumed ? held : 0;
  const total = headers.has('Content-Length') ? received + Number(headers.get('Content-Length')) : undefined;
  for await (const chunk of body as unknown as AsyncIterable<Uint8Array>) {
    await appendFile(partFile, chunk);
    received += chunk.length;
    onProgress?.(received, total);
  }
  await rename(partFile, file);
  await rm(versionFile);
}
