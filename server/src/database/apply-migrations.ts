import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import type { ClientBase } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Instances that start together wait for one another. */
export async function applyMigrations(client: ClientBase, logger: FastifyBaseLogger): Promise<void> {
  const migrations = await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
}
