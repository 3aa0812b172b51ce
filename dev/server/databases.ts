import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQL_STATE = '3D000';

/** The development database. Tests and benchmarks create their own databases on the same server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@127.0.0.1:5432/remembrance_dev`;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery(databaseUrl: string, sql: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database, which every server has. */
export function runMaintenanceQuery(sql: string): Promise<QueryResult> {
  return runQuery(getDatabaseUrl('postgres'), sql);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  await runQuery(DEV_DATABASE_URL, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== UNKNOWN_DATABASE_SQL_STATE) throw error;
    const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
    return runMaintenanceQuery(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<unknown>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `remembrance_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    dropDatabase: () => runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
