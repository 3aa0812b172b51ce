import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { toBackupError } from '../../domain/backup/backup-error';
import { normalizeEmailInput } from '../../domain/backup/sign-in-input';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_INTERVAL_SECONDS,
} from '../../services/backup-services';
import { validateEmail } from '../../services/backup-validation';
import { servicesAtom } from '../core/services';
import { languageAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { createBackupAction } from './backup-action';

export { CODE_LENGTH, CODE_LIFETIME_MINUTES };

const challengeSchema = v.object({
  id: v.string(),
  email: v.string(),
  mailedAt: isoInstantSchema,
  /** True once the user has left the code screen. */
  isDismissed: v.boolean(),
});

export type SignInChallenge = v.InferOutput<typeof challengeSchema>;

/** Of the latest mailed code. It is stored because the system can end the app while the user reads the mail. */
export const challengeAtom = createStoredAtom({
  key: 'signInChallenge',
  version: 1,
  schema: v.nullable(challengeSchema),
  defaultValue: null,
  isBackedUp: false,
  isDeviceOnly: true,
});

export function getResendTime({ mailedAt }: SignInChallenge): Date {
  return addSeconds(mailedAt, CODE_RESEND_INTERVAL_SECONDS);
}

export function findUnexpiredChallenge(get: Getter): SignInChallenge | null {
  const challenge = get(challengeAtom);
  const now = get(servicesAtom).clock.getNow();
  return challenge && now < addMinutes(challenge.mailedAt, CODE_LIFETIME_MINUTES) ? challenge : null;
}

export const dismissChallengeAtom = atom(null, (_get, set) =>
  set(challengeAtom, (challenge) => challenge && { ...challenge, isDismissed: true }),
);

const mailCodeAtom = atom(null, async (get, set, email: string) => {
  const { backupAccount, clock } = get(servicesAtom);
  const id = await backupAccount.requestCode(email, get(languageAtom));
  set(challengeAtom, { id, email, mailedAt: clock.getNow().toISOString(), isDismissed: false });
});

export const resendCodeAtom = createBackupAction((_get, set, email: string) => set(mailCodeAtom, email));

/** Mails a code. If the address cannot have a new one yet, it continues with the one that is still valid. */
export const requestCodeAtom = createBackupAction(async (get, set, emailInput: string) => {
  const email = normalizeEmailInput(emailInput);
  validateEmail(email);
  const challenge = findUnexpiredChallenge(get);
  if (challenge?.email !== email) return set(mailCodeAtom, email);

  set(challengeAtom, { ...challenge, isDismissed: false });
  if (get(servicesAtom).clock.getNow() < getResendTime(challenge)) return;
  await set(mailCodeAtom, email).catch((error: unknown) => {
    if (toBackupError(error).code !== 'rateLimited') throw error;
  });
});
