import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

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
