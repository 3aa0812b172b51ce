import fc from 'fast-check';
import * as v from 'valibot';

import { BACKUP_SCHEMA_VERSION, serializeBackup } from './backup-document';
import { parseBackupFile } from './backup-file';

const NOTES_FORMAT = { version: 2, schema: v.array(v.string()), defaultValue: [], migrate: (note) => [note] };
const CREATED_AT = '2027-01-09T14:09:18.000Z';

const serializeNotes = (value) =>
  serializeBackup({ createdAt: CREATED_AT, records: [{ key: 'notes', format: NOTES_FORMAT, value }] });
const parseFile = (content) =>
  parseBackupFile(Buffer.from(content), (key) => (key === 'notes' ? NOTES_FORMAT : undefined));

const TEXT = serializeNotes(['ذِكْر', 'two\nlines']);
const changeFields = (fields) => JSON.stringify({ ...JSON.parse(TEXT), ...fields });

it('returns any text that was serialized', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (notes) => {
      expect(parseFile(serializeNotes(notes)).records[0].value).toEqual(notes);
    }),
  );
});

it('reads a file saved again with a BOM, CRLF and indentation', () => {
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(TEXT), null, '\t')}\n`.replaceAll('\n', '\r\n');

  expect(parseFile(editedText)).toEqual(parseFile(TEXT));
});

it('reads a createdAt with a UTC offset', () => {
  expect(parseFile(changeFields({ createdAt: '2027-01-09T19:39:18+05:30' })).createdAt).toBe(CREATED_AT);
});

it('migrates an entry of an earlier version', () => {
  const { records } = parseFile(changeFields({ entries: { notes: { version: 1, value: 'old' } } }));

  expect(records[0].value).toEqual(['old']);
});

it('keeps the valid parts of an invalid entry and counts it', () => {
  expect(parseFile(serializeNotes(['valid', 7]))).toMatchObject({
    records: [{ value: ['valid'] }],
    invalidKeys: ['notes'],
  });
});

it('rejects every truncation of a file', () => {
  const bytes = Buffer.from(TEXT);

  for (const length of bytes.keys()) expect(() => parseFile(bytes.subarray(0, length))).toThrow('code=');
});

it.each([
  ['emptyFile', 'an empty file', ' \n'],
  ['notUtf8', 'UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['notBackup', 'a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
  [
    'nestedTooDeeply',
    '10,000 nesting levels',
    TEXT.replace('"ذِكْر"', '['.repeat(10_000) + ']'.repeat(10_000)),
  ],
  ['damaged', 'a createdAt in the year 0027', changeFields({ createdAt: '0027-01-09T14:09:18Z' })],
  ['notBackup', 'plain text', 'Shopping list'],
  ['notBackup', 'JSON of another app', '{"schemaVersion":1}'],
  ['damaged', 'a truncated file', TEXT.slice(0, -5)],
  ['damaged', 'a document without entries', changeFields({ entries: undefined })],
  [
    'newerVersion',
    'a later schemaVersion',
    changeFields({ schemaVersion: BACKUP_SCHEMA_VERSION + 1, entries: 'another layout' }),
  ],
  ['newerVersion', 'an unknown key', changeFields({ entries: { fasts: { version: 1, value: [] } } })],
  ['newerVersion', 'a later entry version', changeFields({ entries: { notes: { version: 3, value: [] } } })],
])('reports %s for %s', (code, _description, content) => {
  expect(() => parseFile(content)).toThrow(`code=${code}`);
});
