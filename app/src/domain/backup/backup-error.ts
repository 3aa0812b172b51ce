import { StorageFullError } from '../storage/storage-full-error';

/** The backend cannot be used. The user sees these as "Backup unavailable". */
const UNAVAILABLE_CODES = [
  'notConfigured',
  'offline',
  'unreachable',
  'serverUnavailable',
  'serverBusy',
  'notSignedIn',
  'tooLarge',
] as const;

export type BackupErrorCode =
  | (typeof UNAVAILABLE_CODES)[number]
  | 'invalidEmail'
  | 'mailUnavailable'
  | 'rateLimited'
  | 'incompleteCode'
  | 'wrongCode'
  | 'expiredCode'
  | 'etagMismatch'
  | 'noBackup'
  | 'noPreviousBackup'
  | 'newerVersion'
  | 'damaged'
  | 'notBackup'
  | 'emptyFile'
  | 'notUtf8'
  | 'fileTooLarge'
  | 'nestedTooDeeply'
  | 'tooManyItems'
  | 'canceled'
  | 'storageFull'
  | 'storageFailure'
  | 'deviceFailure';

interface BackupErrorOptions {
  cause?: unknown;
  retryAfterSeconds?: number;
  definitionKey?: string;
}

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The server's Retry-After, or 0. */
  readonly retryAfterSeconds: number;
  /** For `tooManyItems`, the key of the stored definition whose limit is exceeded. */
  readonly definitionKey: string | undefined;

  constructor(code: BackupErrorCode, options: BackupErrorOptions = {}) {
    super(`Backup operation failed: code=${code}`, { cause: options.cause });
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds ?? 0;
    this.definitionKey = options.definitionKey;
  }
}

/** An error of another class comes from a device service: secure storage, the file system or a picker. */
export function toBackupError(error: unknown, defaultCode: BackupErrorCode = 'deviceFailure'): BackupError {
  if (error instanceof BackupError) return error;
  return new BackupError(error instanceof StorageFullError ? 'storageFull' : defaultCode, { cause: error });
}

export function isBackupUnavailable(error: BackupError): boolean {
  return UNAVAILABLE_CODES.some((code) => code === error.code);
}
