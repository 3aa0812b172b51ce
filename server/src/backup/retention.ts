import type { Queryable } from '../database/database';

export const DISPLACED_RETENTION_DAYS = 30;

/** Bounds an account's storage: a write keeps the oldest displaced document and this many of the latest. */
const RECENT_DISPLACED_COUNT = 8;

/** Matches a displaced document within its retention time, and the document before an account's last write. */
export const IS_RETAINED_SQL = `(
  retained_until > now()
  OR id = (SELECT max(id) FROM backups AS replaced
           WHERE replaced.account_id = backups.account_id AND replaced.retained_until IS NOT NULL)
)`;

export async function deleteExpiredBackups(database: Queryable): Promise<void> {
  await database.query(`DELETE FROM backups WHERE retained_until IS NOT NULL AND NOT ${IS_RETAINED_SQL}`);
}

/** Deletes the previous documents that the next write of `accountId` supersedes. */
export async function deleteSupersededBackups(database: Queryable, accountId: string): Promise<void> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM backups WHERE account_id = $1 AND retained_until > now() ORDER BY id',
    [accountId],
  );
  const retainedIds = [...rows.slice(0, 1), ...rows.slice(-RECENT_DISPLACED_COUNT)].map(({ id }) => id);
  await database.query(
    'DELETE FROM backups WHERE account_id = $1 AND retained_until IS NOT NULL AND id <> ALL ($2)',
    [accountId, retainedIds],
  );
}
