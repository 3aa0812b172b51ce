import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { createDocumentDecipher, type CipherParameters } from './document-cipher';
import { IS_RETAINED_SQL } from './retention';

/** pg receives bytea as hexadecimal text, so a whole document would take five times its size in memory. */
const CHUNK_BYTES = 1024 * 1024;

export interface StoredBackup extends CipherParameters {
  id: string;
  sessionId: string;
  etag: string;
  schemaVersion: number;
  byteCount: number;
  writtenAt: Date;
}

const SELECT_BACKUPS_SQL = `
  SELECT id, session_id AS "sessionId", etag, schema_version AS "schemaVersion", nonce, auth_tag AS "authTag",
         octet_length(document) AS "byteCount", written_at AS "writtenAt"
  FROM backups WHERE account_id = $1`;

export async function findCurrentBackup(
  database: Queryable,
  accountId: string,
): Promise<StoredBackup | undefined> {
  const sql = `${SELECT_BACKUPS_SQL} AND retained_until IS NULL`;
  return (await database.query<StoredBackup>(sql, [accountId])).rows[0];
}

/** Oldest first. */
export async function listPreviousBackups(database: Queryable, accountId: string): Promise<StoredBackup[]> {
  const sql = `${SELECT_BACKUPS_SQL} AND ${IS_RETAINED_SQL} ORDER BY id`;
  return (await database.query<StoredBackup>(sql, [accountId])).rows;
}

/** Returns the decrypted and authenticated document in chunks. */
export async function readDocument(
  database: Queryable,
  key: Buffer,
  backup: StoredBackup,
): Promise<Buffer[]> {
  const sql = 'SELECT substring(document FROM $2 + 1 FOR $3) AS chunk FROM backups WHERE id = $1';
  const decipher = createDocumentDecipher(key, backup);
  const chunks: Buffer[] = [];
  for (let offset = 0; offset < backup.byteCount; offset += CHUNK_BYTES) {
    const [row] = (await database.query<{ chunk: Buffer }>(sql, [backup.id, offset, CHUNK_BYTES])).rows;
    if (row === undefined)
      throw new ApiError('rateLimited', 'A write deleted the document during its read', {
        retryAfterSeconds: 1,
      });
    chunks.push(decipher.update(row.chunk));
  }
  decipher.final();
  return chunks;
}
