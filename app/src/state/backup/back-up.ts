import { atom, type Getter } from 'jotai/vanilla';

import { isBackupDue } from '../../domain/backup/sync-state';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { createBackupAction, runExclusively } from './backup-action';
import { hashEntries, listBackedUpEntries } from './backup-records';
import { createRequestSender, retryTimestampAtom } from './backup-requests';
import {
  backupErrorAtom,
  backupStatusAtom,
  conflictAtom,
  isBackingUpAtom,
  sessionAtom,
  syncStateAtom,
} from './backup-state';
import { synchronizeBackup } from './synchronize-backup';

const synchronizeAtom = createBackupAction((get, set, approvedEtag?: string) => {
  const sendRequest = createRequestSender(get, set);
  return runExclusively(get, async () => {
    // The operation before this one can be a sign-out.
    if (get(sessionAtom)) await synchronizeBackup({ get, set, sendRequest }, approvedEtag);
  });
});

/** Runs a backup, whose outcome is in `backupStatusAtom`. Resolves to false if none ran or it was canceled. */
export const runBackupAtom = atom(null, async (get, set, approvedEtag?: string): Promise<boolean> => {
  if (!get(sessionAtom) || get(isBackingUpAtom)) return false;
  set(isBackingUpAtom, true);
  const { error } = await set(synchronizeAtom, approvedEtag);
  const isCanceled = error?.code === 'canceled';
  if (!isCanceled) set(backupErrorAtom, error ?? null);
  set(isBackingUpAtom, false);
  return !isCanceled;
});

/** A backup that the user asked for. `approvedEtag` is of a conflicting document that they chose to replace. */
export const backUpNowAtom = atom(null, async (get, set, approvedEtag?: string) => {
  if (!(await set(runBackupAtom, approvedEtag))) return;
  const { toast } = get(servicesAtom);
  const { t } = get(localeAtom);
  // The banner with the cause can be scrolled out of view.
  if (get(backupErrorAtom)) toast.showMessage(t('backup.notBackedUp'), 'error');
  else if (get(backupStatusAtom) === 'on') toast.showMessage(t('backup.backedUp'), 'success');
});

async function hasChangedData(get: Getter): Promise<boolean> {
  return (await hashEntries(get, listBackedUpEntries(get))) !== get(syncStateAtom).dataHash;
}

/** The automatic backup: once a day if the data has changed, and at every refresh after a failure. */
export const backUpIfDueAtom = atom(null, async (get, set) => {
  const now = get(servicesAtom).clock.getNow();
  if (!get(sessionAtom) || get(conflictAtom) || now.getTime() < get(retryTimestampAtom)) return;
  if (get(backupErrorAtom) || (isBackupDue(get(syncStateAtom), now) && (await hasChangedData(get))))
    await set(runBackupAtom);
});
