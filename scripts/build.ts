import { join } from 'node:path';
import { exportWeb } from './build/export-web';
import { packageServer } from './build/package-server';
import { PROJECT_ROOT } from './data-dir';
import { ensureGeography } from './ensure-geography';
import { replaceFolder } from './geo/replace-folder';

const geoDir = ensureGeography();
console.log('Building the proxy and the web app…');
await replaceFolder(join(PROJECT_ROOT, 'dist'), async (outDir) => {
  await exportWeb(join(outDir, 'web'));
  await packageServer(outDir, geoDir);
});
console.log('Done. Start it with: REINFOLIB_API_KEY=… node dist/server.js');
