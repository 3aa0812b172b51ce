import { backupHistorySchema, MAX_BACKUP_BYTES } from '@remembrance/api/backup';

import { BackupError, toBackupError } from '../domain/backup/backup-error';
import { DEFAULT_TIMEOUT_MS, parseResponseBody, sendBackupRequest } from './backup-request';
import type { BackupStore, RemoteBackup, RequestOptions } from './backup-services';
import { validateBackupSize } from './backup-validation';
import type { HttpResponse } from './http-request';

/** 64 kbit/s. `fetch` reports no upload progress, so the timeout of a document follows from its size. */
const MIN_BYTES_PER_MS = 8;

function getTransferTimeoutMs(byteCount: number): number {
  return DEFAULT_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS;
}

function getBodyTimeoutMs(headers: Headers): number {
  return getTransferTimeoutMs(Number(headers.get('content-length') ?? MAX_BACKUP_BYTES));
}

function getEtag({ headers }: HttpResponse): string {
  const etag = headers.get('etag');
  if (etag === null) throw new BackupError('serverUnavailable', { cause: 'The response has no ETag' });
  // A proxy that compresses the response marks its ETag as weak.
  return etag.replace(/^W\//, '');
}

export function createHttpBackupStore(apiUrl: string | undefined): BackupStore {
  async function readDocument(
    token: string,
    path: string,
    options?: RequestOptions,
  ): Promise<RemoteBackup | null> {
    try {
      const response = await sendBackupRequest(apiUrl, { path, token, getBodyTimeoutMs, ...options });
      return { text: response.body, etag: getEtag(response) };
    } catch (error) {
      if (toBackupError(error).code === 'noBackup') return null;
      throw error;
    }
  }

  return {
    readBackup: (token, options) => readDocument(token, '/v1/backup', options),
    readPreviousBackup: (token, index, options) =>
      readDocument(token, `/v1/backup/previous?index=${index}`, options),
    async writeBackup(token, text, expectedEtag, options) {
      const byteCount = new TextEncoder().encode(text).length;
      validateBackupSize(byteCount);
      const response = await sendBackupRequest(apiUrl, {
        method: 'PUT',
        path: options?.isConflicting ? '/v1/backup?isConflicting=true' : '/v1/backup',
        token,
        headers: expectedEtag === null ? { 'If-None-Match': '*' } : { 'If-Match': expectedEtag },
        body: text,
        timeoutMs: getTransferTimeoutMs(byteCount),
        signal: options?.signal,
      });
      return getEtag(response);
    },
    async listPreviousBackups(token, options) {
      const response = await sendBackupRequest(apiUrl, { path: '/v1/backup/history', token, ...options });
      return parseResponseBody(response, backupHistorySchema).writeTimes;
    },
  };
}
