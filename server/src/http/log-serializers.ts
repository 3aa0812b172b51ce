import type { FastifyLoggerOptions } from 'fastify';

/** Fastify's defaults would log the client's IP address, the query string and every field of an error. */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
};
