import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { generateSW } from 'workbox-build';
import { PROJECT_ROOT } from '../data-dir';
import { copyMapWorker, EXPO_CLI } from '../expo-cli';

const SECONDS_PER_DAY = 86_400;

/** Writes the web app, with a service worker that lets it open offline. */
export async function exportWeb(webDir: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', webDir],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await rm(join(webDir, 'metadata.json'), { force: true });
  await copyMapWorker(webDir);

  const { warnings } = await generateSW({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /^_expo\//,
    swDest: join(webDir, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|geo|healthz)\b/],
    // Sales are not here: the app keeps them in its own cache, which knows their age and origin.
    runtimeCaching: [
      {
        urlPattern: /\/geo\//,
        handler: 'NetworkFirst',
        options: { cacheName: 'geography', networkTimeoutSeconds: 3 },
      },
      {
        urlPattern: /^https:\/\/cyberjapandata\.gsi\.go\.jp\//,
        handler: 'CacheFirst',
        options: {
          cacheName: 'tiles',
          expiration: { maxEntries: 500, maxAgeSeconds: 30 * SECONDS_PER_DAY, purgeOnQuotaError: true },
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
