import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { callsTo, eventually, refusalOf } from '../test/proxy/client';
import { between, rowsFor } from '../test/proxy/country';
import { releasedCommand, scratchDir, startReleased, startStandIn } from '../test/proxy/start-proxy';
import { yearOf } from '@/domain/quarter';
import { lastEndedQuarter } from './store/calendar';

const YEAR = between('2024Q1', '2024Q4');
const command = await releasedCommand(['13101', '13102']);
const run = (args, env) => promisify(execFile)(command[0], [command[1], ...args], { env });

test('with no key the server refuses to start, and says why', async () => {
  await expect(startReleased(command, await startStandIn(), { REINFOLIB_API_KEY: '' })).rejects.toThrow(
    /code 1: REINFOLIB_API_KEY is not set/,
  );
});

test('with its port taken, or no folder to cache in, it says so and ends', async () => {
  const standIn = await startStandIn();
  const start = (env) => startReleased(command, standIn, env);
  await expect(start({ PORT: new URL(standIn.url).port })).rejects.toThrow(/code 1: .*already in use/);
  await expect(start({ CACHE_DIR: command[1] })).rejects.toThrow(/code 1: CACHE_DIR must be a folder/);
});

test('a key that MLIT rejects gives 401, and is not tried again at once', async () => {
  const standIn = await startStandIn();
  const server = await startReleased(command, standIn, { REINFOLIB_API_KEY: 'a-revoked-key' });

  expect(await refusalOf(server.ask('13101', YEAR))).toBe('401 key-rejected');
  expect(await refusalOf(server.get('/api/meta'))).toBe('401 key-rejected');
  expect(standIn.calls).toHaveLength(1);
  await server.stop();
  expect(await server.output()).toContain('MLIT rejects');
  expect(await server.output()).not.toContain('a-revoked-key');
});

test('SIGTERM lets a request under way finish, and the log is written out', async () => {
  const standIn = await startStandIn();
  standIn.delayMs = 500;
  const server = await startReleased(command, standIn);
  const search = server.search('13101', YEAR);
  await eventually(() => standIn.calls.length).toBe(1);

  expect(await server.stop()).toBe(0);
  expect(await search).toEqual(rowsFor('13101', YEAR));
  const lines = (await server.output()).trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(expect.objectContaining({ status: 200 }));
});

test('after kill -9 as a write begins, it serves the right rows', async () => {
  const standIn = await startStandIn();
  const env = { CACHE_DIR: await scratchDir() };
  const first = await startReleased(command, standIn, env);
  await mkdir(join(env.CACHE_DIR, 'tmp'));
  const watcher = watch(join(env.CACHE_DIR, 'tmp'));
  const request = first.ask('13101', YEAR).catch(() => {});
  await once(watcher, 'change');
  await Promise.all([first.stop('SIGKILL'), request]);
  watcher.close();

  const second = await startReleased(command, standIn, env);
  expect(await second.search('13101', YEAR)).toEqual(rowsFor('13101', YEAR));
});

test.skipIf(process.platform === 'win32')(
  'with no room for its cache or its log, it serves the right rows',
  async () => {
    const standIn = await startStandIn();
    const env = { CACHE_DIR: await scratchDir() };
    // Every write stops part of the way, at 512 bytes, as on a disk that has just filled.
    const cramped = await startReleased(
      ['/bin/sh', '-c', 'ulimit -f 1; exec "$@"', 'sh', ...command],
      standIn,
      env,
    );

    for (let round = 0; round < 50; round++) {
      for (const code of ['13101', '13102'])
        expect(await cramped.search(code, YEAR)).toEqual(rowsFor(code, YEAR));
    }
    expect(await cramped.stats()).toMatchObject({ cache: { failedWrites: 1 }, upstream: { calls: 1 } });
    expect(await cramped.stop()).toBe(0);

    const restarted = await startReleased(command, standIn, env);
    expect(await restarted.search('13101', YEAR)).toEqual(rowsFor('13101', YEAR));
  },
);

test('the warm command prints its progress and ends', async () => {
  const standIn = await startStandIn();
  const env = { REINFOLIB_URL: standIn.url, REINFOLIB_API_KEY: standIn.key, CACHE_DIR: await scratchDir() };
  const year = yearOf(lastEndedQuarter());

  expect((await run(['warm', `${year}`], env)).stdout).toContain(`[1/1] ${year}, prefecture 13: ready`);
  await expect(run(['warm', '1999'], env)).rejects.toThrow(/must be from 2005/);
  await expect(run(['wram'], env)).rejects.toThrow(/Usage/);
  expect(callsTo(standIn)).toEqual([`13/${year}`]);
});
