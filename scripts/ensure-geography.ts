import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { INDEX_PATH } from '@/geography/file-formats';
import { GENERATED_GEO_DIR, PROJECT_ROOT } from './data-dir';

/** The folder of the real geography, built first if it is missing. Exits if that fails, as it has said why. */
export function ensureGeography(): string {
  if (!existsSync(join(GENERATED_GEO_DIR, INDEX_PATH))) {
    const { status } = spawnSync('npm run --silent geo', {
      cwd: PROJECT_ROOT,
      shell: true,
      stdio: 'inherit',
    });
    if (status !== 0) process.exit(1);
  }
  return GENERATED_GEO_DIR;
}
