import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(import.meta.dirname, '..');

/** The real geography that the app bundles. Only `npm run geo` writes it. */
export const GENERATED_GEO_DIR = join(PROJECT_ROOT, 'generated', 'geo');

/** Where recordings (`transactions/`) and downloads (`geo/`) are kept. It may be read-only. */
export function dataDir(): string {
  if (process.env.DATA_DIR) return resolve(process.env.DATA_DIR);
  const shared = resolve(PROJECT_ROOT, '..', 'shared');
  const holdsData = ['transactions', 'geo'].some((folder) => existsSync(join(shared, folder)));
  return holdsData ? shared : join(PROJECT_ROOT, 'data');
}
