import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool, type PoolClient, type QueryResult, type QueryResultRow } from 'pg';

import { ApiError } from '../http/api-error';

export const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 20_000;

/** SQLSTATE: connection exception, insufficient resources, operator intervention, read-only transaction. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57|25006)/;

export interface Queryable {
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<QueryResult<Row>>;
}

export class DatabaseUnavailableError extends ApiError {
  constructor() {
    super('databaseUnavailable', 'The database is unavailable');
  }
}

/** A connection pool that rejects with DatabaseUnavailableError during an outage and recovers after it. */
export class Database implements Queryable {
  private readonly pool: Pool;
  private initialization: Promise<void> | undefined;
  private isAvailable = true;

  /** `initializeSchema` runs before the first query, and again before each query until it has succeeded. */
  constructor(
    databaseUrl: string,
    private readonly logger: FastifyBaseLogger,
    private readonly initializeSchema: (client: PoolClient) => Promise<void>,
  ) {
    this.pool = new Pool({
      connectionString: databaseUrl,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    // An "error" event without a listener ends the process. The pool listens to idle clients only.
    const logDisconnection = (error: Error): void =>
      logger.debug({ err: error }, 'PostgreSQL connection closed');
    this.pool.on('error', logDisconnection);
    this.pool.on('connect', (client) => client.on('error', logDisconnection));
  }

  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<QueryResult<Row>> {
    return this.runOnConnection((connection) => connection.query<Row>(sql, values));
  }

  /** A rejection of `operation` closes the connection, which rolls the transaction back. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    return this.runOnConnection(async (connection) => {
      await connection.query('BEGIN');
      const result = await operation(connection);
      await connection.query('COMMIT');
      return result;
    });
  }

  closePool(): Promise<void> {
    return this.pool.end();
  }

  private async runOnConnection<Result>(
    operation: (connection: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch((error: Error) => this.throwUnavailable(error));
    try {
      await this.initializeOnce(client);
      const result = await operation({
        query: (sql, values) =>
          client.query(sql, values).catch((error: Error) => this.throwQueryError(error)),
      });
      client.release();
      if (!this.isAvailable) this.logger.warn('PostgreSQL is available again');
      this.isAvailable = true;
      return result;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }

  private initializeOnce(client: PoolClient): Promise<void> {
    this.initialization ??= this.initializeSchema(client).catch((error: unknown) => {
      this.initialization = undefined;
      throw error;
    });
    return this.initialization;
  }

  private throwQueryError(error: Error): never {
    // pg reports a closed socket or a timeout as a plain Error.
    if (error instanceof DatabaseError && !UNAVAILABLE_SQL_STATE.test(error.code ?? '')) throw error;
    this.throwUnavailable(error);
  }

  private throwUnavailable({ message, code }: NodeJS.ErrnoException): never {
    if (this.isAvailable) {
      this.logger.error(
        `PostgreSQL is unreachable (${message || code}): only /media is served until it answers`,
      );
    }
    this.isAvailable = false;
    throw new DatabaseUnavailableError();
  }
}
