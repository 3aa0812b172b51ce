import { atom } from 'jotai/vanilla';

import { isBackupDue } from '../../domain/backup/sync-state';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { createBackupAction, runExclusively } from './backup-action';
import { hashEntries, listBackedUpEntries } from './backup-records';
import {
  backupErrorAtom,
  backupStatusAtom,
  conflictAtom,
  isBackingUpAtom,
  sessionAtom,
  syncStateAtom,
} from './backup-state';
import { synchronizeBackup } from './synchronize-backup';

const synchronizeAtom = createBackupAction((get, set, approvedEtag?: string) =>
  runExclusively(get, async () => {
    // The operation before this one can be a sign-out.
    if (get(sessionAtom)) await synchronizeBackup(get, set, approvedEtag);
  }),
);

/** Runs a backup unless one is running. Its outcome is in `backupStatusAtom`. */
export const runBackupAtom = atom(null, async (get, set, approvedEtag?: string) => {
  if (!get(sessionAtom) || get(isBackingUpAtom)) return;
  set(isBackingUpAtom, true);
  const { error } = await set(synchronizeAtom, approvedEtag);
  set(backupErrorAtom, error ?? null);
  set(isBackingUpAtom, false);
});

/** A backup that the user asked for. `approvedEtag` is of a conflicting document that they chose to replace. */
export const backUpNowAtom = atom(null, async (get, set, approvedEtag?: string) => {
  await set(runBackupAtom, approvedEtag);
  const { toast } = get(servicesAtom);
  const { t } = get(localeAtom);
  // The banner with the cause can be scrolled out of view.
  if (get(backupErrorAtom)) toast.showMessage(t('backup.notBackedUp'), 'error');
  else if (get(backupStatusAtom) === 'on') toast.showMessage(t('backup.backedUp'), 'success');
});

/** The automatic backup: once a day if the data has changed, and at every refresh after a failure. */
export const backUpIfDueAtom = atom(null, async (get, set) => {
  if (!get(sessionAtom) || get(conflictAtom)) return;
  if (get(backupErrorAtom)) return set(runBackupAtom);
  if (!isBackupDue(get(syncStateAtom), get(servicesAtom).clock.getNow())) return;
  const dataHash = await hashEntries(get, listBackedUpEntries(get));
  if (dataHash !== get(syncStateAtom).dataHash) await set(runBackupAtom);
});
