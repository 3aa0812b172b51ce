/** The backend cannot be used. The user sees these as "Backup unavailable". */
const UNAVAILABLE_CODES = [
  'notConfigured',
  'offline',
  'unreachable',
  'serverUnavailable',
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
  | 'storageFull'
  | 'deviceFailure';

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** Positive for `rateLimited` only. */
  readonly retryAfterSeconds: number;

  constructor(code: BackupErrorCode, options: { cause?: unknown; retryAfterSeconds?: number } = {}) {
    super(`Backup operation failed: code=${code}`, { cause: options.cause });
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds ?? 0;
  }
}

/** An error of another class comes from a device service: secure storage, the file system or a picker. */
export function toBackupError(error: unknown): BackupError {
  return error instanceof BackupError ? error : new BackupError('deviceFailure', { cause: error });
}

export function isBackupUnavailable(error: BackupError): boolean {
  return UNAVAILABLE_CODES.some((code) => code === error.code);
}
