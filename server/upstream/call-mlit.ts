import type { Context } from '../context';
import type { PrefectureYear } from '../prefecture-year';
import { ProxyError } from '../proxy-error';
import { readBody, type RowListener } from './read-body';

const KEY_HEADER = 'ocp-apim-subscription-key';
/** With status 404, this message alone means "no data". */
const NO_DATA_MESSAGE = '検索結果がありません。';

/** `Retry-After`, which is seconds or a date, in epoch milliseconds. */
function readRetryAfter(headers: Headers): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const time = /^\d+(\.\d+)?$/.test(value) ? Date.now() + Number(value) * 1000 : Date.parse(value);
  return Number.isFinite(time) ? time : undefined;
}

async function send(
  { upstream, timings }: Context,
  { prefecture, year }: PrefectureYear,
  stop: AbortSignal,
  onRow: RowListener,
) {
  const timeout = AbortSignal.timeout(timings.callTimeoutMs);
  try {
    const response = await fetch(`${upstream.url}/XIT001?year=${year}&area=${prefecture}`, {
      headers: { [KEY_HEADER]: upstream.key },
      // Following a redirect would hand the key to another address.
      redirect: 'manual',
      signal: AbortSignal.any([stop, timeout]),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response.body ?? [], onRow),
    };
  } catch (error) {
    if (timeout.aborted) throw new ProxyError('upstream-timeout', 'MLIT did not answer in time.');
    // Only the code is passed on, as a message may quote the request's headers.
    const code = (error as { cause?: { code?: string } }).cause?.code ?? 'no reason given';
    throw new ProxyError('upstream-failed', `The connection to MLIT failed (${code}).`);
  }
}

/** One call. Ends once every row has come, or MLIT has said that there are none; else a `ProxyError`. */
export async function callMlit(
  context: Context,
  id: PrefectureYear,
  stop: AbortSignal,
  onRow: RowListener,
): Promise<void> {
  const { status, headers, body } = await send(context, id, stop, onRow);
  if (status === 200 && body?.status === 'OK' && Array.isArray(body.data)) return;
  if (status === 404 && body?.message === NO_DATA_MESSAGE) return;

  const retryAt = readRetryAfter(headers);
  const pauseEnd = retryAt ?? Date.now() + context.timings.pauseMs;
  if (status === 401 || status === 403) {
    throw new ProxyError('key-rejected', `MLIT rejects this server's API key (${status}).`, pauseEnd);
  }
  if (status === 429 || retryAt !== undefined) {
    throw new ProxyError('upstream-busy', `MLIT asks for a pause (${status}).`, pauseEnd);
  }
  const fault = status === 200 ? 'something other than rows' : `status ${status}`;
  throw new ProxyError('upstream-failed', `MLIT answered with ${fault}.`);
}
