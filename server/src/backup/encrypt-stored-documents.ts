import type { Queryable } from '../database/database';
import { deriveDocumentKey, encryptDocument } from './document-cipher';

/** Encrypts the documents of schema version 1, one at a time. An interrupted run continues at the next start. */
export async function encryptStoredDocuments(database: Queryable, authSecret: string): Promise<void> {
  const { rows } = await database.query<{ id: string }>('SELECT id FROM backups WHERE nonce IS NULL');
  for (const { id } of rows) {
    const sql = 'SELECT account_id AS "accountId", document FROM backups WHERE id = $1 AND nonce IS NULL';
    const [row] = (await database.query<{ accountId: string; document: Buffer }>(sql, [id])).rows;
    // Another instance has encrypted or deleted it.
    if (row === undefined) continue;
    const { ciphertext, nonce, authTag } = encryptDocument(
      deriveDocumentKey(authSecret, row.accountId),
      row.document,
    );
    await database.query(
      'UPDATE backups SET document = $2, nonce = $3, auth_tag = $4 WHERE id = $1 AND nonce IS NULL',
      [id, ciphertext, nonce, authTag],
    );
  }
}
