import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { MlitRow, PriceCategory } from '@/domain/mlit-row';
import { parseQuarterKey, quarterKey, type Quarter } from '@/domain/quarter';
import { dataDir } from '../scripts/data-dir';

export const recordingsDir = (): string => join(dataDir(), 'transactions');

export const categoryOf = (row: MlitRow): PriceCategory =>
  row.PriceCategory === '成約価格情報' ? '02' : '01';

/** The recorded replies in a folder laid out as `<prefecture>/<quarter>.json.gz`, in order. */
export function listRecordings(dir: string): { prefecture: string; quarter: Quarter }[] {
  if (!existsSync(dir)) return [];
  return readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .sort()
    .flatMap((path) => {
      const [, prefecture, key = ''] = /^(\d\d)[\\/](\w+)\.json\.gz$/.exec(path) ?? [];
      const quarter = parseQuarterKey(key);
      return prefecture && quarter !== null ? [{ prefecture, quarter }] : [];
    });
}

/** A prefecture's rows for a quarter, in both price categories. A missing file means that there are none. */
export function readRecording(dir: string, prefecture: string, quarter: Quarter): MlitRow[] {
  const path = join(dir, prefecture, `${quarterKey(quarter)}.json.gz`);
  if (!existsSync(path)) return [];
  return (JSON.parse(gunzipSync(readFileSync(path)).toString()) as { data: MlitRow[] }).data;
}
