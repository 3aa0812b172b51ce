import {
  challengeResponseSchema,
  sessionResponseSchema,
  type ChallengeRequest,
  type SessionRequest,
} from '@remembrance/api/sign-in';

import { parseResponseBody, sendBackupRequest } from './backup-request';
import type { BackupAccount } from './backup-services';

export function createHttpBackupAccount(apiUrl: string | undefined): BackupAccount {
  return {
    async requestCode(email, language) {
      const body = JSON.stringify({ email, language } satisfies ChallengeRequest);
      const response = await sendBackupRequest(apiUrl, {
        method: 'POST',
        path: '/v1/sign-in-challenges',
        body,
      });
      return parseResponseBody(response, challengeResponseSchema).challengeId;
    },
    async createSession(challengeId, code) {
      const body = JSON.stringify({ challengeId, code } satisfies SessionRequest);
      const response = await sendBackupRequest(apiUrl, { method: 'POST', path: '/v1/sessions', body });
      return parseResponseBody(response, sessionResponseSchema).token;
    },
    async deleteSession(token) {
      await sendBackupRequest(apiUrl, { method: 'DELETE', path: '/v1/sessions/current', token });
    },
    async deleteAccount(token) {
      await sendBackupRequest(apiUrl, { method: 'DELETE', path: '/v1/account', token });
    },
  };
}
