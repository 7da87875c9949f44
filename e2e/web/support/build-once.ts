import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSampleGeography } from '../../../dev/backend';
import { exportWeb } from '../../../scripts/build/export-web';
import { dataDir } from '../../../scripts/data-dir';
import { buildGeography } from '../../../scripts/geo/build-geography';
import { hasRealData } from '../../../test/real-data';
import { builtDir } from './built-dir';

/** Saitama and Tokyo. */
const REAL_PREFECTURES = ['11', '13'];

/** Builds the web app and the geography. Set `E2E_BUILD_DIR` to keep them from one run to the next. */
export default async function buildOnce() {
  const isKept = !!process.env.E2E_BUILD_DIR;
  process.env.E2E_BUILD_DIR ??= await mkdtemp(join(tmpdir(), 'price-map-e2e-'));
  const build = (name: string, into: (dir: string) => Promise<unknown>) =>
    existsSync(builtDir(name)) || into(builtDir(name));

  await Promise.all([
    build('web', exportWeb),
    build('sample', buildSampleGeography),
    hasRealData &&
      build('real-geo', (outDir) =>
        buildGeography({ sourceDir: join(dataDir(), 'geo'), outDir, prefectures: REAL_PREFECTURES }),
      ),
  ]);
  return () => isKept || rm(builtDir(''), { recursive: true });
}
