import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';

import { setUpBackend } from './support/test-backend';

const RECITATION = 'recitations/sample/001.mp3';
const IMMUTABLE_FILES = [RECITATION, 'recitations/sample/001.json', 'adhan/sample.mp3', 'bg/12.jpg'];
const MUTABLE_FILES = ['catalog.json', 'feed/daily.json'];

const { server, mediaDirectory } = await setUpBackend();
for (const file of [...IMMUTABLE_FILES, ...MUTABLE_FILES, 'editions/catalog.json', '.hidden']) {
  await mkdir(path.dirname(path.join(mediaDirectory, file)), { recursive: true });
  await writeFile(path.join(mediaDirectory, file), '0123456789');
}

const requestMedia = (file: string, headers = {}) => server.inject({ url: `/media/${file}`, headers });

it('serves a byte range of a recitation', async () => {
  const { statusCode, headers, body } = await requestMedia(RECITATION, { range: 'bytes=4-' });

  assert.deepEqual(
    [statusCode, headers['content-type'], headers['content-range'], body],
    [206, 'audio/mpeg', 'bytes 4-9/10', '456789'],
  );
});

it('answers 416 with the file size for a range past the end', async () => {
  const { statusCode, headers } = await requestMedia(RECITATION, { range: 'bytes=10-' });

  assert.deepEqual([statusCode, headers['content-range']], [416, 'bytes */10']);
});

it('answers 304 for a matching ETag', async () => {
  const { etag } = (await requestMedia('feed/daily.json')).headers;

  assert.equal((await requestMedia('feed/daily.json', { 'if-none-match': etag })).statusCode, 304);
});

for (const file of IMMUTABLE_FILES) {
  it(`lets a cache keep ${file} for a year`, async () => {
    assert.equal((await requestMedia(file)).headers['cache-control'], 'public, max-age=31536000, immutable');
  });
}

for (const file of MUTABLE_FILES) {
  it(`lets a cache keep ${file} for five minutes`, async () => {
    assert.equal((await requestMedia(file)).headers['cache-control'], 'public, max-age=300');
  });
}

it('makes a cache revalidate the edition catalog', async () => {
  assert.equal((await requestMedia('editions/catalog.json')).headers['cache-control'], 'public, no-cache');
});

for (const file of ['recitations/sample/002.mp3', '.hidden']) {
  it(`answers an uncacheable 404 for ${file}`, async () => {
    const { statusCode, headers } = await requestMedia(file);

    assert.deepEqual([statusCode, headers['cache-control']], [404, 'no-store']);
  });
}

it('does not list a directory', async () => {
  assert.equal((await requestMedia('recitations/')).statusCode, 403);
});
