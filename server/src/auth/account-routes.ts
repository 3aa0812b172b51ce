import type { FastifyInstance } from 'fastify';

import type { Queryable } from '../database/database';
import { getSession, requireSession } from './sessions';

export async function registerAccountRoutes(
  scope: FastifyInstance,
  { database }: { database: Queryable },
): Promise<void> {
  requireSession(scope, database);

  scope.delete('/v1/sessions/current', async (request, reply) => {
    await database.query('DELETE FROM sessions WHERE id = $1', [getSession(request).id]);
    return reply.status(204).send();
  });

  scope.delete('/v1/account', async (request, reply) => {
    // The deletion cascades to sessions and backups.
    await database.query(
      `WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING email_hmac)
       DELETE FROM sign_in_challenges WHERE email_hmac IN (SELECT email_hmac FROM account)`,
      [getSession(request).accountId],
    );
    return reply.status(204).send();
  });
}
