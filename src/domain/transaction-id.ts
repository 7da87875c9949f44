import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { MLIT_FIELDS, type MlitRow, type PriceCategory } from './mlit-row';
import { parseQuarterKey, quarterKey, type Quarter } from './quarter';

/**
 * The fields that tell one sale from another. `DistrictCode` may change when MLIT updates its data;
 * the other three are spelled in more than one way, so the id holds them in one clean form instead.
 */
export const HASHED_FIELDS = MLIT_FIELDS.filter(
  (field) => !['DistrictCode', 'MunicipalityCode', 'Period', 'PriceCategory'].includes(field),
);

const HASH_BYTES = 8;

/** What to fetch to find a sale. */
export interface SaleAddress {
  municipalityCode: string;
  quarter: Quarter;
  category: PriceCategory;
}

/** `13120-2024Q2-01-9f2c4e7a1b3d5f60-0`. `occurrence` counts the identical rows before this one. */
export function transactionId(address: SaleAddress, row: MlitRow, occurrence: number): string {
  const fields = JSON.stringify(HASHED_FIELDS.map((field) => row[field] ?? ''));
  const hash = bytesToHex(sha256(utf8ToBytes(fields)).subarray(0, HASH_BYTES));
  return [address.municipalityCode, quarterKey(address.quarter), address.category, hash, occurrence].join(
    '-',
  );
}

export function addressOfId(id: string): SaleAddress | null {
  const [, municipalityCode, key = '', category] = /^(\d{5})-(\w{6})-(0[12])-[\da-f]{16}-\d+$/.exec(id) ?? [];
  const quarter = parseQuarterKey(key);
  if (!municipalityCode || quarter === null) return null;
  return { municipalityCode, quarter, category: category as PriceCategory };
}
