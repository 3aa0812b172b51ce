import { addSeconds } from 'date-fns/addSeconds';
import { atom } from 'jotai/vanilla';

import { normalizeEmailInput } from '../../domain/backup/sign-in-input';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
} from '../../services/backup-services';
import { validateCode, validateEmail } from '../../services/backup-validation';
import { servicesAtom } from '../core/services';
import { languageAtom, localeAtom } from '../settings/locale';
import { runBackupAtom } from './back-up';
import { createBackupAction, runExclusively } from './backup-action';
import { requireToken, resetSessionAtom, sessionAtom } from './backup-state';

export { CODE_LENGTH, CODE_LIFETIME_MINUTES };

export interface SignInChallenge {
  id: string;
  email: string;
  resendAt: Date;
}

/** The challenge of the latest code that was mailed. */
export const challengeAtom = atom<SignInChallenge | null>(null);

/** Reads the session unless it is known. A failed read, as before the phone's first unlock, is retried next time. */
export const loadSessionAtom = atom(null, (get, set) =>
  runExclusively(get, async () => {
    if (get(sessionAtom)) return;
    const { sessionStore, logger } = get(servicesAtom);
    set(
      sessionAtom,
      await sessionStore.readSession().catch((error: unknown) => {
        logger.logWarning('readSession failed', error);
        return null;
      }),
    );
  }),
);

/** Mails a code, unless one was mailed to the same address within the resend interval. */
export const requestCodeAtom = createBackupAction(async (get, set, emailInput: string) => {
  const { backupAccount, clock } = get(servicesAtom);
  const email = normalizeEmailInput(emailInput);
  validateEmail(email);
  const challenge = get(challengeAtom);
  if (challenge?.email === email && clock.getNow() < challenge.resendAt) return;

  const id = await backupAccount.requestCode(email, get(languageAtom));
  set(challengeAtom, { id, email, resendAt: addSeconds(clock.getNow(), CODE_RESEND_INTERVAL_SECONDS) });
});

export const signInAtom = createBackupAction(
  async (get, set, { id, email }: SignInChallenge, code: string) => {
    const { backupAccount, sessionStore } = get(servicesAtom);
    validateCode(code);
    await runExclusively(get, async () => {
      const session = { email, token: await backupAccount.createSession(id, code) };
      await sessionStore.writeSession(session);
      set(resetSessionAtom, session);
    });
    void set(runBackupAtom);
  },
);

const removeSessionAtom = atom(null, async (get, set) => {
  await get(servicesAtom).sessionStore.removeSession();
  set(resetSessionAtom, null);
  set(challengeAtom, null);
});

export const signOutAtom = createBackupAction((get, set) =>
  runExclusively(get, async () => {
    const token = requireToken(get);
    await set(removeSessionAtom);
    // Signing out works offline: the only copy of the token is already gone.
    void Promise.allSettled([get(servicesAtom).backupAccount.deleteSession(token)]);
  }),
);

export const deleteAccountAtom = createBackupAction((get, set) =>
  runExclusively(get, async () => {
    const { backupAccount, toast } = get(servicesAtom);
    await backupAccount.deleteAccount(requireToken(get));
    await set(removeSessionAtom);
    toast.showMessage(get(localeAtom).t('backup.account.deleted'), 'success');
  }),
);
