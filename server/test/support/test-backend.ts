import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach } from 'node:test';

import { createTemporaryDatabase, runQuery } from '../../../dev/server/databases';
import { startSmtpInbox } from '../../../dev/server/smtp-inbox';
import { createSmtpMailer } from '../../src/auth/mailer';
import { createServer, type ServerOptions } from '../../src/create-server';

export const createEmail = () => `${randomUUID()}@example.com`;

export const createDocument = (name: string, schemaVersion = 1) => JSON.stringify({ schemaVersion, name });

export const countStatus = (responses, status: number) =>
  responses.filter((response) => response.statusCode === status).length;

export const runConcurrently = <Result>(count: number, operation: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => operation(index)));

/** A signed-in phone. */
export function createDevice(server, token: string) {
  const sendRequest = (method: string, url: string, headers = {}, body?: string | Buffer) =>
    server.inject({ method, url, body, headers: { authorization: `Bearer ${token}`, ...headers } });
  const putBackup = (body: string | Buffer | undefined, precondition: object = { 'if-none-match': '*' }) =>
    sendRequest('PUT', '/v1/backup', { 'content-type': 'application/json', ...precondition }, body);
  const readBackup = () => sendRequest('GET', '/v1/backup');
  const replaceBackup = async (body: string) =>
    putBackup(body, { 'if-match': (await readBackup()).headers.etag });
  return { token, sendRequest, putBackup, readBackup, replaceBackup };
}

/** Creates a database, an SMTP inbox, a media directory and one server instance for the tests of a file. */
export async function setUpBackend() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'remembrance-media-'));
  const inbox = await startSmtpInbox();
  const servers = [];
  const queryDatabase = (sql: string, values?: unknown[]) => runQuery(databaseUrl, sql, values);

  after(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await Promise.all([dropDatabase(), inbox.closeInbox(), rm(mediaDirectory, { recursive: true })]);
  });
  beforeEach(() => queryDatabase('DELETE FROM rate_limits'));

  /** Moves every challenge back in time by a PostgreSQL `interval`. */
  const backdateChallenges = (interval: string) =>
    queryDatabase('UPDATE sign_in_challenges SET created_at = created_at - $1::interval', [interval]);

  async function startInstance(options: Partial<ServerOptions> = {}) {
    const logLines: string[] = [];
    const server = await createServer({
      databaseUrl,
      mediaDirectory,
      authSecret: 'test secret',
      mailer: createSmtpMailer(inbox.smtpUrl, 'backup@example.com'),
      logger: { stream: { write: (line) => logLines.push(line) } },
      ...options,
    });
    servers.push(server);

    const requestCode = (body: object, request = {}) =>
      server.inject({ method: 'POST', url: '/v1/sign-in-challenges', body, ...request });
    const submitCode = (body: object) => server.inject({ method: 'POST', url: '/v1/sessions', body });
    const startChallenge = async (email = createEmail()) => {
      const { challengeId } = (await requestCode({ email })).json();
      return { challengeId, code: inbox.readCode(email.trim().toLowerCase()) };
    };
    const signIn = async (email = createEmail()) => {
      await backdateChallenges('1 minute');
      return createDevice(server, (await submitCode(await startChallenge(email))).json().token);
    };
    return { server, logLines, requestCode, submitCode, startChallenge, signIn };
  }

  const instance = await startInstance();
  return {
    ...instance,
    databaseUrl,
    mediaDirectory,
    inbox,
    queryDatabase,
    backdateChallenges,
    startInstance,
  };
}
