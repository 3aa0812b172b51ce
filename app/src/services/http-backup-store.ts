import { backupHistorySchema } from '@remembrance/api/backup';

import { BackupError, toBackupError } from '../domain/backup/backup-error';
import { parseResponseBody, sendBackupRequest } from './backup-request';
import type { BackupStore, RemoteBackup } from './backup-services';
import { validateBackupSize } from './backup-validation';
import type { HttpResponse } from './http-request';

const DOCUMENT_TIMEOUT_MS = 120_000;

function getEtag({ headers }: HttpResponse): string {
  const etag = headers.get('etag');
  if (etag === null) throw new BackupError('serverUnavailable', { cause: 'The response has no ETag' });
  // A proxy that compresses the response marks its ETag as weak.
  return etag.replace(/^W\//, '');
}

export function createHttpBackupStore(apiUrl: string | undefined): BackupStore {
  async function readDocument(token: string, path: string): Promise<RemoteBackup | null> {
    try {
      const response = await sendBackupRequest(apiUrl, { path, token, timeoutMs: DOCUMENT_TIMEOUT_MS });
      return { text: response.body, etag: getEtag(response) };
    } catch (error) {
      if (toBackupError(error).code === 'noBackup') return null;
      throw error;
    }
  }

  return {
    readBackup: (token) => readDocument(token, '/v1/backup'),
    readPreviousBackup: (token, index) => readDocument(token, `/v1/backup/previous?index=${index}`),
    async writeBackup(token, text, expectedEtag, options) {
      validateBackupSize(text);
      const response = await sendBackupRequest(apiUrl, {
        method: 'PUT',
        path: options?.isConflicting ? '/v1/backup?isConflicting=true' : '/v1/backup',
        token,
        headers: expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': expectedEtag },
        body: text,
        timeoutMs: DOCUMENT_TIMEOUT_MS,
      });
      return getEtag(response);
    },
    async listPreviousBackups(token) {
      const response = await sendBackupRequest(apiUrl, { path: '/v1/backup/history', token });
      return parseResponseBody(response, backupHistorySchema).writeTimes;
    },
  };
}
