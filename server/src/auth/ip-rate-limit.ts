import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { calculateHmac } from './auth-secret';

export const MAX_REQUESTS_PER_IP = 100;
const WINDOW_SECONDS = 3600;

/** The field names of @fastify/rate-limit: the request count, and the milliseconds left in the window. */
interface Counter {
  current: number;
  ttl: number;
}

async function incrementCounter(database: Queryable, ipHmac: Buffer): Promise<Counter | undefined> {
  const { rows } = await database.query<Counter>(
    `INSERT INTO rate_limits AS counter (ip_hmac, request_count, expires_at)
     VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (ip_hmac) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
     RETURNING request_count AS current, (extract(epoch FROM expires_at - now()) * 1000)::integer AS ttl`,
    [ipHmac, WINDOW_SECONDS],
  );
  return rows[0];
}

/** Limits the routes of `scope` together, per IP address. The counters are in PostgreSQL, so instances share them. */
export async function limitRequestsPerIp(
  scope: FastifyInstance,
  database: Queryable,
  authSecret: string,
): Promise<void> {
  class PostgresStore implements FastifyRateLimitStore {
    incr(ipAddress: string, callback: (error: Error | null, counter?: Counter) => void): void {
      incrementCounter(database, calculateHmac(authSecret, 'ip', ipAddress)).then(
        (counter) => callback(null, counter),
        callback,
      );
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await scope.register(rateLimit, {
    store: PostgresStore,
    max: MAX_REQUESTS_PER_IP,
    timeWindow: WINDOW_SECONDS * 1000,
    errorResponseBuilder: () => new ApiError('rateLimited', 'Too many sign-in requests from this IP address'),
  });
}
