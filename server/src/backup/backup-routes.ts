import {
  MAX_BACKUP_BYTES,
  previousBackupQuerySchema,
  writeBackupQuerySchema,
  type BackupHistory,
} from '@remembrance/api/backup';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { IncomingHttpHeaders } from 'node:http';
import { finished, Readable } from 'node:stream';
import * as v from 'valibot';

import { getSession, requireSession } from '../auth/sessions';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { ValibotTypeProvider } from '../http/validation';
import { deriveDocumentKey, encryptDocument } from './document-cipher';
import { parseDocument } from './parse-document';
import { findCurrentBackup, listPreviousBackups, readDocument, type StoredBackup } from './read-backups';
import { TransferLimiter } from './transfer-limiter';
import { writeBackup } from './write-backup';

interface BackupOptions {
  database: Database;
  authSecret: string;
}

/** Returns the value of If-Match, or null for `If-None-Match: *`. */
function getExpectedEtag(headers: IncomingHttpHeaders): string | null {
  if (headers['if-match'] !== undefined) return headers['if-match'];
  if (headers['if-none-match'] === '*') return null;
  throw new ApiError('preconditionRequired', 'The request needs If-Match or If-None-Match: *');
}

/** A chunked body declares no length. Fastify refuses a body past MAX_BACKUP_BYTES without storing it. */
function getMaxBodyByteCount(headers: IncomingHttpHeaders): number {
  return Math.min(Number(headers['content-length'] ?? Infinity), MAX_BACKUP_BYTES);
}

export async function registerBackupRoutes(
  scope: FastifyInstance,
  { database, authSecret }: BackupOptions,
): Promise<void> {
  const transferLimiter = new TransferLimiter();

  /** The database work of a response, which holds its document even after the client has disconnected. */
  const databaseTasks = new WeakMap<FastifyReply, Promise<unknown>>();

  function trackDatabaseTask<Result>(reply: FastifyReply, task: Promise<Result>): Promise<Result> {
    databaseTasks.set(reply, task);
    return task;
  }

  /** Reserves `byteCount` until the response has ended and its database task has settled. */
  function startTransfer(reply: FastifyReply, byteCount: number): void {
    const { accountId } = getSession(reply.request);
    const releaseBytes = transferLimiter.reserveBytes({ accountId, byteCount });
    finished(reply.raw, () => void Promise.allSettled([databaseTasks.get(reply)]).then(releaseBytes));
  }

  async function sendBackup(reply: FastifyReply, backup: StoredBackup | undefined): Promise<FastifyReply> {
    if (backup === undefined) throw new ApiError('noBackup', 'The account has no such backup');
    startTransfer(reply, backup.byteCount);
    const key = deriveDocumentKey(authSecret, getSession(reply.request).accountId);
    const chunks = await trackDatabaseTask(reply, readDocument(database, key, backup));
    return reply
      .type('application/json; charset=utf-8')
      .headers({ etag: backup.etag, 'content-length': backup.byteCount })
      .send(Readable.from(chunks));
  }

  requireSession(scope, database);
  // The document is stored and hashed as the bytes that were sent.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  const routes = scope.withTypeProvider<ValibotTypeProvider>();

  routes.get('/v1/backup', async (request, reply) =>
    sendBackup(reply, await findCurrentBackup(database, getSession(request).accountId)),
  );

  routes.put(
    '/v1/backup',
    {
      bodyLimit: MAX_BACKUP_BYTES,
      schema: { querystring: writeBackupQuerySchema, body: v.instance(Buffer) },
      preParsing: async (request, reply) => startTransfer(reply, getMaxBodyByteCount(request.headers)),
    },
    async (request, reply) => {
      const session = getSession(request);
      const expectedEtag = getExpectedEtag(request.headers);
      const { etag, schemaVersion } = parseDocument(request.body);
      const encryptedDocument = encryptDocument(
        deriveDocumentKey(authSecret, session.accountId),
        request.body,
      );
      const write = { ...encryptedDocument, ...request.query, etag, schemaVersion, expectedEtag };
      await trackDatabaseTask(reply, writeBackup(database, session, write));
      return reply
        .status(expectedEtag === null ? 201 : 204)
        .header('etag', etag)
        .send();
    },
  );

  routes.get(
    '/v1/backup/previous',
    { schema: { querystring: previousBackupQuerySchema } },
    async (request, reply) => {
      const backups = await listPreviousBackups(database, getSession(request).accountId);
      return sendBackup(reply, backups[request.query.index]);
    },
  );

  routes.get('/v1/backup/history', async (request): Promise<BackupHistory> => {
    const backups = await listPreviousBackups(database, getSession(request).accountId);
    return { writeTimes: backups.map(({ writtenAt }) => writtenAt.toISOString()) };
  });
}
