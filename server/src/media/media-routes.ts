import fastifyStatic from '@fastify/static';
import { DAILY_FEED_KEY } from '@remembrance/api/daily-feed';
import { CATALOG_KEY } from '@remembrance/api/media-catalog';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';

/** Every other file must never change, because Android resumes a download without If-Range. */
const MUTABLE_FILES = [CATALOG_KEY, DAILY_FEED_KEY];

const MUTABLE_CACHE_CONTROL = 'public, max-age=300';
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

export async function registerMediaRoutes(
  scope: FastifyInstance,
  { mediaDirectory }: { mediaDirectory: string },
): Promise<void> {
  const mutablePaths = new Set(MUTABLE_FILES.map((file) => path.resolve(mediaDirectory, file)));
  await scope.register(fastifyStatic, {
    root: path.resolve(mediaDirectory),
    prefix: '/media/',
    index: false,
    dotfiles: 'ignore',
    logLevel: 'warn',
    cacheControl: false,
    setHeaders(reply, filePath) {
      reply.header(
        'cache-control',
        mutablePaths.has(filePath) ? MUTABLE_CACHE_CONTROL : IMMUTABLE_CACHE_CONTROL,
      );
      reply.header('x-content-type-options', 'nosniff');
    },
  });
}
