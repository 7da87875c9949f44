import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { yearOf } from '@/domain/quarter';
import { createLog } from './create-log';
import { createProxy, type ProxyOptions } from './create-proxy';
import type { readSettings } from './settings';
import { lastEndedQuarter } from './store/calendar';
import { DEFAULT_TIMINGS } from './timings';
import { FIRST_YEAR, warmCache } from './warm';

type Options = ProxyOptions & ReturnType<typeof readSettings>;

export async function serve(options: Options): Promise<void> {
  const log = createLog(options.logLevel);
  const proxy = await createProxy({ ...options, log });
  await proxy.listen({ port: options.port, host: options.host });
  closeWithGrace({ delay: DEFAULT_TIMINGS.patienceMs + 3000, logger: log }, async ({ signal, err }) => {
    log[err ? 'fatal' : 'info']({ signal, err }, 'Stopping');
    await proxy.close();
  });
}

export async function warm(options: Options, from = String(FIRST_YEAR)): Promise<void> {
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
