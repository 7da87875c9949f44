import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Origin } from '@/domain/mlit-row';
import { createProxy, type ProxyOptions } from '../server/create-proxy';
import { readSettings } from '../server/settings';
import { startMlitStandIn, type MlitStandIn, type RowsOf } from './mlit-stand-in';
import { readRecording, recordingsDir } from './recordings';
import { writeSampleSources } from './sample/geography-sources';
import { sampleRows } from './sample/transactions';

export interface BackendOptions extends Partial<Omit<ProxyOptions, 'upstream'>> {
  /** `mlit` is the service itself, with the key, address and cache folder of the settings. */
  origin: Origin;
  /** A free one by default. */
  port?: number;
  /** Loopback by default. */
  host?: string;
  /** For `recordings`; `DATA_DIR/transactions` by default. */
  recordingsDir?: string;
  /** What the stand-in serves in place of the recordings or the sample. */
  rows?: RowsOf;
}

export interface Backend {
  url: string;
  /** Absent for `mlit`. */
  standIn?: MlitStandIn;
  close(): Promise<void>;
}

/** A stand-in needs no sparing, and is asked again as soon as it has recovered. */
const STAND_IN_TIMINGS = { callGapMs: 0, pauseMs: 0, retryMs: 0 };

/** Builds the invented geography inside `dir`, and gives its folder. */
export async function buildSampleGeography(dir: string): Promise<string> {
  const [sourceDir, outDir] = [join(dir, 'sources'), join(dir, 'geo')];
  writeSampleSources(sourceDir);
  // mapshaper is slow to load, and many callers bring their own geography.
  const { buildGeography } = await import('../scripts/geo/build-geography');
  await buildGeography({ sourceDir, outDir });
  return outDir;
}

function rowsFor(options: BackendOptions): RowsOf {
  if (options.rows) return options.rows;
  if (options.origin === 'sample') return sampleRows;
  return (prefecture, quarter) =>
    readRecording(options.recordingsDir ?? recordingsDir(), prefecture, quarter);
}

/** The real proxy, in front of MLIT or of a stand-in. Without `geoDir` it serves the invented geography. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { origin, port = 0, host = '127.0.0.1' } = options;
  const scratch = await mkdtemp(join(tmpdir(), 'price-map-backend-'));
  const standIn = origin === 'mlit' ? undefined : await startMlitStandIn(rowsFor(options));
  const cleanUp = () => Promise.all([standIn?.close(), rm(scratch, { recursive: true, force: true })]);

  try {
    const proxy = await createProxy({
      ...(standIn
        ? { upstream: { url: standIn.url, key: standIn.key, origin }, cacheDir: join(scratch, 'cache') }
        : readSettings(process.env)),
      ...options,
      geoDir: options.geoDir ?? (await buildSampleGeography(scratch)),
      timings: { ...(standIn && STAND_IN_TIMINGS), ...options.timings },
    });
    const url = await proxy.listen({ port, host });
    const close = async () => {
      proxy.server.close().closeAllConnections();
      await proxy.close();
      await cleanUp();
    };
    return { url, standIn, close };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
