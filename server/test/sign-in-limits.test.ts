import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_DAILY_CODES_PER_EMAIL } from '../src/auth/challenges';
import { MAX_REQUESTS_PER_IP } from '../src/auth/ip-rate-limit';
import { deleteExpiredRows } from '../src/database/schedule-cleanup';
import { countStatus, createEmail, runConcurrently, setUpBackend } from './support/test-backend';

const backend = await setUpBackend();
const { requestCode, startChallenge, backdateChallenges, queryDatabase } = backend;

describe('limits per address', () => {
  it('sends one code a minute across two instances', async () => {
    const instances = [backend, await backend.startInstance()];
    const email = createEmail();

    const responses = await runConcurrently(8, (index) => instances[index % 2].requestCode({ email }));

    assert.deepEqual([countStatus(responses, 202), countStatus(responses, 429)], [1, 7]);
  });

  it('refuses the eleventh code until the first is a day old', async () => {
    const email = createEmail();
    for (let index = 0; index < 10; index++) {
      await requestCode({ email });
      await backdateChallenges('1 hour');
    }

    const response = await requestCode({ email });

    assert.equal(response.statusCode, 429);
    assert.equal(Math.round(Number(response.headers['retry-after']) / 3600), 14);
  });

  it('sends a code to the owner after another client has requested ten', async () => {
    const email = createEmail();
    for (let index = 0; index < 10; index++) {
      await backdateChallenges('1 minute');
      await requestCode({ email }, { remoteAddress: '192.0.2.1' });
    }

    assert.equal((await requestCode({ email }, { remoteAddress: '192.0.2.2' })).statusCode, 202);
  });

  it('counts an IPv6 /64 network as one client', async () => {
    const email = createEmail();
    await requestCode({ email }, { remoteAddress: '2001:db8::1' });

    assert.equal((await requestCode({ email }, { remoteAddress: '2001:db8::2' })).statusCode, 429);
  });

  it('limits the codes of all clients together', async () => {
    const instance = await backend.startInstance({ mailer: { sendCode: async () => undefined } });
    const email = createEmail();

    const responses = await runConcurrently(MAX_DAILY_CODES_PER_EMAIL + 1, (index) =>
      instance.requestCode({ email }, { remoteAddress: `192.0.2.${index}` }),
    );

    assert.equal(countStatus(responses, 202), MAX_DAILY_CODES_PER_EMAIL);
  });

  it('deletes only the challenges that are more than a day old', async () => {
    await startChallenge();
    await backdateChallenges('2 hours');
    const { challengeId } = await startChallenge();
    await backdateChallenges('23 hours');

    await deleteExpiredRows({ query: queryDatabase });

    assert.deepEqual((await queryDatabase('SELECT id FROM sign_in_challenges')).rows, [{ id: challengeId }]);
  });
});

describe('limit per IP address', () => {
  const requestCodeAs = (instance, clientAddress: string) =>
    instance.requestCode({ email: createEmail() }, { headers: { 'x-forwarded-for': clientAddress } });

  async function exhaustLimit(instance, clientAddress: string) {
    await requestCodeAs(instance, clientAddress);
    await queryDatabase('UPDATE rate_limits SET request_count = $1', [MAX_REQUESTS_PER_IP]);
  }

  it('ignores X-Forwarded-For from an untrusted address', async () => {
    const instance = await backend.startInstance({ trustedProxies: '192.0.2.200' });
    await exhaustLimit(instance, '192.0.2.1');

    const response = await requestCodeAs(instance, '192.0.2.2');

    assert.equal(response.statusCode, 429);
    assert.ok(Number(response.headers['retry-after']) > 3500);
  });

  it('counts each client of a loopback proxy separately by default', async () => {
    await exhaustLimit(backend, '192.0.2.1');

    assert.equal((await requestCodeAs(backend, '192.0.2.2')).statusCode, 202);
  });

  it('ignores an address that the client put before the one from the proxy', async () => {
    await exhaustLimit(backend, '192.0.2.1');

    assert.equal((await requestCodeAs(backend, '192.0.2.2, 192.0.2.1')).statusCode, 429);
  });

  it('starts a new count after the window', async () => {
    await exhaustLimit(backend, '192.0.2.1');
    await queryDatabase('UPDATE rate_limits SET expires_at = now()');

    assert.equal((await requestCodeAs(backend, '192.0.2.1')).statusCode, 202);
  });
});
