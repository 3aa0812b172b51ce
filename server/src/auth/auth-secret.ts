import { createHmac } from 'node:crypto';

import type { Queryable } from '../database/database';

/** `purpose` separates the domains, so that equal values of different kinds have different HMACs. */
export function calculateHmac(
  authSecret: string,
  purpose: 'email' | 'code' | 'ip' | 'fingerprint',
  value: string,
): Buffer {
  return createHmac('sha256', authSecret).update(`${purpose}:${value}`).digest();
}

/** Stores the fingerprint of `authSecret` in a new database, and rejects if a different one is stored. */
export async function verifyAuthSecret(database: Queryable, authSecret: string): Promise<void> {
  const fingerprint = calculateHmac(authSecret, 'fingerprint', '');
  await database.query('INSERT INTO auth_secret (fingerprint) VALUES ($1) ON CONFLICT DO NOTHING', [
    fingerprint,
  ]);
  const { rowCount } = await database.query('SELECT 1 FROM auth_secret WHERE fingerprint = $1', [
    fingerprint,
  ]);
  if (rowCount === 0) {
    throw new Error(
      'AUTH_SECRET differs from the one that this database was created with. ' +
        'Set the original value: no existing backup can be found without it.',
    );
  }
}
