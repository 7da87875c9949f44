import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

export function pathOf({ url }: FastifyRequest): string {
  const end = url.indexOf('?');
  return end < 0 ? url : url.slice(0, end);
}

/** One line for each request. The query is left out, as a link to the map holds coordinates. */
export class AccessLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply) {
    const { ip, method } = request;
    const ms = Math.round(reply.elapsedTime);
    reply.log.info(
      { ip, method, path: pathOf(request), status: reply.statusCode, ms, reason: error?.message },
      'Request',
    );
  }
}
