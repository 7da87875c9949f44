import { spawn } from 'node:child_process';
import { PROJECT_ROOT } from '../../scripts/data-dir';
import { stopperOf } from '../../test/proxy/server-process';
import { expect, test } from './support/fixtures';

test('with no key and no data, the dev entry point shows the sample, after a reload too', async ({
  page,
  app,
}) => {
  test.slow();
  const env = {
    ...process.env,
    DATA_DIR: test.info().outputPath('no-data'),
    HOST: '127.0.0.1',
    REINFOLIB_API_KEY: '',
    PORT: '',
  };
  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: PROJECT_ROOT,
    env,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const stop = stopperOf(dev);
  let printed = '';
  dev.stdout.on('data', (text) => (printed += text));
  try {
    await expect.poll(() => printed, { timeout: 120_000 }).toContain('Waiting on');
    await page.goto(/Web app +(\S+)/.exec(printed)[1], { timeout: 0 });
    await page.reload();
    await app.press('search-area');
    await app.press('zoom-to-search');
    await app.see('Invented sample data');
    await expect.poll(async () => (await app.shadingColours()).length).toBeGreaterThan(1);
  } finally {
    await stop();
  }
});
