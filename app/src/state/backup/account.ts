import { atom } from 'jotai/vanilla';

import { validateCode } from '../../services/backup-validation';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { runBackupAtom } from './back-up';
import { createBackupAction, runExclusively } from './backup-action';
import { cancelRequestsAtom } from './backup-requests';
import { requireToken, resetSessionAtom, sessionAtom } from './backup-state';
import { writeBaseCopies } from './base-copies';
import { challengeAtom, type SignInChallenge } from './sign-in-challenge';
import { addSignedOutToken, revokeSignedOutTokens } from './token-revocation';

/** Reads the session unless it is known. A failed read, as before the phone's first unlock, is retried next time. */
export const loadSessionAtom = atom(null, async (get, set) => {
  if (get(sessionAtom)) return;
  await runExclusively(get, async () => {
    const { sessionStore, logger } = get(servicesAtom);
    set(
      sessionAtom,
      await sessionStore.readSession().catch((error: unknown) => {
        logger.logWarning('readSession failed', error);
        return null;
      }),
    );
  });
});

export const signInAtom = createBackupAction(
  async (get, set, { id, email }: SignInChallenge, code: string) => {
    const { backupAccount, sessionStore } = get(servicesAtom);
    validateCode(code);
    const session = { email, token: await backupAccount.createSession(id, code) };
    await runExclusively(get, async () => {
      await sessionStore.writeSession(session);
      set(resetSessionAtom, session);
      set(challengeAtom, null);
    });
    void set(runBackupAtom);
  },
);

const removeSessionAtom = atom(null, (get, set) => {
  set(cancelRequestsAtom);
  return runExclusively(get, async () => {
    await get(servicesAtom).sessionStore.removeSession();
    set(resetSessionAtom, null);
    await writeBaseCopies(get, []);
  });
});

/** Works offline: the token is revoked once the server can be reached. */
export const signOutAtom = createBackupAction(async (get, set) => {
  await addSignedOutToken(get, requireToken(get));
  await set(removeSessionAtom);
  void revokeSignedOutTokens(get);
});

export const deleteAccountAtom = createBackupAction(async (get, set) => {
  const { backupAccount, toast } = get(servicesAtom);
  set(cancelRequestsAtom);
  await backupAccount.deleteAccount(requireToken(get));
  await set(removeSessionAtom);
  toast.showMessage(get(localeAtom).t('backup.account.deleted'), 'success');
});
