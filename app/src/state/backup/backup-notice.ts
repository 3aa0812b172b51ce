import { differenceInDays } from 'date-fns/differenceInDays';
import { atom } from 'jotai/vanilla';

import { nowAtom } from '../core/device';
import { backupErrorAtom, hasDivergedAtom, sessionAtom, syncStateAtom } from './backup-state';

/** A shorter outage ends without any action by the user. */
const FAILURE_NOTICE_DAY_COUNT = 7;

/** Why the account is not receiving this device's changes, if Home should say so. */
export const backupNoticeAtom = atom((get): 'paused' | 'failed' | null => {
  const errorCode = get(backupErrorAtom)?.code;
  if (errorCode === 'notSignedIn') return 'failed';
  if (!get(sessionAtom)) return null;
  if (get(hasDivergedAtom)) return 'paused';
  if (errorCode === undefined || errorCode === 'offline') return null;
  const { lastBackupAt } = get(syncStateAtom);
  const isOverdue =
    lastBackupAt === null || differenceInDays(get(nowAtom), lastBackupAt) >= FAILURE_NOTICE_DAY_COUNT;
  return isOverdue ? 'failed' : null;
});
