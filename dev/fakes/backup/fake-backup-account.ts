import type { Language } from '@remembrance/content/types/language';

import { BackupError, type BackupErrorCode } from '../../../app/src/domain/backup/backup-error';
import type { BackupAccount } from '../../../app/src/services/backup-services';
import type { FakeBackupStore } from './fake-backup-store';

export class FakeBackupAccount implements BackupAccount {
  /** The code that every challenge accepts. */
  code = '40718265';
  isCodeExpired = false;
  errorCode: BackupErrorCode | null = null;
  retryAfterSeconds = 0;
  readonly codeRequests: { email: string; language: Language }[] = [];
  readonly revokedTokens: string[] = [];

  constructor(private readonly backupStore: FakeBackupStore) {}

  async requestCode(email: string, language: Language): Promise<string> {
    this.throwConfiguredError();
    this.codeRequests.push({ email, language });
    return crypto.randomUUID();
  }

  async createSession(_challengeId: string, code: string): Promise<string> {
    this.throwConfiguredError();
    if (this.isCodeExpired) throw new BackupError('expiredCode');
    if (code !== this.code) throw new BackupError('wrongCode');
    return crypto.randomUUID();
  }

  async deleteSession(token: string): Promise<void> {
    this.throwConfiguredError();
    this.revokedTokens.push(token);
  }

  async deleteAccount(token: string): Promise<void> {
    await this.deleteSession(token);
    this.backupStore.backups = [];
  }

  private throwConfiguredError(): void {
    if (this.errorCode) throw new BackupError(this.errorCode, { retryAfterSeconds: this.retryAfterSeconds });
  }
}
