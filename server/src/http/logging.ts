import { LogController, type FastifyLoggerOptions, type FastifyReply, type FastifyRequest } from 'fastify';

/** Fastify's defaults would log the client's IP address, the query string and every field of an error. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
};

/** Logs one line per request, where Fastify's default logs its start and its end. */
export class SingleLineLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, err: error ?? undefined, responseTime: reply.elapsedTime };
    reply.log.info(fields, 'Request completed');
  }
}
