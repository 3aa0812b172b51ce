import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';

import { createTemporaryDatabase } from '../../dev/server/databases';
import { startDatabaseProxy } from './support/database-proxy';
import {
  countStatus,
  createDocument,
  createEmail,
  runConcurrently,
  setUpBackend,
} from './support/test-backend';

const backend = await setUpBackend();
await writeFile(path.join(backend.mediaDirectory, 'catalog.json'), '{}');

async function startInstanceInOutage() {
  const proxy = await startDatabaseProxy(backend.databaseUrl);
  const instance = await backend.startInstance({ databaseUrl: proxy.databaseUrl });
  const device = await instance.signIn();
  const { etag } = (await device.putBackup(createDocument('original'))).headers;
  proxy.startOutage();
  return { ...instance, proxy, device, etag };
}

it('answers 503 for health, sign-in and backup', async () => {
  const { server, requestCode, device } = await startInstanceInOutage();

  const responses = [
    await server.inject('/health'),
    await requestCode({ email: createEmail() }),
    await device.readBackup(),
  ];

  assert.equal(countStatus(responses, 503), 3);
});

it('still serves media', async () => {
  const { server } = await startInstanceInOutage();

  assert.equal((await server.inject('/media/catalog.json')).statusCode, 200);
});

it('logs the outage once', async () => {
  const { device, logLines } = await startInstanceInOutage();

  await runConcurrently(5, device.readBackup);

  const errorLines = logLines.filter((line) => JSON.parse(line).level >= 40);
  assert.equal(errorLines.length, 1);
  assert.match(errorLines[0], /PostgreSQL is unreachable/);
});

it('answers 503 for a write in an outage', async () => {
  const { device, etag } = await startInstanceInOutage();

  assert.equal((await device.putBackup(createDocument('new'), { 'if-match': etag })).statusCode, 503);
});

it('has the same session and backup after a write failed in an outage', async () => {
  const { proxy, device, etag } = await startInstanceInOutage();
  await device.putBackup(createDocument('new'), { 'if-match': etag });

  proxy.endOutage();

  assert.equal((await device.readBackup()).body, createDocument('original'));
});

it('starts during an outage and applies the migrations after it', async (context) => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  context.after(dropDatabase);
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.startOutage();
  const { requestCode } = await backend.startInstance({ databaseUrl: proxy.databaseUrl });

  proxy.endOutage();

  assert.equal((await requestCode({ email: createEmail() })).statusCode, 202);
});
