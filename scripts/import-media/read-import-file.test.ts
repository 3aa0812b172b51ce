import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { calculateSha256 } from '../../content/build/checksum';
import { readImportFile } from './read-import-file';
import { SourceServer } from './test/source-server';

const CONTENT = '{"items":[]}';

let server;
let context;
let importFile;

beforeEach(async () => {
  server = new SourceServer();
  server.bodiesByPath = { '/tafsir.json': Buffer.from(CONTENT) };
  await server.startServer();
  const downloadDirectory = mkdtempSync(path.join(tmpdir(), 'import-file-'));
  context = { downloadDirectory, idleTimeoutMs: 10_000, retryDelayMs: 0, onProgress: jest.fn() };
  importFile = { url: `${server.origin}/tafsir.json`, sha256: calculateSha256(CONTENT) };
});

afterEach(() => {
  server.stopServer();
  rmSync(context.downloadDirectory, { recursive: true });
});

it('fetches a file by its URL', async () => {
  expect(String(await readImportFile(importFile, context))).toBe(CONTENT);
});

it('refuses a file with another checksum', async () => {
  server.bodiesByPath['/tafsir.json'] = Buffer.from('{}');

  await expect(readImportFile(importFile, context)).rejects.toThrow(`Expected SHA-256 ${importFile.sha256}`);
});

it('finds a local copy by its name in a subdirectory', async () => {
  server.bodiesByPath = {};
  const editionSourceDirectory = context.downloadDirectory;
  mkdirSync(path.join(editionSourceDirectory, 'copies'));
  writeFileSync(path.join(editionSourceDirectory, 'copies/tafsir.json'), CONTENT);

  expect(String(await readImportFile(importFile, { ...context, editionSourceDirectory }))).toBe(CONTENT);
});

it('names a local copy that is missing', async () => {
  const editionSourceDirectory = context.downloadDirectory;

  await expect(readImportFile(importFile, { ...context, editionSourceDirectory })).rejects.toThrow(
    'no file named tafsir.json',
  );
});
