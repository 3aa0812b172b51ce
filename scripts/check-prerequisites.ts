import { DEV_DATABASE_URL, runMaintenanceQuery } from '../dev/server/databases';
import { findChromium } from './find-chromium';

async function checkPostgres(): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    'SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)',
  );
  if (rowCount === 0) throw new Error('the role lacks CREATEDB');
}

findChromium();
checkPostgres().catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(
    `PostgreSQL is not usable at ${URL.parse(DEV_DATABASE_URL)?.host ?? 'DATABASE_URL'} (${message || code}): ` +
      'start it, or set DATABASE_URL to a server and a role that can create databases.',
  );
  process.exitCode = 1;
});
