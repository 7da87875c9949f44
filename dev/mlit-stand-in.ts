import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { MlitRow } from '@/domain/mlit-row';
import { quarterOf, type Quarter } from '@/domain/quarter';
import { readMunicipalityCode } from '@/domain/read-field';
import { prefectureCodeOf } from '@/geography/file-formats';
import type { PrefectureYear } from '../server/prefecture-year';
import { FAULTS, GZIPPED_JSON, type Fault, type FaultName } from './mlit-stand-in-faults';
import { categoryOf } from './recordings';

/** A prefecture's rows for a quarter, in both price categories. */
export type RowsOf = (prefecture: string, quarter: Quarter) => MlitRow[];

export interface StandInCall extends PrefectureYear {
  query: Record<string, string | undefined>;
  /** When it arrived, in epoch milliseconds. */
  at: number;
}

export interface MlitStandIn {
  /** The address before `/XIT001`. */
  url: string;
  /** The one key that it accepts. */
  key: string;
  /** Every call so far, refused ones too. */
  calls: StandInCall[];
  /** Set this to make it slow. */
  delayMs: number;
  /** Set this to make every call fail, or to choose call by call. */
  fault: FaultName | ((call: StandInCall) => FaultName | Fault | null) | null;
  close(): Promise<void>;
}

function isSound({ year = '', quarter = '1', area, city, priceClassification = '01' }: StandInCall['query']) {
  const hasPlace = city ? /^\d{5}$/.test(city) : /^\d\d$/.test(area ?? '');
  return hasPlace && /^\d{4}$/.test(year) && /^[1-4]$/.test(quarter) && /^0[12]$/.test(priceClassification);
}

function selectRows(rowsOf: RowsOf, { prefecture, year, query }: StandInCall): MlitRow[] {
  const { quarter, city, priceClassification } = query;
  return (quarter ? [Number(quarter)] : [1, 2, 3, 4])
    .flatMap((number) => rowsOf(prefecture, quarterOf(year, number)))
    .filter((row) => !city || readMunicipalityCode(row.MunicipalityCode ?? '') === city)
    .filter((row) => !priceClassification || categoryOf(row) === priceClassification);
}

/** A server on loopback that answers as MLIT's XIT001 does. */
export async function startMlitStandIn(rowsOf: RowsOf): Promise<MlitStandIn> {
  async function answer(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url ?? '/', standIn.url);
    const query: StandInCall['query'] = Object.fromEntries(searchParams);
    const prefecture = query.area ?? prefectureCodeOf(query.city ?? '');
    const call = { prefecture, year: Number(query.year), query, at: Date.now() };
    standIn.calls.push(call);
    const fault = typeof standIn.fault === 'function' ? standIn.fault(call) : standIn.fault;
    await sleep(standIn.delayMs, undefined, { ref: false });

    if (pathname !== '/XIT001') return FAULTS['wrong-path'](response, '');
    if (request.headers['ocp-apim-subscription-key'] !== standIn.key) {
      return FAULTS['key-rejected'](response, '');
    }
    if (!isSound(query)) return FAULTS['bad-request'](response, '');

    const data = selectRows(rowsOf, call);
    const body = JSON.stringify(
      data.length > 0 ? { status: 'OK', data } : { message: '検索結果がありません。' },
    );
    if (fault) return (typeof fault === 'string' ? FAULTS[fault] : fault)(response, body);
    const bytes = await promisify(gzip)(body, { level: 1 });
    response.writeHead(data.length > 0 ? 200 : 404, GZIPPED_JSON).end(bytes);
  }

  const server = createServer((request, response) => {
    answer(request, response).catch((error: unknown) => {
      console.error('The stand-in for MLIT failed:', error);
      response.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn: MlitStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    key: 'key-of-the-stand-in',
    calls: [],
    delayMs: 0,
    fault: null,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
