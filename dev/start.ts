import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import getPort, { portNumbers } from 'get-port';
import type { Origin } from '@/domain/mlit-row';
import { PROJECT_ROOT } from '../scripts/data-dir';
import { ensureGeography } from '../scripts/ensure-geography';
import { copyMapWorker, DEV_SERVER_NODE_OPTIONS, EXPO_CLI } from '../scripts/expo-cli';
import { startBackend } from './backend';
import { listRecordings, recordingsDir } from './recordings';

const EXPO_ROOT = join(import.meta.dirname, 'expo');

const DESCRIPTIONS: Record<Origin, string> = {
  mlit: 'live from MLIT',
  recordings: `recorded, from ${recordingsDir()}`,
  sample: 'an invented sample of Tokyo (set REINFOLIB_API_KEY for real ones)',
};

function findOrigin(): Origin {
  if (process.env.REINFOLIB_API_KEY) return 'mlit';
  return listRecordings(recordingsDir()).length > 0 ? 'recordings' : 'sample';
}

const origin = findOrigin();
const proxyPort = Number(process.env.PORT) || (await getPort({ port: portNumbers(8787, 8887) }));
const backend = await startBackend({
  origin,
  geoDir: origin === 'sample' ? undefined : ensureGeography(),
  port: proxyPort,
  // Like Metro, it listens to the local network, so that a phone can reach it.
  host: process.env.HOST ?? '0.0.0.0',
});

const publicDir = join(EXPO_ROOT, 'public');
await cp(join(PROJECT_ROOT, 'public'), publicDir, { recursive: true });
await copyMapWorker(publicDir);

const webPort = await getPort({ port: portNumbers(8081, 8181) });
console.log(`
  Transactions  ${DESCRIPTIONS[origin]}
  Proxy         port ${proxyPort}
  Web app       http://localhost:${webPort}
`);

const expo = spawn(
  process.execPath,
  [...DEV_SERVER_NODE_OPTIONS, EXPO_CLI, 'start', '--port', String(webPort), ...process.argv.slice(2)],
  {
    cwd: EXPO_ROOT,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      // Metro cannot give an address to a lazy bundle that lies outside this Expo root.
      EXPO_NO_METRO_LAZY: '1',
      REINFOLIB_API_KEY: undefined,
      EXPO_PUBLIC_DEV_PROXY_PORT: String(proxyPort),
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

const [exitCode] = (await once(expo, 'exit')) as [number | null];
await backend.close();
process.exitCode = exitCode ?? 0;
