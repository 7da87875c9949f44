import { join, resolve, sep } from 'node:path';
import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ProxyError } from '../proxy-error';
import { pathOf } from './access-log';

/** A missing file must be a 404, not the page: a script or a JSON reader would choke on HTML. */
const NOT_A_SCREEN = /^\/(api|geo|_expo|assets)(\/|$)|\.[a-z]\w+$/;

const asksForScreen = (request: FastifyRequest) =>
  ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(pathOf(request));

/** The geography at `/geo/` and the web app at `/`. A file's `.br` or `.gz` twin is sent where it has one. */
export async function addStaticFiles(app: FastifyInstance, geoDir: string, webDir?: string): Promise<void> {
  await app.register(async (geo) => {
    // For a folder without twins, which only a release build writes.
    await geo.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    await geo.register(fastifyStatic, {
      root: resolve(geoDir),
      prefix: '/geo/',
      preCompressed: true,
      acceptRanges: false,
      decorateReply: false,
      // Revalidated, as one address may serve the sample one day and real outlines the next.
      setHeaders: (reply) => reply.header('cache-control', 'no-cache'),
    });
  });

  if (webDir) {
    const hashedDir = join(resolve(webDir), '_expo', sep);
    await app.register(fastifyStatic, {
      root: resolve(webDir),
      preCompressed: true,
      setHeaders(reply, path) {
        const isHashed = path.startsWith(hashedDir);
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (request, reply) => {
    if (!webDir || !asksForScreen(request)) throw new ProxyError('not-found', 'Nothing is at this address.');
    reply.sendFile('index.html');
  });
}
