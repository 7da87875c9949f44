export interface MlitBody {
  status?: unknown;
  data?: unknown;
  message?: unknown;
}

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
 * Parses a body as it arrives; `null` if it is not JSON. Read whole, Tokyo's 35 MB year takes five times
 * that in memory, and streaming parsers are five times slower than `JSON.parse`. So the text is cut after
 * a `}` and closed with `]}`, which parses only if the cut fell between two rows.
 */
export async function readBody(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<MlitBody | null> {
  const batches: MlitBody[] = [];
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
      batches.push(batch);
      pending = [REOPEN, bytes.subarray(cut + 2)];
      [pendingBytes, cutAtBytes] = [0, BATCH_BYTES];
    } else {
      cutAtBytes *= 2;
    }
  }

  const last = parse(decoder.decode(Buffer.concat(pending)));
  if (!last || batches.length === 0) return last;
  return { ...batches[0], ...last, data: [...batches, last].flatMap(({ data }) => data) };
}
