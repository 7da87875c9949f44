import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import fresh from 'fresh';
import pTimeout from 'p-timeout';
import { ANALYTICS_EVENTS, eventPath, META_PATH, type MetaReply } from '@/domain/proxy-api';
import { quarterKey } from '@/domain/quarter';
import type { Context } from '../context';
import { TOKYO } from '../prefecture-year';
import { ProxyError } from '../proxy-error';
import { newestQuarter } from '../store/newest-quarter';
import { createYearStore } from '../store/year-store';
import { readQuery } from './read-query';
import { createReplyCache, uncompressed, type PreparedReply } from './reply-cache';

function answer({ headers }: FastifyRequest, reply: FastifyReply, prepared: PreparedReply) {
  const { body, isComplete, expiresAt } = prepared;
  reply.header('vary', 'accept-encoding');
  if (isComplete) {
    const maxAge = Math.max(0, Math.round((expiresAt - Date.now()) / 1000));
    reply.header('etag', body.etag).header('cache-control', `public, max-age=${maxAge}`);
    if (fresh(headers, { etag: body.etag })) return reply.code(304).send();
  } else {
    reply.header('cache-control', 'no-store');
  }
  const encoding = negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip']);
  reply.type('application/json; charset=utf-8');
  if (!encoding) return uncompressed(body);
  reply.header('content-encoding', encoding);
  return body[encoding];
}

/** What the app calls. docs/proxy-api.md is the reference. */
export function addApiRoutes(app: FastifyInstance, context: Context): void {
  const { counts, timings, upstream } = context;
  const store = createYearStore(context);
  const replies = createReplyCache(context, store);
  app.addHook('onClose', async () => {
    replies.close();
    await store.close();
  });

  /** The work goes on after the 503, so a later attempt collects it. */
  const patiently = <T>(work: Promise<T>) =>
    pTimeout(work, {
      milliseconds: timings.patienceMs,
      fallback(): never {
        throw new ProxyError('still-fetching', 'Still fetching from MLIT. Ask again.', Date.now());
      },
    });

  app.get<{ Params: { code: string }; Querystring: Record<string, unknown> }>(
    '/api/transactions/:code',
    (request, reply) => {
      const prepared = replies.find(request.url);
      if (prepared) return answer(request, reply, prepared);
      const query = readQuery(context, request.params.code, request.query);
      return patiently(replies.get(query)).then((built) => answer(request, reply, built));
    },
  );

  app.get(META_PATH, async (_request, reply): Promise<MetaReply> => {
    const newest = await patiently(newestQuarter(store, TOKYO));
    if (newest === null) throw new ProxyError('upstream-failed', 'MLIT has no rows for Tokyo in any year.');
    // The app asks again when it learns that the origin has changed, and must get the new one.
    reply.header('cache-control', 'no-cache');
    return { origin: upstream.origin, newestQuarter: quarterKey(newest) };
  });

  for (const event of ANALYTICS_EVENTS) {
    // Kept out of the access log, which would tie an event to an address.
    app.post(eventPath(event), { logLevel: 'error' }, (_request, reply) => {
      counts.events[event] = (counts.events[event] ?? 0) + 1;
      reply.code(204).send();
    });
  }
}
