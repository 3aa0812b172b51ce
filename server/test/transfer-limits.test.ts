import { MAX_BACKUP_BYTES, MAX_BACKUP_DEPTH } from '@remembrance/api/backup';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, it } from 'node:test';

import { createDocument, runConcurrently, setUpBackend } from './support/test-backend';

const backend = await setUpBackend();

describe('the structure of a document', () => {
  const wrapValue = (json: string) => `{"schemaVersion":1,"value":${json}}`;
  const nestArrays = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

  for (const [name, json, expectedStatus] of [
    ['the maximum depth', nestArrays(MAX_BACKUP_DEPTH - 1), 201],
    ['one more level', nestArrays(MAX_BACKUP_DEPTH), 400],
    ['a million objects', `[${'{},'.repeat(1_000_000)}{}]`, 201],
  ] as const) {
    it(`answers ${expectedStatus} for ${name}`, async () => {
      assert.equal((await (await backend.signIn()).putBackup(wrapValue(json))).statusCode, expectedStatus);
    });
  }
});

describe('an unfinished upload', () => {
  /** Sends the headers of a first upload of `byteCount`, and resolves once the server waits for the body. */
  async function startUpload(context, { byteCount = MAX_BACKUP_BYTES, idleTimeoutMs = 30_000 } = {}) {
    const { server, signIn } = await backend.startInstance({ idleTimeoutMs });
    const origin = await server.listen({ host: '127.0.0.1', port: 0 });
    const device = await signIn();
    const headers = {
      authorization: `Bearer ${device.token}`,
      'content-type': 'application/json',
      'content-length': byteCount,
      'if-none-match': '*',
    };
    const upload = createRequest(`${origin}/v1/backup`, { method: 'PUT', headers, agent: false });
    const uploadError = once(upload, 'error');
    context.after(() => upload.destroy());
    upload.flushHeaders();
    const [incomingMessage, serverResponse] = await once(server.server, 'request');
    const responseClosed = once(serverResponse, 'close');
    await once(incomingMessage, 'resume');
    return { signIn, device, upload, uploadError, responseClosed };
  }

  it('makes another large upload wait, with Retry-After', async (context) => {
    const { signIn } = await startUpload(context);

    const response = await (await signIn()).putBackup(createDocument('large').padEnd(MAX_BACKUP_BYTES));

    assert.deepEqual([response.statusCode, response.headers['retry-after']], [429, '10']);
  });

  it('leaves room for another account however many uploads its own account adds', async (context) => {
    const { signIn, device } = await startUpload(context);
    const otherDevice = await signIn();
    const document = createDocument('usual').padEnd(1_000_000);

    const responses = await runConcurrently(41, (index) =>
      (index < 40 ? device : otherDevice).putBackup(document),
    );

    assert.deepEqual(
      responses.map(({ statusCode }) => statusCode),
      [...Array(40).fill(429), 201],
    );
  });

  it('is closed after the idle timeout', async (context) => {
    const { uploadError } = await startUpload(context, { idleTimeoutMs: 100 });

    assert.equal((await uploadError)[0].code, 'ECONNRESET');
  });

  it('releases its capacity when the client disconnects', async (context) => {
    const { device, upload, responseClosed } = await startUpload(context);

    upload.destroy();
    await responseClosed;

    assert.equal((await device.putBackup(createDocument('next'))).statusCode, 201);
  });

  it('answers 401 if its account was deleted meanwhile', async (context) => {
    const document = createDocument('first');
    const { device, upload } = await startUpload(context, { byteCount: document.length });
    await device.sendRequest('DELETE', '/v1/account');

    const [response] = await once(upload.end(document), 'response');

    assert.equal(response.resume().statusCode, 401);
  });
});
