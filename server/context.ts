import { pino, type Logger } from 'pino';
import type { Origin } from '@/domain/mlit-row';
import { readMunicipalityCodes } from '@/geography/municipality-index';
import { createCounts, type Counts } from './counts';
import { folderReader } from './folder-reader';
import { DEFAULT_TIMINGS, type Timings } from './timings';

export interface Upstream {
  /** The address before `/XIT001`. */
  url: string;
  key: string;
  origin: Origin;
}

export interface ContextOptions {
  upstream: Upstream;
  geoDir: string;
  cacheDir: string;
  timings?: Partial<Timings>;
  /** Without one, nothing is logged. */
  log?: Logger;
}

/** What the parts of one proxy share. */
export interface Context {
  upstream: Upstream;
  cacheDir: string;
  municipalityCodes: ReadonlySet<string>;
  timings: Timings;
  log: Logger;
  counts: Counts;
}

export async function createContext(options: ContextOptions): Promise<Context> {
  const { upstream, geoDir, cacheDir, timings, log = pino({ enabled: false }) } = options;
  const codes = await readMunicipalityCodes(folderReader(geoDir)).catch((cause: Error) => {
    throw new Error(`${geoDir} holds no geography that can be read: ${cause.message}`, { cause });
  });
  return {
    upstream,
    cacheDir,
    municipalityCodes: new Set(codes),
    timings: { ...DEFAULT_TIMINGS, ...timings },
    log,
    counts: createCounts(),
  };
}
