import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

const APP_DIR = join(__dirname, '../../../src/app');

/** What Metro's `require.context` gives for `src/app`, with any `extra` routes. */
export function appRoutes(extra: Record<string, object> = {}) {
  const files = readdirSync(APP_DIR, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `./${file.replaceAll(sep, '/')}`);
  const load = (file: string) => extra[file] ?? jest.requireActual(join(APP_DIR, file));
  return Object.assign(load, { keys: () => [...files, ...Object.keys(extra)], resolve: String, id: 'app' });
}
