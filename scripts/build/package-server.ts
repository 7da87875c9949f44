import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../data-dir';
import { precompress } from './precompress';

/** One file that needs no `node_modules`. */
async function bundleServer(outDir: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['server/main.ts'],
    outfile: join(outDir, 'server.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Bundled CommonJS libraries still `require` Node's own modules.
    banner: {
      js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
    },
  });
  await writeFile(join(outDir, 'package.json'), '{ "private": true, "type": "module" }\n');
}

/** Adds the proxy and its geography to a folder that holds the web app in `web/`. */
export async function packageServer(outDir: string, geoDir: string): Promise<void> {
  const geo = join(outDir, 'geo');
  await cp(geoDir, geo, { recursive: true });
  await Promise.all([bundleServer(outDir), precompress(join(outDir, 'web'), 11), precompress(geo, 9)]);
}
