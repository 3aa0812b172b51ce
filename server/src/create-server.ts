import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './auth/account-routes';
import { verifyAuthSecret } from './auth/auth-secret';
import type { Mailer } from './auth/mailer';
import { registerSignInRoutes } from './auth/sign-in-routes';
import { registerBackupRoutes } from './backup/backup-routes';
import { encryptStoredDocuments } from './backup/encrypt-stored-documents';
import { applyMigrations } from './database/apply-migrations';
import { Database, DatabaseUnavailableError } from './database/database';
import { scheduleCleanup } from './database/schedule-cleanup';
import { registerErrorHandlers } from './http/error-handlers';
import { LOG_SERIALIZERS, SingleLineLogController } from './http/logging';
import { compileValidator } from './http/validation';
import { registerMediaRoutes } from './media/media-routes';

/** For every route but PUT /v1/backup. */
const MAX_BODY_BYTES = 2048;
/** The largest document takes 18 minutes at 256 kbit/s. */
const REQUEST_TIMEOUT_MS = 1_200_000;
const IDLE_TIMEOUT_MS = 30_000;

export interface ServerOptions {
  databaseUrl: string;
  authSecret: string;
  mediaDirectory: string;
  mailer: Mailer;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. The default is loopback. */
  trustedProxies?: string;
  /** Closes a connection that has moved no byte for this long. */
  idleTimeoutMs?: number;
  /** The browser origin that may call the server. Phones need none. */
  corsOrigin?: string;
  logger?: { level?: string; stream?: { write(line: string): void } };
}

/** Rejects if a migration fails or `authSecret` has changed, but not if PostgreSQL is unreachable. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, authSecret, mediaDirectory, mailer, trustedProxies, corsOrigin, logger } = options;
  const server = fastify({
    logger: { ...logger, serializers: LOG_SERIALIZERS },
    logController: new SingleLineLogController(),
    trustProxy: trustedProxies ?? 'loopback',
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: options.idleTimeoutMs ?? IDLE_TIMEOUT_MS,
  });
  const database = new Database(databaseUrl, server.log, async (client) => {
    await applyMigrations(client, server.log);
    await verifyAuthSecret(client, authSecret);
    await encryptStoredDocuments(client, authSecret);
  });
  server.addHook('onClose', () => database.closePool());
  scheduleCleanup(server, database);
  server.setValidatorCompiler(compileValidator);
  registerErrorHandlers(server);

  if (corsOrigin !== undefined) {
    await server.register(cors, {
      origin: corsOrigin,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['ETag', 'Retry-After', 'Content-Range'],
    });
  }
  await server.register(registerMediaRoutes, { mediaDirectory });
  await server.register(async (api) => {
    await api.register(helmet);
    api.addHook('onRequest', async (_request, reply) => {
      // A proxy that compresses a response also changes its ETag.
      reply.header('cache-control', 'no-store, no-transform');
    });
    api.get('/health', { logLevel: 'warn' }, async () => {
      await database.query('SELECT 1');
      return { status: 'ok' };
    });
    await api.register(registerSignInRoutes, { database, authSecret, mailer });
    await api.register(registerAccountRoutes, { database });
    await api.register(registerBackupRoutes, { database, authSecret });
  });

  await database.query('SELECT 1').catch(async (error: unknown) => {
    if (error instanceof DatabaseUnavailableError) return;
    await server.close();
    throw error;
  });
  return server;
}
