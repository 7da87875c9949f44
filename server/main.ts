import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { serve, warm } from './commands';
import { readSettings } from './settings';

const USAGE = `Usage:
  node server.js                    serves the app and its data
  node server.js warm [FIRST_YEAR]  fills the cache for the whole country`;

async function main([command, ...rest]: string[]) {
  if (command === '--help') return console.log(USAGE);
  if (command && (command !== 'warm' || rest.length > 1)) throw new Error(USAGE);

  const options = {
    ...readSettings(process.env),
    geoDir: join(import.meta.dirname, 'geo'),
    webDir: join(import.meta.dirname, 'web'),
  };
  await mkdir(options.cacheDir, { recursive: true })
    .then(() => access(options.cacheDir, constants.W_OK))
    .catch((cause: Error) => {
      throw new Error(`CACHE_DIR must be a folder that can be written to: ${cause.message}`, { cause });
    });
  await (command ? warm(options, rest[0]) : serve(options));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
