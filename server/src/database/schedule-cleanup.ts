import type { FastifyInstance } from 'fastify';

import { deleteExpiredBackups } from '../backup/retention';
import { DatabaseUnavailableError, type Queryable } from './database';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Deletes the rows that no rate limit counts any more, and the documents past their retention time. */
export async function deleteExpiredRows(database: Queryable): Promise<void> {
  await database.query(`DELETE FROM sign_in_challenges WHERE created_at < now() - interval '24 hours'`);
  await database.query('DELETE FROM rate_limits WHERE expires_at < now()');
  await deleteExpiredBackups(database);
}

export function scheduleCleanup(server: FastifyInstance, database: Queryable): void {
  const interval = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      if (!(error instanceof DatabaseUnavailableError)) server.log.error({ err: error }, 'Cleanup failed');
    });
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(interval));
}
