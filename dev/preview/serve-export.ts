import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';
import path from 'node:path';

/** Serves the output of `npm run export -w dev`, with index.html for every deep link. */
export async function serveExport(port: number): Promise<FastifyInstance> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(__dirname, '../../.cache/preview') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await server.listen({ host: '127.0.0.1', port });
  return server;
}
