import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

import { createTemporaryDatabase, runQuery } from '../../dev/server/databases';
import { createDevice, createDocument, setUpBackend } from './support/test-backend';

const { signIn, queryDatabase, startInstance } = await setUpBackend();

const PRIVATE_TEXT = 'a personal dhikr';
const FIND_PRIVATE_TEXT_SQL = `SELECT FROM backups WHERE position('${PRIVATE_TEXT}' IN document) > 0`;

it('stores no readable document', async () => {
  await (await signIn()).putBackup(createDocument(PRIVATE_TEXT));

  assert.equal((await queryDatabase(FIND_PRIVATE_TEXT_SQL)).rowCount, 0);
});

it('returns a document of several chunks unchanged', async () => {
  const device = await signIn();
  const document = createDocument('ذِكْرٌ '.repeat(200_000));
  await device.putBackup(document);

  assert.ok((await device.readBackup()).body === document);
});

it('answers 500 for a document that was changed in the database', async () => {
  const device = await signIn();
  await device.putBackup(createDocument(PRIVATE_TEXT));
  await queryDatabase('UPDATE backups SET document = set_byte(document, 0, get_byte(document, 0) # 1)');

  assert.equal((await device.readBackup()).statusCode, 500);
});

describe('a database of schema version 1', () => {
  const [previousDocument, currentDocument] = ['previous', 'current'].map((name) =>
    createDocument(`${name} ${PRIVATE_TEXT}`),
  );

  async function upgradeDatabase(context) {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    context.after(dropDatabase);
    const dir = fileURLToPath(new URL('../migrations', import.meta.url));
    await runner({
      databaseUrl,
      dir,
      migrationsTable: 'migrations',
      direction: 'up',
      count: 1,
      log: () => undefined,
    });
    await runQuery(databaseUrl, `INSERT INTO accounts (email_hmac) VALUES ('')`);
    await runQuery(databaseUrl, `INSERT INTO sessions (account_id, token_hash) VALUES (1, sha256('token'))`);
    for (const [document, retainedUntil] of [
      [previousDocument, new Date()],
      [currentDocument, null],
    ] as const) {
      await runQuery(
        databaseUrl,
        `INSERT INTO backups (account_id, session_id, etag, schema_version, document, retained_until)
         VALUES (1, 1, $1, 1, $2, $3)`,
        [`"${hash('sha256', document)}"`, Buffer.from(document), retainedUntil],
      );
    }
    const { server } = await startInstance({ databaseUrl });
    return { databaseUrl, device: createDevice(server, 'token') };
  }

  it('has no readable document after the upgrade', async (context) => {
    const { databaseUrl } = await upgradeDatabase(context);

    assert.equal((await runQuery(databaseUrl, FIND_PRIVATE_TEXT_SQL)).rowCount, 0);
  });

  it('serves its documents to its sessions', async (context) => {
    const { device } = await upgradeDatabase(context);

    const responses = [await device.sendRequest('GET', '/v1/backup/previous'), await device.readBackup()];

    assert.deepEqual(
      responses.map(({ body }) => body),
      [previousDocument, currentDocument],
    );
  });
});
