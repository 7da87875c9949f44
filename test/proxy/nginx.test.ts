import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { PROJECT_ROOT } from '../../scripts/data-dir';
import { callsTo, clientOf, eventually } from './client';
import { between, CODES, PREFECTURES, rowsFor } from './country';
import { stopperOf } from './server-process';
import { releasedCommand, scratchDir, startProxy, startReleased, startStandIn } from './start-proxy';

const nginx = which.sync('nginx', { nothrow: true, path: [process.env.PATH, '/usr/sbin'].join(delimiter) });

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the documented configuration, changing only its ports and folders. */
async function startNginx([first, second]) {
  const [dir, port] = [await scratchDir(), await freePort()];
  // Started by root, nginx's workers run as another user.
  await chmod(dir, 0o755);
  const manual = await readFile(join(PROJECT_ROOT, 'docs', 'deploy.md'), 'utf8');
  const site = /```nginx\n(.*?)```/s
    .exec(manual)[1]
    .replace('127.0.0.1:8787', new URL(first.url).host)
    .replace('127.0.0.1:8788', new URL(second.url).host)
    .replace('listen 80;', `listen 127.0.0.1:${port};`)
    .replaceAll(/\/var\/(lib|log)\/nginx/g, dir);
  const folders = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${dir}/${use};`,
  );
  const file = join(dir, 'nginx.conf');
  await writeFile(
    file,
    `daemon off; pid ${dir}/pid; error_log ${dir}/errors; events {} http { access_log off; ${folders.join('')} ${site} }`,
  );

  const stop = stopperOf(spawn(nginx, ['-c', file, '-e', 'stderr'], { stdio: 'inherit' }));
  onTestFinished(async () => void (await stop()));
  const client = clientOf(`http://127.0.0.1:${port}`, 'mlit');
  await eventually(async () => (await client.get('/healthz')).status).toBe(200);
  return client;
}

async function expectRightRows(client, codes, quarters) {
  const found = await Promise.all(codes.map((code) => client.search(code, quarters)));
  expect(found).toEqual(codes.map((code) => rowsFor(code, quarters)));
}

const everywhere = (town) => PREFECTURES.map((prefecture) => prefecture + town);

describe.skipIf(!nginx)('two proxies behind nginx', async () => {
  const command = nginx && (await releasedCommand(CODES));

  test('fetch each prefecture-year once between them, and nginx answers repeats itself', async () => {
    const standIn = await startStandIn();
    const proxies = [await startProxy({ standIn }), await startProxy({ standIn })];
    const client = await startNginx(proxies);

    await client.get('/api/meta');
    for (const town of ['101', '102', '101'])
      await expectRightRows(client, everywhere(town), between('2024Q4', '2025Q1'));

    expect(callsTo(standIn)).toEqual([...new Set(callsTo(standIn))]);
    for (const proxy of proxies) {
      const { upstream, replies } = await proxy.stats();
      expect(upstream.calls).toBeGreaterThan(0);
      expect(replies.hits).toBe(0);
    }
  });

  test.each(['SIGTERM', 'SIGKILL'])('lose no request when one gets %s', async (signal) => {
    const [standIn, slowStandIn] = [await startStandIn(), await startStandIn()];
    const doomed = await startReleased(command, slowStandIn);
    const client = await startNginx([doomed, await startProxy({ standIn })]);
    let stopped;
    // The signal comes while a request is waiting for MLIT.
    slowStandIn.delayMs = 300;
    slowStandIn.fault = () => void (stopped ??= doomed.stop(signal));

    for (const code of everywhere('101')) await expectRightRows(client, [code], between('2024Q4'));
    expect(await stopped).toBe(signal === 'SIGTERM' ? 0 : null);
    await expectRightRows(client, everywhere('102'), between('2024Q4'));
  });
});
