import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { refusalOf } from '../../test/proxy/client';
import { CODES } from '../../test/proxy/country';
import { scratchDir, startProxy } from '../../test/proxy/start-proxy';

const PAGE = '<!doctype html><title>Map</title>';
const SCRIPT = '/_expo/static/js/web/entry-0a1b.js';

async function writeWithTwins(path, text) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, text);
  await writeFile(`${path}.br`, brotliCompressSync(text));
  await writeFile(`${path}.gz`, gzipSync(text));
}

async function serveWebApp() {
  const webDir = await scratchDir();
  await writeWithTwins(join(webDir, 'index.html'), PAGE);
  await writeWithTwins(join(webDir, SCRIPT), 'start()');
  return startProxy({ webDir });
}

test.each([
  '/',
  '/?lat=35.74&lng=139.62',
  '/area/13120/豊玉北?from=2024Q2',
  '/area/13120/',
  '/area/13120/No.1',
])('%s opens the app, under its security policy', async (path) => {
  const { get } = await serveWebApp();
  const response = await get(path);

  expect([response.status, await response.text()]).toEqual([200, PAGE]);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': expect.stringContaining('text/html'),
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
  expect(response.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test.each([
  '/api/nothing',
  '/geo/13/13999.geodata',
  '/_expo/static/js/web/old.js',
  '/assets/pin',
  '/favicon.ico',
])('a missing %s is a 404, not the page', async (path) => {
  const { get } = await serveWebApp();
  expect(await refusalOf(get(path))).toBe('404 not-found');
});

test.each(['br', 'gzip'])('a hashed file is immutable, and comes as %s', async (encoding) => {
  const { get } = await serveWebApp();
  const response = await get(SCRIPT, { headers: { 'accept-encoding': encoding } });

  expect(await response.text()).toBe('start()');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': expect.stringContaining('javascript'),
    'content-encoding': encoding,
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('geography is compressed with or without twins, and revalidated', async () => {
  const { get, geoDir } = await startProxy();
  await writeWithTwins(join(geoDir, '13', '13101.geodata'), JSON.stringify({ municipalities: CODES }));

  for (const path of ['/geo/index.geodata', '/geo/13/13101.geodata']) {
    const headers = { 'accept-encoding': 'br', 'cache-control': 'max-age=0' };
    const response = await get(path, { headers });
    expect((await response.json()).municipalities).toHaveLength(CODES.length);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'no-cache',
    });
    const again = await get(path, { headers: { ...headers, 'if-none-match': response.headers.get('etag') } });
    expect(again.status).toBe(304);
  }
});
