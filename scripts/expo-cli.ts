import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const { resolve } = createRequire(import.meta.url);

/** To be run by Node. */
export const EXPO_CLI = resolve('expo/bin/cli');

/** Node's options for Expo's dev server, which on Node 20 would fail at its first rebuild. */
export const DEV_SERVER_NODE_OPTIONS = ['--require', resolve('core-js/stable/promise/with-resolvers')];

/** MapLibre loads its worker by address, so the file must be served beside the page. */
export const copyMapWorker = (webDir: string): Promise<void> =>
  cp(resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), join(webDir, 'maplibre-gl-worker.mjs'));
