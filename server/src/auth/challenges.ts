import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
  type SessionRequest,
} from '@remembrance/api/sign-in';
import { randomInt, randomUUID } from 'node:crypto';

import type { Database, Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { calculateHmac } from './auth-secret';

const MAX_ATTEMPT_COUNT = 5;
/** For one email address from one IP address, so that another client cannot use up the owner's codes. */
const MAX_DAILY_CODES_PER_CLIENT = 10;
/** For one email address from all IP addresses. With MAX_ATTEMPT_COUNT, it bounds the guesses. */
export const MAX_DAILY_CODES_PER_EMAIL = 100;

function calculateCodeHmac(authSecret: string, { challengeId, code }: SessionRequest): Buffer {
  return calculateHmac(authSecret, 'code', `${challengeId}:${code}`);
}

/** Returns the seconds until `ipHmac` may request another code for `emailHmac`, or 0. */
async function getResendDelaySeconds(
  database: Queryable,
  emailHmac: Buffer,
  ipHmac: Buffer,
): Promise<number> {
  const { rows } = await database.query<{ delaySeconds: number }>(
    `SELECT ceil(extract(epoch FROM greatest(
       statement_timestamp(),
       max(created_at) FILTER (WHERE ip_hmac = $2) + make_interval(secs => $3),
       CASE WHEN count(*) FILTER (WHERE ip_hmac = $2) >= $4
            THEN min(created_at) FILTER (WHERE ip_hmac = $2) + interval '24 hours' END,
       CASE WHEN count(*) >= $5 THEN min(created_at) + interval '24 hours' END
     ) - statement_timestamp()))::integer AS "delaySeconds"
     FROM sign_in_challenges
     WHERE email_hmac = $1 AND created_at > now() - interval '24 hours'`,
    [emailHmac, ipHmac, CODE_RESEND_INTERVAL_SECONDS, MAX_DAILY_CODES_PER_CLIENT, MAX_DAILY_CODES_PER_EMAIL],
  );
  return rows[0]?.delaySeconds ?? 0;
}

/** Stores a challenge with a random code. Rejects with `rateLimited` past the limits of `email`. */
export async function createChallenge(
  database: Database,
  authSecret: string,
  email: string,
  ipAddress: string,
): Promise<SessionRequest> {
  const emailHmac = calculateHmac(authSecret, 'email', email);
  const ipHmac = calculateHmac(authSecret, 'ip', ipAddress);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const challenge = { challengeId: randomUUID(), code };

  const retryAfterSeconds = await database.runTransaction(async (transaction) => {
    // Serializes the requests for one address across all instances.
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [emailHmac.readBigInt64BE()]);
    const delaySeconds = await getResendDelaySeconds(transaction, emailHmac, ipHmac);
    if (delaySeconds === 0) {
      await transaction.query(
        'INSERT INTO sign_in_challenges (id, email_hmac, ip_hmac, code_hmac) VALUES ($1, $2, $3, $4)',
        [challenge.challengeId, emailHmac, ipHmac, calculateCodeHmac(authSecret, challenge)],
      );
    }
    return delaySeconds;
  });
  if (retryAfterSeconds > 0) {
    throw new ApiError('rateLimited', 'Too many codes were requested for this email', { retryAfterSeconds });
  }
  return challenge;
}

export async function deleteChallenge(database: Queryable, challengeId: string): Promise<void> {
  await database.query('DELETE FROM sign_in_challenges WHERE id = $1', [challengeId]);
}

/** Counts one attempt and compares the code in one statement. Returns the HMAC of the verified email. */
export async function verifyChallenge(
  database: Queryable,
  authSecret: string,
  attempt: SessionRequest,
): Promise<Buffer> {
  const { rows } = await database.query<{ emailHmac: Buffer; isCorrect: boolean; attemptCount: number }>(
    `UPDATE sign_in_challenges
     SET attempt_count = attempt_count + 1, is_used = (code_hmac = $2)
     WHERE id = $1 AND NOT is_used AND attempt_count < $3 AND created_at > now() - make_interval(mins => $4)
     RETURNING email_hmac AS "emailHmac", is_used AS "isCorrect", attempt_count AS "attemptCount"`,
    [attempt.challengeId, calculateCodeHmac(authSecret, attempt), MAX_ATTEMPT_COUNT, CODE_LIFETIME_MINUTES],
  );
  const [challenge] = rows;
  if (challenge?.isCorrect) return challenge.emailHmac;
  if (challenge && challenge.attemptCount < MAX_ATTEMPT_COUNT) {
    throw new ApiError('wrongCode', 'code does not match the challenge');
  }
  throw new ApiError('expiredCode', 'The challenge is unknown, expired, used or out of attempts');
}
