import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Counts } from '../counts';
import { ProxyError } from '../proxy-error';

const digest = (text: string) => createHash('sha256').update(text).digest();

export function addOperatorRoutes(app: FastifyInstance, counts: Counts, token: string | undefined): void {
  // Says nothing of MLIT: a proxy that can serve its cache is worth keeping in service.
  app.get('/healthz', { config: { rateLimit: false }, logLevel: 'error' }, (_request, reply) => {
    reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });

  app.get('/api/stats', ({ headers }, reply) => {
    if (!token || !timingSafeEqual(digest(headers.authorization ?? ''), digest(`Bearer ${token}`))) {
      throw new ProxyError('forbidden', "This needs the server's OPERATOR_TOKEN as a bearer token.");
    }
    reply.header('cache-control', 'no-store').send({
      uptimeSeconds: Math.round(process.uptime()),
      memory: { bytes: process.memoryUsage.rss(), peakBytes: process.resourceUsage().maxRSS * 1024 },
      ...counts,
    });
  });
}
