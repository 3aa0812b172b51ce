import { assertCount, readSourceJson, SOURCES } from './sources';

it('rejects a source whose checksum differs', () => {
  expect(() => readSourceJson({ ...SOURCES.surahNames, sha256: '0'.repeat(64) })).toThrow('Expected SHA-256');
});

it('rejects a count that differs', () => {
  expect(() => assertCount('verses', 6235, 6236)).toThrow('Expected 6236 verses, received 6235');
});
