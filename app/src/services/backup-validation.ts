import { MAX_BACKUP_BYTES } from '@remembrance/api/backup';
import { codeSchema, emailSchema } from '@remembrance/api/sign-in';

import { BackupError } from '../domain/backup/backup-error';

export function validateEmail(email: string): void {
  if (!emailSchema.safeParse(email).success) throw new BackupError('invalidEmail');
}

export function validateCode(code: string): void {
  if (!codeSchema.safeParse(code).success) throw new BackupError('incompleteCode');
}

/** The server closes the connection during an oversized upload, so its 413 may never arrive. */
export function validateBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}
