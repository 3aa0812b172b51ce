import type { Language } from '@remembrance/content/types/language';
import type { KeyValueStorage } from './device-services';

export { CODE_LENGTH, CODE_LIFETIME_MINUTES, CODE_RESEND_INTERVAL_SECONDS } from '@remembrance/api/sign-in';

export interface RemoteBackup {
  text: string;
  etag: string;
}

export interface RequestOptions {
  signal?: AbortSignal;
}

export interface WriteOptions extends RequestOptions {
  /** The text does not descend from the stored document, so the store keeps that one for 30 days. */
  isConflicting: boolean;
}

/** Every method rejects with a BackupError. */
export interface BackupStore {
  readBackup(token: string, options?: RequestOptions): Promise<RemoteBackup | null>;
  /** Stores `text` if the stored document has `expectedEtag`, or for null if there is none. Returns the new ETag. */
  writeBackup(
    token: string,
    text: string,
    expectedEtag: string | null,
    options?: WriteOptions,
  ): Promise<string>;
  /** Returns the ISO instant at which each previous backup was written, oldest first. */
  listPreviousBackups(token: string, options?: RequestOptions): Promise<string[]>;
  readPreviousBackup(token: string, index: number, options?: RequestOptions): Promise<RemoteBackup | null>;
}

/** Every method rejects with a BackupError. */
export interface BackupAccount {
  /** Mails a code and returns the id of its challenge. */
  requestCode(email: string, language: Language): Promise<string>;
  /** Returns this device's token. */
  createSession(challengeId: string, code: string): Promise<string>;
  deleteSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export interface BackupSession {
  token: string;
  /** For display. The server does not store it. */
  email: string;
}

/** Secure storage, which can outlast an uninstall on iOS. */
export interface SessionStore {
  readSession(): Promise<BackupSession | null>;
  writeSession(session: BackupSession): Promise<void>;
  removeSession(): Promise<void>;
  /** The tokens of ended sessions that the server has not revoked yet. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;
}

export type SharedFileType = 'application/json' | 'text/csv' | 'text/calendar';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Opens the share sheet with a text file. */
  shareFile(fileName: string, text: string, mimeType: SharedFileType): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface TextHasher {
  hashText(text: string): Promise<string>;
}

export interface BackupServices {
  backupStore: BackupStore;
  backupAccount: BackupAccount;
  sessionStore: SessionStore;
  /** Unlike `storage`, it is excluded from the phone's own backup and device transfer. */
  deviceOnlyStorage: KeyValueStorage;
  backupFiles: BackupFiles;
  textHasher: TextHasher;
}
