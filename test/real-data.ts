import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { listRecordings, recordingsDir } from '../dev/recordings';
import { dataDir } from '../scripts/data-dir';

/** Tests on real data are skipped without it, unless `REQUIRE_REAL_DATA` makes that a failure. */
export const hasRealData =
  listRecordings(recordingsDir()).length > 0 && existsSync(join(dataDir(), 'geo', 'small-areas'));

if (process.env.REQUIRE_REAL_DATA && !hasRealData) {
  throw new Error(`REQUIRE_REAL_DATA is set, but ${dataDir()} lacks transactions/ or geo/.`);
}
