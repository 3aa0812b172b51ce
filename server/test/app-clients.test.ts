import { MAX_BACKUP_BYTES } from '@remembrance/api/backup';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, describe, it } from 'node:test';

import { createHttpBackupAccount } from '../../app/src/services/http-backup-account';
import { createHttpBackupStore } from '../../app/src/services/http-backup-store';
import { sendHttpRequest } from '../../app/src/services/http-request';
import { createFileBackupStore } from '../../app/test/file-backup-store';
import { createDocument, createEmail, setUpBackend } from './support/test-backend';

const { server, signIn, inbox } = await setUpBackend();
const origin = await server.listen({ host: '127.0.0.1', port: 0 });

const STORE_FACTORIES = {
  async HTTP() {
    const email = createEmail();
    const tokens = [(await signIn(email)).token, (await signIn(email)).token];
    return [createHttpBackupStore(origin), ...tokens];
  },
  async file(context) {
    const directory = await mkdtemp(path.join(tmpdir(), 'remembrance-backup-'));
    context.after(() => rm(directory, { recursive: true }));
    return [createFileBackupStore(path.join(directory, 'backups.json')), 'first token', 'second token'];
  },
};

for (const [storeName, createStore] of Object.entries(STORE_FACTORIES)) {
  describe(`BackupStore contract: ${storeName}`, () => {
    let store, token, otherToken;
    beforeEach(async (context) => {
      [store, token, otherToken] = await createStore(context);
    });

    async function writeInOrder(writerTokens: string[]) {
      let etag = null;
      for (const [index, writerToken] of writerTokens.entries()) {
        etag = await store.writeBackup(writerToken, createDocument(`write ${index}`), etag);
      }
    }

    async function readPreviousTexts() {
      const writeTimes = await store.listPreviousBackups(token);
      return Promise.all(
        writeTimes.map(async (_, index) => (await store.readPreviousBackup(token, index)).text),
      );
    }

    it('reads null before the first write', async () => {
      assert.deepEqual(
        [await store.readBackup(token), await store.readPreviousBackup(token, 0)],
        [null, null],
      );
    });

    it('reads the text and ETag of a write from another device', async () => {
      const text = createDocument('ذِكْر');
      const etag = await store.writeBackup(token, text, null);

      assert.deepEqual(await store.readBackup(otherToken), { text, etag });
    });

    for (const expectedEtag of [null, '"outdated"']) {
      it(`rejects expectedEtag ${expectedEtag} for an existing document`, async () => {
        await writeInOrder([token]);

        await assert.rejects(store.writeBackup(token, createDocument('new'), expectedEtag), {
          code: 'etagMismatch',
        });
      });
    }

    it('rejects a lower schemaVersion', async () => {
      const etag = await store.writeBackup(token, createDocument('newer app', 2), null);

      await assert.rejects(store.writeBackup(token, createDocument('older app', 1), etag), {
        code: 'newerVersion',
      });
    });

    it('rejects a text of more than MAX_BACKUP_BYTES in UTF-8', async () => {
      const text = createDocument('ذ'.repeat(MAX_BACKUP_BYTES / 2));

      await assert.rejects(store.writeBackup(token, text, null), { code: 'tooLarge' });
    });

    it('keeps the document before the last write', async () => {
      await writeInOrder([token, token, token]);

      assert.deepEqual(await readPreviousTexts(), [createDocument('write 1')]);
    });

    it('also keeps a document that was replaced with isConflicting', async () => {
      const firstEtag = await store.writeBackup(token, createDocument('first'), null);
      const etag = await store.writeBackup(token, createDocument('second'), firstEtag, {
        isConflicting: true,
      });
      await store.writeBackup(token, createDocument('third'), etag);

      assert.deepEqual(await readPreviousTexts(), [createDocument('first'), createDocument('second')]);
    });

    it('also keeps a document that another device displaced', async () => {
      await writeInOrder([token, otherToken, otherToken, otherToken]);

      assert.deepEqual(await readPreviousTexts(), [createDocument('write 0'), createDocument('write 2')]);
    });
  });
}

describe('the HTTP BackupAccount', () => {
  const account = createHttpBackupAccount(`${origin}/`);

  for (const method of ['deleteSession', 'deleteAccount'] as const) {
    it(`revokes the token of createSession with ${method}`, async () => {
      const email = createEmail();
      const token = await account.createSession(
        await account.requestCode(email, 'ar'),
        inbox.readCode(email),
      );

      await account[method](token);

      await assert.rejects(createHttpBackupStore(origin).readBackup(token), { code: 'notSignedIn' });
    });
  }

  it('reports a wrong code', async () => {
    const email = createEmail();
    const challengeId = await account.requestCode(email, 'en');
    const wrongCode = inbox.readCode(email).replace(/^\d/, (digit) => (digit === '0' ? '1' : '0'));

    await assert.rejects(account.createSession(challengeId, wrongCode), { code: 'wrongCode' });
  });

  it('reports the delay of a rate limit', async () => {
    const email = createEmail();
    await account.requestCode(email, 'en');

    const error = await account.requestCode(email, 'en').catch((reason) => reason);

    assert.deepEqual([error.code, Math.ceil(error.retryAfterSeconds / 60)], ['rateLimited', 1]);
  });
});

describe('transport failures', () => {
  async function startFaultyServer(context, handleRequest) {
    const faultyServer = createServer(handleRequest).listen(0, '127.0.0.1');
    context.after(() => faultyServer.close().closeAllConnections());
    await once(faultyServer, 'listening');
    return `http://127.0.0.1:${faultyServer.address().port}`;
  }

  it('reports notConfigured without an apiUrl', async () => {
    await assert.rejects(createHttpBackupStore(undefined).readBackup('token'), { code: 'notConfigured' });
  });

  it('reports unreachable for a closed connection', async (context) => {
    const url = await startFaultyServer(context, (request) => request.socket.destroy());

    await assert.rejects(createHttpBackupStore(url).readBackup('token'), { code: 'unreachable' });
  });

  for (const status of [200, 401, 404, 502]) {
    it(`reports serverUnavailable for a proxy's HTML page with status ${status}`, async (context) => {
      const url = await startFaultyServer(context, (_request, response) =>
        response.writeHead(status).end('<html>'),
      );

      await assert.rejects(createHttpBackupStore(url).readBackup('token'), { code: 'serverUnavailable' });
    });
  }

  it('times out when the response body stalls', async (context) => {
    const url = await startFaultyServer(context, (_request, response) => response.write('{'));

    await assert.rejects(sendHttpRequest(url, { timeoutMs: 100 }), { name: 'AbortError' });
  });
});
