import { MAX_BACKUP_BYTES } from '@remembrance/api/backup';
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { describe, it } from 'node:test';

import { deleteExpiredRows } from '../src/database/schedule-cleanup';
import {
  countStatus,
  createDocument,
  createEmail,
  runConcurrently,
  setUpBackend,
} from './support/test-backend';

const { server, signIn, queryDatabase } = await setUpBackend();

async function signInWithBackup(email = createEmail()) {
  const device = await signIn(email);
  await device.putBackup(createDocument('original'));
  return device;
}

async function signInTwoDevices() {
  const email = createEmail();
  return [await signInWithBackup(email), await signIn(email)];
}

const readPreviousName = async (device, query = '') =>
  (await device.sendRequest('GET', `/v1/backup/previous${query}`)).json().name;

describe('GET /v1/backup', () => {
  it('returns the bytes that were written, with their SHA-256 as the ETag', async () => {
    const device = await signIn();
    const document = `{ "z": "ذِكْرٌ \\u0000 '; --",\r\n "schemaVersion": 1, "a": 1.0 }`;
    await device.putBackup(document);

    const { body, headers } = await device.readBackup();

    assert.deepEqual([body, headers.etag], [document, `"${hash('sha256', document)}"`]);
  });

  it('forbids caching', async () => {
    assert.match((await (await signInWithBackup()).readBackup()).headers['cache-control'], /no-store/);
  });

  it('answers 404 although another account has a backup', async () => {
    await signInWithBackup();

    assert.equal((await (await signIn()).readBackup()).statusCode, 404);
  });
});

describe('PUT /v1/backup', () => {
  for (const [precondition, expectedStatus] of [
    [{}, 428],
    [{ 'if-none-match': '"abc"' }, 428],
    [{ 'if-none-match': '*' }, 412],
    [{ 'if-match': '"abc"' }, 412],
    [{ 'if-match': '*' }, 412],
  ] as const) {
    it(`answers ${expectedStatus} and keeps the document for ${JSON.stringify(precondition)}`, async () => {
      const device = await signInWithBackup();

      assert.equal((await device.putBackup(createDocument('new'), precondition)).statusCode, expectedStatus);
      assert.equal((await device.readBackup()).body, createDocument('original'));
    });
  }

  it('answers 400 for a body that is not an object with an integer schemaVersion', async () => {
    const device = await signIn();

    for (const body of [
      undefined,
      Buffer.from(createDocument('é'), 'latin1'),
      '{',
      '[]',
      'null',
      '{}',
      '{"schemaVersion":"1"}',
      '{"schemaVersion":1.5}',
      '{"schemaVersion":1e12}',
    ]) {
      assert.equal((await device.putBackup(body)).statusCode, 400, `body=${body}`);
    }
  });

  it('answers 409 for a lower schemaVersion', async () => {
    const device = await signIn();
    await device.putBackup(createDocument('newer app', 2));

    assert.equal((await device.replaceBackup(createDocument('older app', 1))).statusCode, 409);
  });

  for (const [extraByteCount, expectedStatus] of [
    [0, 201],
    [1, 413],
  ]) {
    it(`answers ${expectedStatus} for MAX_BACKUP_BYTES + ${extraByteCount}`, async () => {
      const document = createDocument('large').padEnd(MAX_BACKUP_BYTES + extraByteCount);

      assert.equal((await (await signIn()).putBackup(document)).statusCode, expectedStatus);
    });
  }

  it('accepts one of 20 concurrent first writes', async () => {
    const device = await signIn();

    const responses = await runConcurrently(20, (index) =>
      device.putBackup(createDocument(`write ${index}`)),
    );

    assert.deepEqual([countStatus(responses, 201), countStatus(responses, 412)], [1, 19]);
  });

  it('stores only the accepted one of 20 concurrent replacements', async () => {
    const device = await signInWithBackup();
    const precondition = { 'if-match': (await device.readBackup()).headers.etag };

    const responses = await runConcurrently(20, (index) =>
      device.putBackup(createDocument(`write ${index}`), precondition),
    );

    const acceptedIndex = responses.findIndex((response) => response.statusCode === 204);
    assert.equal(countStatus(responses, 412), 19);
    assert.equal((await device.readBackup()).body, createDocument(`write ${acceptedIndex}`));
    assert.equal(await readPreviousName(device), 'original');
  });
});

describe('GET /v1/backup/previous', () => {
  const backdateRetention = (interval: string) =>
    queryDatabase('UPDATE backups SET retained_until = retained_until - $1::interval', [interval]);

  for (const [age, expectedName] of [
    ['29 days 23 hours', 'original'],
    ['30 days', 'third'],
  ]) {
    it(`returns "${expectedName}" ${age} after another device displaced the original`, async () => {
      const [, secondDevice] = await signInTwoDevices();
      await secondDevice.replaceBackup(createDocument('second'));
      await backdateRetention(age);
      await secondDevice.replaceBackup(createDocument('third'));
      await secondDevice.replaceBackup(createDocument('fourth'));

      assert.equal(await readPreviousName(secondDevice), expectedName);
    });
  }

  it('keeps the document before the last write without a time limit', async () => {
    const device = await signInWithBackup();
    await device.replaceBackup(createDocument('second'));
    await backdateRetention('1 year');

    assert.equal(await readPreviousName(device), 'original');
  });

  for (const [age, expectedCount] of [
    ['29 days 23 hours', 3],
    ['30 days', 2],
  ] as const) {
    it(`leaves ${expectedCount} of 3 documents after a cleanup at ${age}`, async () => {
      await queryDatabase('DELETE FROM backups');
      const [firstDevice, secondDevice] = await signInTwoDevices();
      await secondDevice.replaceBackup(createDocument('second'));
      await firstDevice.replaceBackup(createDocument('third'));
      await backdateRetention(age);

      await deleteExpiredRows({ query: queryDatabase });

      assert.equal((await queryDatabase('SELECT FROM backups')).rowCount, expectedCount);
    });
  }

  it('keeps the oldest and the nine latest of many displaced documents', async () => {
    const devices = await signInTwoDevices();
    for (let index = 1; index <= 15; index++)
      await devices[index % 2].replaceBackup(createDocument(`${index}`));

    const names = await runConcurrently(11, (index) => readPreviousName(devices[0], `?index=${index}`));

    assert.deepEqual(names, ['original', '6', '7', '8', '9', '10', '11', '12', '13', '14', undefined]);
  });
});

describe('sessions and accounts', () => {
  for (const [method, url] of [
    ['GET', '/v1/backup'],
    ['PUT', '/v1/backup'],
    ['GET', '/v1/backup/previous'],
    ['GET', '/v1/backup/history'],
    ['DELETE', '/v1/sessions/current'],
    ['DELETE', '/v1/account'],
  ] as const) {
    it(`answers 401 for ${method} ${url} without a token`, async () => {
      assert.equal((await server.inject({ method, url })).statusCode, 401);
    });
  }

  it('signs out the requesting device only', async () => {
    const [firstDevice, secondDevice] = await signInTwoDevices();

    await firstDevice.sendRequest('DELETE', '/v1/sessions/current');

    assert.equal((await firstDevice.readBackup()).statusCode, 401);
    assert.equal((await secondDevice.readBackup()).statusCode, 200);
  });

  it('deletes every row of the account and none of another', async () => {
    const countRows = async () => {
      const tables = ['accounts', 'sessions', 'sign_in_challenges', 'backups'];
      return (
        await queryDatabase(`SELECT ${tables.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`)}`)
      ).rows;
    };
    await signInWithBackup();
    const expectedCounts = await countRows();
    const [, device] = await signInTwoDevices();
    await device.replaceBackup(createDocument('second'));

    await device.sendRequest('DELETE', '/v1/account');

    assert.deepEqual(await countRows(), expectedCounts);
  });
});
