import { join } from 'node:path';
import { buildDist } from './build/build-dist';
import { PROJECT_ROOT } from './data-dir';
import { ensureGeography } from './ensure-geography';
import { replaceFolder } from './geo/replace-folder';

const geoDir = ensureGeography();
console.log('Building the proxy and the web app…');
await replaceFolder(join(PROJECT_ROOT, 'dist'), (outDir) => buildDist(outDir, geoDir));
console.log('Done. Start it with: REINFOLIB_API_KEY=… node dist/server.js');
