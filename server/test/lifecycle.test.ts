import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, it } from 'node:test';

import { PRODUCTION_ENTRY_PATH, startServerProcess } from '../../dev/server/server-process';
import { startBackend } from '../../e2e/support/start-backend';
import { readSettings } from '../src/settings';
import { createEmail, setUpBackend } from './support/test-backend';

const backend = await setUpBackend();

const VARIABLES = {
  DATABASE_URL: backend.databaseUrl,
  SMTP_URL: backend.inbox.smtpUrl,
  MAIL_FROM: 'Remembrance <backup@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
  MEDIA_DIRECTORY: backend.mediaDirectory,
};

describe('readSettings', () => {
  for (const name of Object.keys(VARIABLES)) {
    it(`names a missing ${name}`, () => {
      assert.throws(() => readSettings({ ...VARIABLES, [name]: '' }), { message: `${name} is required` });
    });
  }

  for (const name of [...Object.keys(VARIABLES), 'PORT']) {
    it(`names an invalid ${name}`, () => {
      assert.throws(() => readSettings({ ...VARIABLES, [name]: 'invalid' }), new RegExp(`${name} must`));
    });
  }
});

describe('the server process', () => {
  it('reports its health', async () => {
    assert.deepEqual((await backend.server.inject('/health')).json(), { status: 'ok' });
  });

  it('refuses to start with a changed AUTH_SECRET', async () => {
    await assert.rejects(
      startServerProcess(PRODUCTION_ENTRY_PATH, VARIABLES),
      /Exit code 1: .*AUTH_SECRET differs/s,
    );
  });

  it('finishes a request in progress after SIGTERM, then exits with code 0', async (context) => {
    const { origin, child, stopBackend } = await startBackend();
    context.after(stopBackend);
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const request = createRequest(`${origin}/v1/sign-in-challenges`, { method: 'POST', headers });
    await once(request, 'continue');

    child.kill('SIGTERM');
    request.end(JSON.stringify({ email: createEmail() }));

    const [[response], [exitCode]] = await Promise.all([once(request, 'response'), once(child, 'exit')]);
    assert.deepEqual([response.resume().statusCode, exitCode], [202, 0]);
  });
});
