import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import path from 'node:path';

/** Serves the preview's production export, with index.html for every deep link. */
const server = fastify();
server.register(fastifyStatic, { root: path.join(__dirname, '../../.cache/preview') });
server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
void server.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8090) });
