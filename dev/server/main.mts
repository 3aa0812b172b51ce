import type { Mailer } from '../../server/src/auth/mailer';
import { createServer } from '../../server/src/create-server';
import { exitOnStartupError, listenUntilSignal } from '../../server/src/process-lifecycle';
import { prepareDevMediaDirectory } from '../media/prepare-dev-media-directory';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './databases';

const DATABASE_RETRY_DELAY_MS = 5000;

const consoleMailer: Mailer = {
  sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
};

/** Retries in the background while PostgreSQL is unreachable or refuses, and prints each new cause once. */
async function createDatabaseWithRetry(lastMessage?: string): Promise<void> {
  await createDevDatabaseIfMissing().catch((error: unknown) => {
    const message = `createDevDatabaseIfMissing failed and will be retried: ${String(error)}`;
    if (message !== lastMessage) console.warn(message);
    setTimeout(createDatabaseWithRetry, DATABASE_RETRY_DELAY_MS, message).unref();
  });
}

async function main(): Promise<void> {
  await createDatabaseWithRetry();
  const server = await createServer({
    databaseUrl: DEV_DATABASE_URL,
    authSecret: process.env.AUTH_SECRET ?? 'development',
    mediaDirectory: await prepareDevMediaDirectory(),
    mailer: consoleMailer,
    corsOrigin: '*',
    logger: { level: 'warn' },
  });
  const origin = await listenUntilSignal(server, {
    host: process.env.HOST ?? '127.0.0.1',
    port: Number(process.env.PORT ?? 3000),
  });
  console.log(`The backend is at ${origin}. Sign-in codes are printed here.`);
}

main().catch(exitOnStartupError);
