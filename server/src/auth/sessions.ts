import type { FastifyInstance, FastifyRequest } from 'fastify';
import { hash, randomBytes } from 'node:crypto';

import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';

const TOKEN_BYTES = 32;

export const FIND_SESSION_SQL = 'SELECT id, account_id AS "accountId" FROM sessions WHERE token_hash = $1';

/** pg returns bigint columns as strings. */
export interface Session {
  id: string;
  accountId: string;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns a new bearer token for the account of `emailHmac`, which is created if it does not exist. */
export async function createSession(database: Queryable, emailHmac: Buffer): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  // DO NOTHING would return no row for an existing account.
  await database.query(
    `WITH account AS (
       INSERT INTO accounts (email_hmac) VALUES ($1)
       ON CONFLICT (email_hmac) DO UPDATE SET email_hmac = excluded.email_hmac
       RETURNING id
     )
     INSERT INTO sessions (account_id, token_hash) SELECT id, $2 FROM account`,
    [emailHmac, hashToken(token)],
  );
  return token;
}

async function findSession(database: Queryable, authorizationHeader = ''): Promise<Session | undefined> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (token === undefined) return undefined;
  return (await database.query<Session>(FIND_SESSION_SQL, [hashToken(token)])).rows[0];
}

/** Makes every route of `scope` answer 401 without a valid token, before the body is read. */
export function requireSession(scope: FastifyInstance, database: Queryable): void {
  scope.decorateRequest('session', null);
  scope.addHook('onRequest', async (request) => {
    const session = await findSession(database, request.headers.authorization);
    if (session === undefined) {
      throw new ApiError('notSignedIn', 'The Authorization header must contain a valid bearer token');
    }
    request.setDecorator('session', session);
  });
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}
