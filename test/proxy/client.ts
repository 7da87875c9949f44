import { expect } from 'vitest';
import type { MlitRow, Origin, PriceCategory } from '@/domain/mlit-row';
import { transactionsPath } from '@/domain/proxy-api';
import type { Quarter } from '@/domain/quarter';
import { unpackBundle } from '@/domain/row-bundle';
import { decodeRows, type RowRange } from '@/domain/row-table';
import type { MlitStandIn } from '../../dev/mlit-stand-in';
import { prefectureYearKey } from '../../server/prefecture-year';

export const OPERATOR_TOKEN = 'token-of-the-operator';

export const withoutBlanks = (row: MlitRow): MlitRow =>
  Object.fromEntries(Object.entries(row).filter(([, value]) => value !== ''));

/** A quarter's rows, or else its status. */
export const contentOf = ({ status, rows }: { status: string; rows?: RowRange }) =>
  rows ? decodeRows(rows).map(withoutBlanks) : status;

/** As `13/2024`, in order of arrival. */
export const callsTo = (standIn: MlitStandIn) => standIn.calls.map(prefectureYearKey);

/** As `502 upstream-failed`. */
export async function refusalOf(request: Promise<Response>) {
  const response = await request;
  const body = await response.json();
  expect(body).toEqual({ error: expect.any(String), message: expect.any(String) });
  expect(response.headers.get('cache-control')).toBe('no-store');
  return `${response.status} ${body.error}`;
}

export function clientOf(url: string, origin: Origin) {
  const get = (path: string, init?: RequestInit) => fetch(url + path, init);
  const pathOf = (municipalityCode: string, quarters: Quarter[], category: PriceCategory = '01') =>
    transactionsPath({ origin, category, municipalityCode }, quarters);
  return {
    get,
    pathOf,
    ask: (code: string, quarters: Quarter[], headers = {}) => get(pathOf(code, quarters), { headers }),
    async search(municipalityCode: string, quarters: Quarter[], category: PriceCategory = '01') {
      const response = await get(pathOf(municipalityCode, quarters, category));
      if (!response.ok) throw new Error(`${response.status}: ${await response.text()}`);
      const bundled = unpackBundle(await response.json(), { origin, category, municipalityCode });
      return Array.from(bundled.values(), contentOf);
    },
    stats: async () =>
      (await get('/api/stats', { headers: { authorization: `Bearer ${OPERATOR_TOKEN}` } })).json(),
  };
}

/** For what happens in the background, with time to spare on a busy machine. */
export const eventually = <T>(read: () => T) => expect.poll(read, { timeout: 20_000 });
