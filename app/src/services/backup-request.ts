import { errorResponseSchema } from '@remembrance/api/errors';
import * as v from 'valibot';

import { BackupError } from '../domain/backup/backup-error';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from './http-request';

export const DEFAULT_TIMEOUT_MS = 30_000;

export interface BackupRequest extends Partial<HttpRequest> {
  path: string;
  token?: string;
}

function getRetryAfterSeconds({ headers }: HttpResponse): number {
  return Number(headers.get('retry-after')) || 0;
}

/** A body in another format comes from a proxy whose upstream server is down. */
export function parseResponseBody<Body>(
  response: HttpResponse,
  schema: v.GenericSchema<unknown, Body>,
): Body {
  try {
    return v.parse(schema, JSON.parse(response.body));
  } catch (cause) {
    throw new BackupError('serverUnavailable', { cause, retryAfterSeconds: getRetryAfterSeconds(response) });
  }
}

function toResponseError(response: HttpResponse): BackupError {
  const { code, message } = parseResponseBody(response, errorResponseSchema);
  const options = { cause: message, retryAfterSeconds: getRetryAfterSeconds(response) };
  switch (code) {
    case 'invalidRequest':
    case 'preconditionRequired':
    case 'notFound':
    case 'internalError':
    case 'databaseUnavailable':
      return new BackupError('serverUnavailable', options);
    default:
      return new BackupError(code, options);
  }
}

/** Resolves for a 2xx response. Rejects with a BackupError otherwise. */
export async function sendBackupRequest(
  apiUrl: string | undefined,
  { path, token, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }: BackupRequest,
): Promise<HttpResponse> {
  if (!apiUrl) throw new BackupError('notConfigured');
  const headers = { ...request.headers };
  if (token !== undefined) headers.Authorization = `Bearer ${token}`;
  if (request.body !== undefined) headers['Content-Type'] = 'application/json';

  const url = apiUrl.replace(/\/$/, '') + path;
  const response = await sendHttpRequest(url, { ...request, headers, timeoutMs }).catch((cause: unknown) => {
    throw new BackupError('unreachable', { cause });
  });
  if (response.status >= 300) throw toResponseError(response);
  return response;
}
