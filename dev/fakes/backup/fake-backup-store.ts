import { versionedDocumentSchema } from '@remembrance/api/backup';
import * as v from 'valibot';

import { BackupError, type BackupErrorCode } from '../../../app/src/domain/backup/backup-error';
import type { BackupStore, RemoteBackup, WriteOptions } from '../../../app/src/services/backup-services';
import { validateBackupSize } from '../../../app/src/services/backup-validation';
import type { Clock } from '../../../app/src/services/device-services';

export interface FakeBackup extends RemoteBackup {
  /** Of the device that wrote it. */
  token: string;
  writtenAt: string;
  isDisplaced?: boolean;
}

function getSchemaVersion(text: string): number {
  return v.parse(versionedDocumentSchema, JSON.parse(text)).schemaVersion;
}

function toRemoteBackup(backup: FakeBackup | undefined): RemoteBackup | null {
  return backup ? { text: backup.text, etag: backup.etag } : null;
}

/** The backups of one account, in memory. It accepts every token. */
export class FakeBackupStore implements BackupStore {
  /** Oldest first. The last one is current. */
  backups: FakeBackup[] = [];
  errorCode: BackupErrorCode | null = null;
  retryAfterSeconds = 0;
  /** No request settles. */
  isHanging = false;
  /** Stores each write, then rejects as if the response had been lost. */
  dropsWriteResponses = false;

  constructor(private readonly clock: Pick<Clock, 'getNow'>) {}

  async readBackup(_token: string): Promise<RemoteBackup | null> {
    await this.simulateFailure();
    return toRemoteBackup(this.backups.at(-1));
  }

  async writeBackup(
    token: string,
    text: string,
    expectedEtag: string | null,
    options?: WriteOptions,
  ): Promise<string> {
    await this.simulateFailure();
    validateBackupSize(new TextEncoder().encode(text).length);
    const current = this.backups.at(-1);
    if ((current?.etag ?? null) !== expectedEtag) throw new BackupError('etagMismatch');
    if (current && getSchemaVersion(text) < getSchemaVersion(current.text))
      throw new BackupError('newerVersion');

    const etag = `"${crypto.randomUUID()}"`;
    this.backups = this.backups.filter((backup) => backup.isDisplaced);
    if (current)
      this.backups.push({ ...current, isDisplaced: current.token !== token || options?.isConflicting });
    this.backups.push({ text, etag, token, writtenAt: this.clock.getNow().toISOString() });
    if (this.dropsWriteResponses) throw new BackupError('unreachable');
    return etag;
  }

  async listPreviousBackups(_token: string): Promise<string[]> {
    await this.simulateFailure();
    return this.backups.slice(0, -1).map((backup) => backup.writtenAt);
  }

  async readPreviousBackup(_token: string, index: number): Promise<RemoteBackup | null> {
    await this.simulateFailure();
    return toRemoteBackup(this.backups.slice(0, -1)[index]);
  }

  private async simulateFailure(): Promise<void> {
    if (this.isHanging) await new Promise(() => undefined);
    if (this.errorCode) throw new BackupError(this.errorCode, { retryAfterSeconds: this.retryAfterSeconds });
  }
}
