import { MAX_BACKUP_BYTES } from '@remembrance/api/backup';
import { codeSchema, emailSchema } from '@remembrance/api/sign-in';
import * as v from 'valibot';

import { BackupError } from '../domain/backup/backup-error';

export function validateEmail(email: string): void {
  if (!v.is(emailSchema, email)) throw new BackupError('invalidEmail');
}

export function validateCode(code: string): void {
  if (!v.is(codeSchema, code)) throw new BackupError('incompleteCode');
}

/** The server closes the connection during an oversized upload, so its 413 may never arrive. */
export function validateBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}
