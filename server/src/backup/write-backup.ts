import type { Session } from '../auth/sessions';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { EncryptedDocument } from './document-cipher';
import { findCurrentBackup } from './read-backups';
import { deleteSupersededBackups, DISPLACED_RETENTION_DAYS } from './retention';

interface BackupWrite extends EncryptedDocument {
  etag: string;
  schemaVersion: number;
  /** The ETag of the current document. Null expects that there is none. */
  expectedEtag: string | null;
  /** Retains the replaced document as if another device had written it. */
  isConflicting: boolean;
}

export function writeBackup(database: Database, session: Session, write: BackupWrite): Promise<void> {
  const { accountId } = session;
  const { etag, schemaVersion, ciphertext, nonce, authTag, expectedEtag, isConflicting } = write;
  return database.runTransaction(async (transaction) => {
    // The lock serializes the account's writes and its deletion across all instances.
    const account = await transaction.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [accountId]);
    if (account.rowCount === 0)
      throw new ApiError('notSignedIn', 'The account was deleted during the request');

    const current = await findCurrentBackup(transaction, accountId);
    if ((current?.etag ?? null) !== expectedEtag)
      throw new ApiError('etagMismatch', 'The precondition does not match the stored document');

    if (current !== undefined) {
      if (schemaVersion < current.schemaVersion)
        throw new ApiError(
          'newerVersion',
          `schemaVersion ${schemaVersion} is lower than that of the stored document`,
        );
      await deleteSupersededBackups(transaction, accountId);
      const isDisplaced = isConflicting || current.sessionId !== session.id;
      await transaction.query(
        'UPDATE backups SET retained_until = now() + make_interval(days => $2) WHERE id = $1',
        [current.id, isDisplaced ? DISPLACED_RETENTION_DAYS : 0],
      );
    }
    await transaction.query(
      `INSERT INTO backups (account_id, session_id, etag, schema_version, document, nonce, auth_tag)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [accountId, session.id, etag, schemaVersion, ciphertext, nonce, authTag],
    );
  });
}
