import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { ProxyError } from '../proxy-error';

/** Room for 500 phones behind one carrier's address, each making the largest search, with retries. */
const DEFAULT_REQUESTS_PER_MINUTE = 15_000;

const TILE_HOST = 'https://cyberjapandata.gsi.go.jp';

// Whatever needs HTTPS is left to the server in front, so that the app works over plain HTTP on a LAN.
const protectPage = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:', TILE_HOST],
      // MapLibre loads its images with `fetch`.
      connectSrc: ["'self'", 'data:', 'blob:', TILE_HOST],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

export async function addGuards(app: FastifyInstance, requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE) {
  app.addHook('onRequest', (request, reply, done) => {
    // The data is public and there are no cookies, so any page may ask.
    reply.header('access-control-allow-origin', '*').header('x-content-type-options', 'nosniff');
    // A page's other protections mean nothing on JSON, and would outweigh a small reply.
    if (request.url.startsWith('/api/')) done();
    else protectPage(request.raw, reply.raw, () => done());
  });
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: 60_000,
    // One client's allowance has no place in a reply that shared caches keep.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { after }) =>
      new ProxyError('rate-limited', `Too many requests from this address. Try again in ${after}.`),
  });
  app.options('*', (_request, reply) => {
    reply.code(204).headers({ 'access-control-allow-headers': '*', 'access-control-max-age': 86_400 }).send();
  });

  // HTTP clients label even an empty POST, each in its own way.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: 1 }, (_request, _body, done) => done(null));
}
