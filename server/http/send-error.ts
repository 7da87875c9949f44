import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ProxyError } from '../proxy-error';

/** Other errors' messages are not passed on: they may quote the request or the server's paths. */
function explain(error: FastifyError | ProxyError): ProxyError {
  if (error instanceof ProxyError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ProxyError('too-large', 'No request to this server takes a body.');
  if (statusCode < 500) return new ProxyError('bad-request', 'The address or a header is malformed.');
  return new ProxyError('internal', 'The server failed. Its log has the cause.');
}

export function sendError(error: FastifyError | ProxyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, statusCode, retryAt } = explain(error);
  if (code === 'internal') request.log.error({ err: error }, 'A request failed');
  if (retryAt) reply.header('retry-after', Math.max(1, Math.ceil((retryAt - Date.now()) / 1000)));
  reply.code(statusCode).header('cache-control', 'no-store').send({ error: code, message });
}
