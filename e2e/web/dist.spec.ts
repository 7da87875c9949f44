import { spawn } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { startMlitStandIn } from '../../dev/mlit-stand-in';
import { sampleRows } from '../../dev/sample/transactions';
import { packageServer } from '../../scripts/build/package-server';
import { builtDir } from './support/built-dir';
import { expect, test } from './support/fixtures';
import { KIKUMORI } from './support/steps';

test('the built server, outside the checkout, serves the app from the upstream that it is pointed at', async ({
  page,
  app,
}) => {
  const dir = await mkdtemp(join(tmpdir(), 'price-map-dist-'));
  await cp(builtDir('web'), join(dir, 'web'), { recursive: true });
  await packageServer(dir, builtDir('sample/geo'));

  const [mlit, port] = [await startMlitStandIn(sampleRows), await getPort({ host: '127.0.0.1' })];
  const env = { REINFOLIB_API_KEY: mlit.key, REINFOLIB_URL: mlit.url, PORT: String(port) };
  const server = spawn(process.execPath, ['server.js'], { cwd: dir, env, stdio: 'ignore' });
  try {
    const url = `http://127.0.0.1:${port}`;
    await expect(() => fetch(`${url}/healthz`)).toPass({ timeout: 30_000 });
    const script = page.waitForResponse(/entry-\w+\.js$/);
    await page.goto(url + KIKUMORI);
    await expect(page.getByTestId('area-count')).toHaveText(/^\d\d+ transactions$/);
    await app.openFirstRow();
    expect((await script).headers()['content-encoding']).toBe('br');
  } finally {
    server.kill('SIGKILL');
    await mlit.close();
    await rm(dir, { recursive: true, maxRetries: 3 });
  }
});
