import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '../../dev/server/databases';
import {
  PRODUCTION_ENTRY_PATH,
  startServerProcess,
  type ServerProcess,
} from '../../dev/server/server-process';
import { startSmtpInbox, type SmtpInbox } from '../../dev/server/smtp-inbox';

export interface Backend extends Pick<ServerProcess, 'origin' | 'child'> {
  databaseUrl: string;
  inbox: SmtpInbox;
  stopBackend: () => Promise<void>;
}

/** Starts the production server with its own database and SMTP inbox. `mediaDirectory` defaults to an empty one. */
export async function startBackend({ mediaDirectory }: { mediaDirectory?: string } = {}): Promise<Backend> {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const emptyDirectory = await mkdtemp(path.join(tmpdir(), 'remembrance-media-'));
  const inbox = await startSmtpInbox();
  const releaseResources = (): Promise<unknown> =>
    Promise.all([dropDatabase(), inbox.closeInbox(), rm(emptyDirectory, { recursive: true })]);

  const { origin, child, stopProcess } = await startServerProcess(PRODUCTION_ENTRY_PATH, {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'backup@example.com',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory ?? emptyDirectory,
    CORS_ORIGIN: '*',
  }).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  const stopBackend = async (): Promise<void> => {
    await stopProcess();
    await releaseResources();
  };
  return { origin, child, databaseUrl, inbox, stopBackend };
}
