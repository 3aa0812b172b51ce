import {
  MAX_BACKUP_BYTES,
  previousBackupQuerySchema,
  versionedDocumentSchema,
  writeBackupQuerySchema,
  type BackupHistory,
} from '@remembrance/api/backup';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import assert from 'node:assert';
import { isUtf8 } from 'node:buffer';
import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { getSession, requireSession } from '../auth/sessions';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import {
  listPreviousWriteTimes,
  readCurrentBackup,
  readPreviousBackup,
  writeBackup,
  type NewBackup,
  type StoredBackup,
} from './backups';

function parseBackup(document: unknown): NewBackup {
  try {
    assert(Buffer.isBuffer(document) && isUtf8(document));
    // JSON syntax is ASCII, so Latin-1 gives the same structure without the cost of decoding Arabic text.
    const { schemaVersion } = versionedDocumentSchema.parse(JSON.parse(document.toString('latin1')));
    return { document, schemaVersion, etag: `"${hash('sha256', document)}"` };
  } catch {
    throw new ApiError(
      'invalidRequest',
      'The body must be a UTF-8 JSON object with an integer schemaVersion',
    );
  }
}

/** Returns the value of If-Match, or null for `If-None-Match: *`. */
function getExpectedEtag(headers: IncomingHttpHeaders): string | null {
  if (headers['if-match'] !== undefined) return headers['if-match'];
  if (headers['if-none-match'] === '*') return null;
  throw new ApiError('preconditionRequired', 'The request needs If-Match or If-None-Match: *');
}

function sendBackup(reply: FastifyReply, backup: StoredBackup | undefined): FastifyReply {
  if (backup === undefined) throw new ApiError('noBackup', 'The account has no such backup');
  return reply.type('application/json; charset=utf-8').header('etag', backup.etag).send(backup.document);
}

export async function registerBackupRoutes(
  scope: FastifyInstance,
  { database }: { database: Queryable },
): Promise<void> {
  requireSession(scope, database);
  // The document is stored and hashed as the bytes that were sent.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  const routes = scope.withTypeProvider<ZodTypeProvider>();

  routes.get('/v1/backup', async (request, reply) =>
    sendBackup(reply, await readCurrentBackup(database, getSession(request))),
  );

  routes.put(
    '/v1/backup',
    { bodyLimit: MAX_BACKUP_BYTES, schema: { querystring: writeBackupQuerySchema } },
    async (request, reply) => {
      const expectedEtag = getExpectedEtag(request.headers);
      const backup = parseBackup(request.body);
      await writeBackup(database, getSession(request), backup, expectedEtag, request.query);
      return reply
        .status(expectedEtag === null ? 201 : 204)
        .header('etag', backup.etag)
        .send();
    },
  );

  routes.get(
    '/v1/backup/previous',
    { schema: { querystring: previousBackupQuerySchema } },
    async (request, reply) =>
      sendBackup(reply, await readPreviousBackup(database, getSession(request), request.query.index)),
  );

  routes.get('/v1/backup/history', async (request): Promise<BackupHistory> => {
    const writeTimes = await listPreviousWriteTimes(database, getSession(request));
    return { writeTimes: writeTimes.map((time) => time.toISOString()) };
  });
}
