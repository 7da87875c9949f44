import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, onTestFinished, vi } from 'vitest';
import { startMlitStandIn, type MlitStandIn } from '../../dev/mlit-stand-in';
import { createProxy, type ProxyOptions } from '../../server/create-proxy';
import { clientOf, OPERATOR_TOKEN } from './client';
import { writeCodeIndex } from './code-index';
import { CODES, countryRows } from './country';
import { buildServer, startServerProcess } from './server-process';

// Whatever these start is cleared away when the test ends.

export async function scratchDir() {
  const dir = await mkdtemp(join(tmpdir(), 'price-map-proxy-'));
  onTestFinished(() => rm(dir, { recursive: true, force: true }));
  return dir;
}

export async function startStandIn(rows = countryRows) {
  const standIn = await startMlitStandIn(rows);
  onTestFinished(standIn.close);
  return standIn;
}

/** The clock runs on from the given time. */
export function travelTo(time: string) {
  const offset = Date.parse(time) - performance.now();
  const now = vi.spyOn(Date, 'now').mockImplementation(() => Math.round(performance.now() + offset));
  onTestFinished(() => now.mockRestore());
}

/** The proxy in this process, with no waits unless `timings` asks for them. */
export async function startProxy(options: Partial<ProxyOptions> & { standIn?: MlitStandIn } = {}) {
  const dir = await scratchDir();
  const standIn = options.standIn ?? (await startStandIn());
  const logged: Record<string, unknown>[] = [];
  const all: ProxyOptions = {
    upstream: { url: standIn.url, key: standIn.key, origin: 'mlit' },
    geoDir: join(dir, 'geo'),
    cacheDir: join(dir, 'cache'),
    operatorToken: OPERATOR_TOKEN,
    log: pino({}, { write: (line) => logged.push(JSON.parse(line)) }),
    ...options,
    timings: { callGapMs: 0, pauseMs: 0, retryMs: 0, refreshRetryMs: 0, ...options.timings },
  };
  if (!options.geoDir) await writeCodeIndex(all.geoDir, CODES);
  const app = await createProxy(all);
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
  });
  return { ...all, ...clientOf(url, all.upstream.origin), url, standIn, logged };
}

/** Bundles the server once for a suite, and gives the command that runs it. */
export async function releasedCommand(municipalityCodes: string[]) {
  const dir = await mkdtemp(join(tmpdir(), 'price-map-server-'));
  afterAll(() => rm(dir, { recursive: true }));
  return [process.execPath, await buildServer(dir, municipalityCodes)];
}

/** The bundled server in a process of its own. `command` ends with its file. */
export async function startReleased(
  command: string[],
  standIn: MlitStandIn,
  env: Record<string, string> = {},
) {
  const dir = await scratchDir();
  const settings = {
    REINFOLIB_URL: standIn.url,
    REINFOLIB_API_KEY: standIn.key,
    CACHE_DIR: dir,
    OPERATOR_TOKEN,
  };
  const server = await startServerProcess(command, { ...settings, ...env }, join(dir, 'log'));
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...server, ...clientOf(server.url, 'mlit') };
}
