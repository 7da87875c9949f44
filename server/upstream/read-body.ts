export interface MlitBody {
  status?: unknown;
  data?: unknown;
  message?: unknown;
}

export type RowListener = (row: unknown) => void;

const BATCH_BYTES = 48 * 1024;
const REOPEN = Buffer.from('{"data":[');
const decoder = new TextDecoder();

function parse(text: string): MlitBody | null {
  try {
    return JSON.parse(text) as MlitBody | null;
  } catch {
    return null;
  }
}

/**
 * Hands a body's rows to `onRow` as they arrive, and gives the rest of it; `null` if it is not JSON.
 *
 * Read whole, Tokyo's 35 MB year takes several times that in memory, and a streaming parser is five times
 * slower than `JSON.parse`. So the text is cut after a `}` and closed with `]}`, which parses only if the
 * cut fell between two rows.
 */
export async function readBody(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  onRow: RowListener,
): Promise<MlitBody | null> {
  const body: MlitBody = {};
  function take(batch: MlitBody) {
    if (Array.isArray(batch.data)) for (const row of batch.data.splice(0)) onRow(row);
    return Object.assign(body, batch);
  }

  let pending: Uint8Array[] = [];
  let [pendingBytes, cutAtBytes] = [0, BATCH_BYTES];

  for await (const chunk of chunks) {
    pending.push(chunk);
    pendingBytes += chunk.length;
    if (pendingBytes < cutAtBytes) continue;

    const bytes = Buffer.concat(pending);
    const cut = bytes.lastIndexOf('},');
    const batch = parse(`${decoder.decode(bytes.subarray(0, cut + 1))}]}`);
    if (batch && Object.keys(batch).at(-1) === 'data') {
      take(batch);
      pending = [REOPEN, bytes.subarray(cut + 2)];
      [pendingBytes, cutAtBytes] = [0, BATCH_BYTES];
    } else {
      cutAtBytes *= 2;
    }
  }

  const last = parse(decoder.decode(Buffer.concat(pending)));
  return last && take(last);
}
