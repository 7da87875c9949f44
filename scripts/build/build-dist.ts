import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../data-dir';
import { exportWeb } from './export-web';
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

/** Writes the proxy, the web app and the geography that it serves. */
export async function buildDist(outDir: string, geoDir: string): Promise<void> {
  const [web, geo] = [join(outDir, 'web'), join(outDir, 'geo')];
  await Promise.all([
    bundleServer(outDir),
    exportWeb(web).then(() => precompress(web, 11)),
    cp(geoDir, geo, { recursive: true }).then(() => precompress(geo, 9)),
  ]);
}
