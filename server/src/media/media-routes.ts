import fastifyStatic from '@fastify/static';
import { DAILY_FEED_KEY } from '@remembrance/api/daily-feed';
import { EDITION_CATALOG_KEY } from '@remembrance/api/edition-catalog';
import { CATALOG_KEY } from '@remembrance/api/media-catalog';
import type { FastifyInstance } from 'fastify';
import path from 'node:path';

/** Every other file must never change, because Android resumes a download without If-Range. */
const MUTABLE_CACHE_CONTROLS = {
  [CATALOG_KEY]: 'public, max-age=300',
  [DAILY_FEED_KEY]: 'public, max-age=300',
  // Revalidated by its ETag, so that an edition is offered as soon as it is published.
  [EDITION_CATALOG_KEY]: 'public, no-cache',
};
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

export async function registerMediaRoutes(
  scope: FastifyInstance,
  { mediaDirectory }: { mediaDirectory: string },
): Promise<void> {
  const cacheControlsByPath = new Map(
    Object.entries(MUTABLE_CACHE_CONTROLS).map(([mediaKey, value]) => [
      path.resolve(mediaDirectory, mediaKey),
      value,
    ]),
  );
  await scope.register(fastifyStatic, {
    root: path.resolve(mediaDirectory),
    prefix: '/media/',
    index: false,
    dotfiles: 'ignore',
    logLevel: 'warn',
    cacheControl: false,
    setHeaders(reply, filePath) {
      reply.header('cache-control', cacheControlsByPath.get(filePath) ?? IMMUTABLE_CACHE_CONTROL);
      reply.header('x-content-type-options', 'nosniff');
    },
  });
}
