import { z } from 'zod';

/** Fits the app's largest valid data: every text at its maximum length, in a script of 3 bytes a character. */
export const MAX_BACKUP_BYTES = 32 * 1024 * 1024;

export const MAX_BACKUP_DEPTH = 64;

/** The only part of a backup document that the server reads. */
export const versionedDocumentSchema = z.object({ schemaVersion: z.int32().nonnegative() });

export const writeBackupQuerySchema = z.object({ isConflicting: z.stringbool().default(false) });

export const previousBackupQuerySchema = z.object({
  index: z.coerce.number().pipe(z.int32().nonnegative()).default(0),
});

/** `writeTimes[index]` is the time at which the previous backup with that index was written. */
export const backupHistorySchema = z.object({ writeTimes: z.array(z.iso.datetime()) });

export type BackupHistory = z.infer<typeof backupHistorySchema>;
