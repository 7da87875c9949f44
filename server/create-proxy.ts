import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { createContext, type ContextOptions } from './context';
import { AccessLog } from './http/access-log';
import { addApiRoutes } from './http/api-routes';
import { addGuards } from './http/guards';
import { addOperatorRoutes } from './http/operator-routes';
import { sendError } from './http/send-error';
import { addStaticFiles } from './http/static-files';

export interface ProxyOptions extends ContextOptions {
  /** The web app's export. Without it, only the API and the geography are served. */
  webDir?: string;
  /** Addresses or ranges, with commas between, whose `X-Forwarded-For` is believed. */
  trustProxy?: string;
  /** For each client address. */
  requestsPerMinute?: number;
  /** Opens `/api/stats`. */
  operatorToken?: string;
}

/** The whole server, ready to `listen`. Its `close` lets the requests under way finish. */
export async function createProxy(options: ProxyOptions): Promise<FastifyInstance> {
  const context = await createContext(options);
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    logController: new AccessLog(),
    // With one line for each request, a logger that numbers requests would only cost time.
    childLoggerFactory: (log, bindings, route) => (route.level ? log.child(bindings, route) : log),
    trustProxy: options.trustProxy ?? false,
    requestTimeout: 10_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);

  // Node closes only the connections that are idle at the outset; the others would be kept alive.
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(sweep));
  });

  await addGuards(app, options.requestsPerMinute);
  addApiRoutes(app, context);
  addOperatorRoutes(app, context.counts, options.operatorToken);
  await addStaticFiles(app, options.geoDir, options.webDir);
  return app;
}
