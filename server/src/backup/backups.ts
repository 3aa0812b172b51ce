import type { Session } from '../auth/sessions';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';

const DISPLACED_RETENTION_DAYS = 30;

/** Bounds an account's storage: a write keeps the oldest displaced document and this many of the latest. */
const RECENT_DISPLACED_COUNT = 8;

export interface StoredBackup {
  etag: string;
  document: Buffer;
}

export interface NewBackup extends StoredBackup {
  schemaVersion: number;
}

const CREATE_BACKUP_SQL = `
  INSERT INTO backups (account_id, session_id, etag, schema_version, document)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT DO NOTHING`;

/** The UPDATE locks the current row, so of several concurrent writes only the first finds it still current. */
export const REPLACE_BACKUP_SQL = `
  WITH replaced AS (
    UPDATE backups
    SET retained_until = CASE WHEN session_id = $2 AND NOT $7 THEN now()
                              ELSE now() + interval '${DISPLACED_RETENTION_DAYS} days' END
    WHERE account_id = $1 AND retained_until IS NULL AND etag = $6 AND schema_version <= $4
    RETURNING account_id
  ), displaced AS (
    SELECT id FROM backups WHERE account_id = $1 AND retained_until > now()
  ), retained AS (
    (SELECT id FROM displaced ORDER BY id LIMIT 1)
    UNION (SELECT id FROM displaced ORDER BY id DESC LIMIT ${RECENT_DISPLACED_COUNT})
  ), deleted AS (
    DELETE FROM backups
    WHERE account_id = (SELECT account_id FROM replaced)
      AND retained_until IS NOT NULL AND id NOT IN (SELECT id FROM retained)
  )
  INSERT INTO backups (account_id, session_id, etag, schema_version, document)
  SELECT account_id, $2, $3, $4, $5 FROM replaced`;

/** The displaced documents within their retention time, and the document before the last write. Oldest first. */
const PREVIOUS_BACKUPS_SQL = `
  FROM backups
  WHERE account_id = $1 AND (
    retained_until > now()
    OR id = (SELECT max(id) FROM backups WHERE account_id = $1 AND retained_until IS NOT NULL)
  )
  ORDER BY id`;

export async function readCurrentBackup(
  database: Queryable,
  { accountId }: Session,
): Promise<StoredBackup | undefined> {
  const sql = 'SELECT etag, document FROM backups WHERE account_id = $1 AND retained_until IS NULL';
  return (await database.query<StoredBackup>(sql, [accountId])).rows[0];
}

export async function readPreviousBackup(
  database: Queryable,
  { accountId }: Session,
  index: number,
): Promise<StoredBackup | undefined> {
  const sql = `SELECT etag, document ${PREVIOUS_BACKUPS_SQL} LIMIT 1 OFFSET $2`;
  return (await database.query<StoredBackup>(sql, [accountId, index])).rows[0];
}

export async function listPreviousWriteTimes(database: Queryable, { accountId }: Session): Promise<Date[]> {
  const sql = `SELECT written_at AS "writtenAt" ${PREVIOUS_BACKUPS_SQL}`;
  return (await database.query<{ writtenAt: Date }>(sql, [accountId])).rows.map((row) => row.writtenAt);
}

/**
 * Stores `backup` if the current document has `expectedEtag`. Null expects that there is no document. With
 * `isConflicting`, the replaced document is retained as if another device had written it.
 */
export async function writeBackup(
  database: Queryable,
  session: Session,
  { etag, schemaVersion, document }: NewBackup,
  expectedEtag: string | null,
  { isConflicting }: { isConflicting: boolean },
): Promise<void> {
  const values = [session.accountId, session.id, etag, schemaVersion, document];
  const { rowCount } =
    expectedEtag === null
      ? await database.query(CREATE_BACKUP_SQL, values)
      : await database.query(REPLACE_BACKUP_SQL, [...values, expectedEtag, isConflicting]);
  if (rowCount === 1) return;

  const newerBackups = await database.query(
    'SELECT 1 FROM backups WHERE account_id = $1 AND retained_until IS NULL AND etag = $2 AND schema_version > $3',
    [session.accountId, expectedEtag, schemaVersion],
  );
  throw newerBackups.rowCount === 0
    ? new ApiError('etagMismatch', 'The precondition does not match the stored document')
    : new ApiError(
        'newerVersion',
        `schemaVersion ${schemaVersion} is lower than that of the stored document`,
      );
}
