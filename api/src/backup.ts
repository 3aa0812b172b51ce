import * as v from 'valibot';

import { integerSchema, isoInstantSchema } from './primitive-schemas';

/** Fits the app's largest valid data: every text at its maximum length, in a script of 3 bytes a character. */
export const MAX_BACKUP_BYTES = 32 * 1024 * 1024;

export const MAX_BACKUP_DEPTH = 64;

const MAX_INT32 = 2 ** 31 - 1;

const nonNegativeInt32Schema = v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_INT32));

/** The only part of a backup document that the server reads. */
export const versionedDocumentSchema = v.object({ schemaVersion: nonNegativeInt32Schema });

export const writeBackupQuerySchema = v.object({
  isConflicting: v.optional(v.pipe(v.string(), v.parseBoolean()), 'false'),
});

export const previousBackupQuerySchema = v.object({
  index: v.optional(v.pipe(v.string(), v.toNumber(), nonNegativeInt32Schema), '0'),
});

/** `writeTimes[index]` is the time at which the previous backup with that index was written. */
export const backupHistorySchema = v.object({ writeTimes: v.array(isoInstantSchema) });

export type BackupHistory = v.InferOutput<typeof backupHistorySchema>;
