import { promisify } from 'node:util';
import { brotliCompress, constants, gunzip, gzip } from 'node:zlib';
import etagOf from 'etag';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { transactionsPath } from '@/domain/proxy-api';
import { packBundle } from '@/domain/row-bundle';
import type { Context } from '../context';
import { readQuarters, type QuartersQuery } from '../store/read-quarters';
import type { YearStore } from '../store/year-store';

const MEMORY_BYTES = 32 * 2 ** 20;
const MAX_AGE_MS = 60 * 60 * 1000;
/** 10 saves a seventh of the bytes and takes ten times as long. 11 saves next to nothing more. */
const BROTLI_QUALITY = { quick: 5, best: 10 };
const MAX_WAITING_TO_SHRINK = 40;

interface Body {
  /** Weak, as every encoding shares it. */
  etag: string;
  gzip: Buffer;
  br: Buffer;
  quality: keyof typeof BROTLI_QUALITY;
}

export interface PreparedReply {
  body: Body;
  /** No quarter failed. */
  isComplete: boolean;
  /** Epoch milliseconds. */
  expiresAt: number;
}

/** Not kept: it is five times the size, and hardly any client wants it. */
export const uncompressed = (body: Body): Promise<Buffer> => promisify(gunzip)(body.gzip);

const brotli = (bytes: Buffer, quality: Body['quality']) =>
  promisify(brotliCompress)(bytes, {
    params: {
      [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY[quality],
      // 64 KB. Repeats lie within one column, so larger windows and blocks would only take memory.
      [constants.BROTLI_PARAM_LGWIN]: 16,
      [constants.BROTLI_PARAM_LGBLOCK]: 16,
      [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length,
    },
  });

async function compress(identity: Buffer, old: Body | undefined): Promise<Body> {
  const etag = etagOf(identity, { weak: true });
  if (old?.etag === etag) return old;
  const [gzipped, br] = await Promise.all([promisify(gzip)(identity), brotli(identity, 'quick')]);
  return { etag, gzip: gzipped, br, quality: 'quick' };
}

/** Replies that are ready to send, each built once however many ask for it. */
export function createReplyCache({ counts, timings, log }: Context, store: YearStore) {
  const shrinking = new PQueue({ concurrency: 1 });
  const replies = new LRUCache<string, PreparedReply, QuartersQuery>({
    maxSize: MEMORY_BYTES,
    // A small buffer is a view that keeps a larger allocation alive.
    sizeCalculation: ({ body }) => body.gzip.buffer.byteLength + body.br.buffer.byteLength,
    ignoreFetchAbort: true,
    async fetchMethod(_key, old, { context: query }) {
      const { found, isComplete, expiresAt } = await readQuarters(store, timings, query);
      const body = await compress(Buffer.from(JSON.stringify(packBundle(query.scope, found))), old?.body);
      // One made of stale years stands for a moment only, until their refresh may have come.
      const lifeMs = Math.min(Math.max(expiresAt - Date.now(), timings.retryMs), MAX_AGE_MS);
      return { body, isComplete, expiresAt: isComplete ? Date.now() + lifeMs : 0 };
    },
  });

  /** A reply that is asked for again earns the best compression. Nobody waits for it. */
  function shrinkLater(body: Body) {
    if (body.quality === 'best' || shrinking.size >= MAX_WAITING_TO_SHRINK) return;
    body.quality = 'best';
    shrinking
      .add(async () => (body.br = await brotli(await uncompressed(body), 'best')))
      .catch((err: unknown) => log.error({ err }, 'A reply could not be compressed further'));
  }

  /** By its address as the app writes it, which spares a repeated request even its parsing. */
  function find(path: string): PreparedReply | undefined {
    const reply = replies.get(path);
    if (!reply || reply.expiresAt <= Date.now()) return undefined;
    counts.replies.hits++;
    shrinkLater(reply.body);
    return reply;
  }

  return {
    find,

    async get(query: QuartersQuery): Promise<PreparedReply> {
      const path = transactionsPath(query.scope, query.quarters);
      const reply = find(path);
      if (reply) return reply;
      counts.replies.misses++;
      return replies.forceFetch(path, { context: query, forceRefresh: true });
    },

    close: () => shrinking.clear(),
  };
}
