import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { GEOGRAPHY_VERSION, INDEX_PATH, type IndexFile } from '@/geography/file-formats';
import { GENERATED_GEO_DIR, PROJECT_ROOT } from './data-dir';

function builtVersion(): number | undefined {
  const file = join(GENERATED_GEO_DIR, INDEX_PATH);
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as IndexFile).version : undefined;
}

/** The real geography's folder, built first if missing or of another format. Exits if that fails, as it has said why. */
export function ensureGeography(): string {
  if (builtVersion() !== GEOGRAPHY_VERSION) {
    const { status } = spawnSync('npm run --silent geo', {
      cwd: PROJECT_ROOT,
      shell: true,
      stdio: 'inherit',
    });
    if (status !== 0) process.exit(1);
  }
  return GENERATED_GEO_DIR;
}
