import { StorageFullError } from '../../domain/storage/storage-full-error';
import { toStorageError } from './storage-error';

it.each([
  ['database or disk is full (code 13 SQLITE_FULL)', true],
  ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=640', true],
  ['write failed: ENOSPC (No space left on device)', true],
  ['disk I/O error (code 778 SQLITE_IOERR_WRITE)', false],
])('reports %j as full storage: %s', (message, isFull) => {
  expect(toStorageError([new Error(message)]) instanceof StorageFullError).toBe(isFull);
});
