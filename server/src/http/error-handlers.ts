import { API_ERROR_STATUSES, type ErrorResponse } from '@remembrance/api/errors';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import { ApiError } from './api-error';

function sendError(
  reply: FastifyReply,
  { code, message }: ErrorResponse,
  status: number = API_ERROR_STATUSES[code],
): FastifyReply {
  return reply.status(status).header('cache-control', 'no-store').send({ code, message });
}

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setNotFoundHandler((_request, reply) =>
    sendError(reply, { code: 'notFound', message: 'No route or file matches the URL' }),
  );

  server.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    if (error instanceof ApiError) {
      if (error.retryAfterSeconds !== undefined) reply.header('retry-after', error.retryAfterSeconds);
      if (error.code === 'notSignedIn') reply.header('www-authenticate', 'Bearer');
      return sendError(reply, error);
    }
    if (error.statusCode === API_ERROR_STATUSES.tooLarge) {
      const message = `The body must be at most ${request.routeOptions.bodyLimit} bytes`;
      return sendError(reply, { code: 'tooLarge', message });
    }
    if (error.statusCode !== undefined && error.statusCode < API_ERROR_STATUSES.internalError) {
      // A 416 from @fastify/static carries its Content-Range in `headers`.
      if ('headers' in error) reply.headers(error.headers as Record<string, string>);
      return sendError(reply, { code: 'invalidRequest', message: error.message }, error.statusCode);
    }
    request.log.error({ err: error }, 'Request failed');
    return sendError(reply, { code: 'internalError', message: 'Internal server error' });
  });
}
