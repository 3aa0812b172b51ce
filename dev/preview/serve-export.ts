import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';
import path from 'node:path';

/** The output of `npm run export -w dev`. */
const EXPORT_DIRECTORY = path.join(__dirname, '../../.cache/preview');

/** Serves an export of the preview, with index.html for every deep link. */
export async function serveExport(
  port: number,
  directory: string = EXPORT_DIRECTORY,
): Promise<FastifyInstance> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.resolve(directory) });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await server.listen({ host: '127.0.0.1', port });
  return server;
}
