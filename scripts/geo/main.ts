import { join } from 'node:path';
import { dataDir, GENERATED_GEO_DIR } from '../data-dir';
import { buildGeography } from './build-geography';
import { replaceFolder } from './replace-folder';

await replaceFolder(GENERATED_GEO_DIR, (outDir) =>
  buildGeography({
    sourceDir: join(dataDir(), 'geo'),
    outDir,
    onProgress: (done, total) => console.error(`Built ${done} of ${total} municipalities`),
  }),
);
