import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_DAILY_CODES_PER_EMAIL } from '../src/auth/challenges';
import { MAX_REQUESTS_PER_IP } from '../src/auth/ip-rate-limit';
import { deleteExpiredRows } from '../src/database/schedule-cleanup';
import {
  countStatus,
  createDocument,
  createEmail,
  runConcurrently,
  setUpBackend,
} from './support/test-backend';

const backend = await setUpBackend();
const { inbox, requestCode, submitCode, startChallenge, signIn, backdateChallenges, queryDatabase } = backend;

const withWrongCode = (challenge) => ({
  ...challenge,
  code: challenge.code === '00000000' ? '00000001' : '00000000',
});

describe('POST /v1/sign-in-challenges', () => {
  it('answers a known and an unknown address alike', async () => {
    const knownEmail = createEmail();
    await signIn(knownEmail);
    await backdateChallenges('1 minute');

    for (const email of [knownEmail, createEmail()]) {
      const response = await requestCode({ email });
      assert.deepEqual([response.statusCode, Object.keys(response.json())], [202, ['challengeId']]);
    }
  });

  for (const [language, expectedLanguage] of [
    ['ar', 'ar'],
    [undefined, 'en'],
    ['xx', 'en'],
  ]) {
    it(`mails in "${expectedLanguage}" for language ${language}`, async () => {
      await requestCode({ email: createEmail(), language });

      assert.match(inbox.mails.at(-1).source, new RegExp(`<div lang=(3D)?"${expectedLanguage}"`));
    });
  }

  for (const email of ['', 'name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    it(`answers 400 for the address ${JSON.stringify(email)}`, async () => {
      assert.equal((await requestCode({ email })).statusCode, 400);
    });
  }

  it('answers "mailUnavailable" for a rejected mail', async () => {
    const email = createEmail();
    inbox.rejectedRecipients.add(email);

    assert.equal((await requestCode({ email })).json().code, 'mailUnavailable');
  });

  it('does not count a rejected mail against the address', async () => {
    const email = createEmail();
    inbox.rejectedRecipients.add(email);
    await requestCode({ email });

    inbox.rejectedRecipients.clear();

    assert.equal((await requestCode({ email })).statusCode, 202);
  });
});

describe('POST /v1/sessions', () => {
  it('returns a 256-bit token for the mailed code', async () => {
    const response = await submitCode(await startChallenge());

    assert.equal(response.statusCode, 201);
    assert.equal(Buffer.from(response.json().token, 'base64url').length, 32);
  });

  it('finds the same account whatever the case and padding of the address', async () => {
    const email = createEmail();
    await (await signIn(email)).putBackup(createDocument('first'));

    const secondDevice = await signIn(`  ${email.toUpperCase()} `);

    assert.equal((await secondDevice.readBackup()).body, createDocument('first'));
  });

  it('accepts one of 10 concurrent uses of a code', async () => {
    const challenge = await startChallenge();

    assert.equal(countStatus(await runConcurrently(10, () => submitCode(challenge)), 201), 1);
  });

  it('accepts the code at the fifth attempt', async () => {
    const challenge = await startChallenge();
    await runConcurrently(4, () => submitCode(withWrongCode(challenge)));

    assert.equal((await submitCode(challenge)).statusCode, 201);
  });

  it('rejects the code after five concurrent wrong attempts', async () => {
    const challenge = await startChallenge();
    await runConcurrently(5, () => submitCode(withWrongCode(challenge)));

    assert.equal((await submitCode(challenge)).json().code, 'expiredCode');
  });

  for (const [age, expectedStatus] of [
    ['9 minutes', 201],
    ['10 minutes', 401],
  ] as const) {
    it(`answers ${expectedStatus} for a code that is ${age} old`, async () => {
      const challenge = await startChallenge();
      await backdateChallenges(age);

      assert.equal((await submitCode(challenge)).statusCode, expectedStatus);
    });
  }
});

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
      assert.equal((await requestCode({ email })).statusCode, 202);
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

describe('privacy', () => {
  async function createSecrets() {
    const email = createEmail();
    const device = await signIn(email);
    await device.readBackup();
    return [email, inbox.readCode(email), device.token, '127.0.0.1'];
  }

  it('stores no address, code or token in plain text', async () => {
    const secrets = await createSecrets();

    const tables = ['accounts', 'sessions', 'sign_in_challenges', 'rate_limits'];
    const results = await Promise.all(tables.map((table) => queryDatabase(`SELECT * FROM ${table}`)));
    const storedText = results.flatMap(({ rows }) => rows.flatMap(Object.values)).join();

    assert.deepEqual(
      secrets.filter((secret) => storedText.includes(secret)),
      [],
    );
  });

  it('logs no address, code or token, even for a rejected mail', async () => {
    const rejectedEmail = createEmail();
    inbox.rejectedRecipients.add(rejectedEmail);
    await requestCode({ email: rejectedEmail });
    const secrets = [rejectedEmail, ...(await createSecrets())];

    const logText = backend.logLines.join();

    assert.match(logText, /Mail delivery failed/);
    assert.deepEqual(
      secrets.filter((secret) => logText.includes(secret)),
      [],
    );
  });
});
