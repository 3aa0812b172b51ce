import { parseBackup } from '../../domain/backup/backup-document';
import { BackupError } from '../../domain/backup/backup-error';
import { MAX_BACKUP_FILE_BYTES, parseBackupFile } from '../../domain/backup/backup-file';
import { servicesAtom } from '../core/services';
import { createBackupAction } from './backup-action';
import { createFormatFinder } from './backup-records';
import { requireToken } from './backup-state';
import type { RestoreCandidate } from './restore';
import { readRollbackCopy } from './rollback-copy';

export const loadCurrentBackupAtom = createBackupAction(async (get): Promise<RestoreCandidate> => {
  const remote = await get(servicesAtom).backupStore.readBackup(requireToken(get));
  if (remote === null) throw new BackupError('noBackup');
  return { source: 'current', etag: remote.etag, backup: parseBackup(remote.text, createFormatFinder(get)) };
});

/** Resolves to the ISO instant of each previous backup, oldest first. */
export const listPreviousBackupsAtom = createBackupAction(async (get) => {
  const writeTimes = await get(servicesAtom).backupStore.listPreviousBackups(requireToken(get));
  if (writeTimes.length === 0) throw new BackupError('noPreviousBackup');
  return writeTimes;
});

export const loadPreviousBackupAtom = createBackupAction(
  async (get, _set, index: number): Promise<RestoreCandidate> => {
    const remote = await get(servicesAtom).backupStore.readPreviousBackup(requireToken(get), index);
    if (remote === null) throw new BackupError('noPreviousBackup');
    return { source: 'previous', backup: parseBackup(remote.text, createFormatFinder(get)) };
  },
);

/** Resolves to null when the user cancels the picker. */
export const loadBackupFileAtom = createBackupAction(async (get): Promise<RestoreCandidate | null> => {
  const file = await get(servicesAtom).backupFiles.pickFile();
  if (file === null) return null;
  if (file.byteCount > MAX_BACKUP_FILE_BYTES) throw new BackupError('fileTooLarge');
  return { source: 'file', backup: parseBackupFile(await file.readBytes(), createFormatFinder(get)) };
});

export const loadRollbackCopyAtom = createBackupAction(async (get): Promise<RestoreCandidate | null> => {
  const backup = await readRollbackCopy(get);
  return backup && { source: 'rollback', backup };
});
