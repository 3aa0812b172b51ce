import type { Getter, Setter } from 'jotai/vanilla';

import { parseBackup, type ParsedBackup } from '../../domain/backup/backup-document';
import { BackupError } from '../../domain/backup/backup-error';
import { MAX_BACKUP_FILE_BYTES, parseBackupFile } from '../../domain/backup/backup-file';
import { servicesAtom } from '../core/services';
import { createBackupAction } from './backup-action';
import { createFormatFinder } from './backup-records';
import { createRequestSender } from './backup-requests';
import type { RestoreCandidate } from './restore';
import { readRollbackCopy, rollbackCopiesAtom } from './rollback-copies';

export async function readCurrentBackup(
  get: Getter,
  set: Setter,
): Promise<{ etag: string; backup: ParsedBackup }> {
  const sendRequest = createRequestSender(get, set);
  const remote = await sendRequest((store, token, options) => store.readBackup(token, options));
  if (remote === null) throw new BackupError('noBackup');
  return { etag: remote.etag, backup: parseBackup(remote.text, createFormatFinder(get)) };
}

export const loadCurrentBackupAtom = createBackupAction(async (get, set): Promise<RestoreCandidate> => ({
  source: 'current',
  ...(await readCurrentBackup(get, set)),
}));

/** Resolves to the ISO instant of each previous backup, oldest first. */
export const listPreviousBackupsAtom = createBackupAction(async (get, set) => {
  const sendRequest = createRequestSender(get, set);
  const writeTimes = await sendRequest((store, token, options) => store.listPreviousBackups(token, options));
  if (writeTimes.length === 0) throw new BackupError('noPreviousBackup');
  return writeTimes;
});

export const loadPreviousBackupAtom = createBackupAction(
  async (get, set, index: number): Promise<RestoreCandidate> => {
    const sendRequest = createRequestSender(get, set);
    const remote = await sendRequest((store, token, options) =>
      store.readPreviousBackup(token, index, options),
    );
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

/** Loads the copy at `index` of `rollbackCopiesAtom`. The default undoes the last restore. */
export const loadRollbackCopyAtom = createBackupAction(
  async (get, _set, index: number = 0): Promise<RestoreCandidate | null> => {
    const copy = get(rollbackCopiesAtom)[index];
    return copy ? { source: 'rollback', backup: await readRollbackCopy(get, copy) } : null;
  },
);
