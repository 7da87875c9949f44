import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { yearOf } from '@/domain/quarter';
import { createLog } from './create-log';
import { createProxy, type ProxyOptions } from './create-proxy';
import { readSettings } from './settings';
import { lastEndedQuarter } from './store/calendar';
import { FIRST_YEAR, warmCache } from './warm';

type Options = ProxyOptions & ReturnType<typeof readSettings>;

const USAGE = `Usage:
  node server.js                    serves the app and its data
  node server.js warm [FIRST_YEAR]  fills the cache for the whole country`;

async function serve(options: Options, nextSignal: () => Promise<string>): Promise<void> {
  const log = createLog(options.logLevel);
  const proxy = await createProxy({ ...options, log });
  await proxy.listen({ port: options.port, host: options.host });
  log.info({ signal: await nextSignal() }, 'Stopping');
  await proxy.close();
}

async function warm(options: Options, from = String(FIRST_YEAR)): Promise<void> {
  const [fromYear, lastYear] = [Number(from), yearOf(lastEndedQuarter())];
  if (!Number.isInteger(fromYear) || fromYear < FIRST_YEAR || fromYear > lastYear) {
    throw new Error(`The first year to fetch must be from ${FIRST_YEAR} to ${lastYear}.`);
  }
  const log = pino({ level: 'warn' }, process.stderr);
  const missing = await warmCache({ ...options, log }, fromYear, (step) => {
    console.log(
      `[${step.done}/${step.total}] ${step.year}, prefecture ${step.prefecture}: ${step.failure ?? 'ready'}`,
    );
  });
  if (missing > 0)
    throw new Error(`${missing} prefecture-years are missing. Run warm again to fetch only those.`);
  console.log(`The cache in ${options.cacheDir} is complete.`);
}

/** `distDir` holds `geo/` and `web/`. Rejects with a message for the operator. */
export async function runCommand(
  [command, ...rest]: string[],
  distDir: string,
  nextSignal: () => Promise<string>,
): Promise<void> {
  if (command === '--help') return console.log(USAGE);
  if (command && (command !== 'warm' || rest.length > 1)) throw new Error(USAGE);

  const options = {
    ...readSettings(process.env),
    geoDir: join(distDir, 'geo'),
    webDir: join(distDir, 'web'),
  };
  await mkdir(options.cacheDir, { recursive: true })
    .then(() => access(options.cacheDir, constants.W_OK))
    .catch((cause: Error) => {
      throw new Error(`CACHE_DIR must be a folder that can be written to: ${cause.message}`, { cause });
    });
  await (command ? warm(options, rest[0]) : serve(options, nextSignal));
}
