import { StorageFullError } from '../../domain/storage/storage-full-error';

/** SQLite's SQLITE_FULL, POSIX's ENOSPC, and Cocoa's NSFileWriteOutOfSpaceError. */
const FULL_STORAGE_MESSAGE = /database or disk is full|No space left on device|NSCocoaErrorDomain Code=640/;

/** The native modules report only a message. AsyncStorage rejects with an array of errors. */
export function toStorageError(error: unknown): unknown {
  return FULL_STORAGE_MESSAGE.test(String(error)) ? new StorageFullError(error) : error;
}
