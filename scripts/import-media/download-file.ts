import { appendFileSync, existsSync } from 'node:fs';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { setTimeout as waitFor } from 'node:timers/promises';

const ATTEMPT_COUNT = 3;
/** Wikimedia refuses requests that have a generic user agent. */
const USER_AGENT = 'RemembranceMediaImport/1.0';

export interface DownloadOptions {
  /** The longest wait for the response, or for its next chunk. */
  idleTimeoutMs: number;
  retryDelayMs: number;
  onProgress: (receivedByteCount: number) => void;
}

/** A response that another attempt would not change. */
class ClientError extends Error {}

function getValidatorPath(filePath: string): string {
  return `${filePath}.validator`;
}

/** With If-Range, the server sends the whole file if it has changed since the earlier attempt. */
async function getResumeHeaders(filePath: string): Promise<Record<string, string>> {
  const validatorPath = getValidatorPath(filePath);
  if (!existsSync(filePath) || !existsSync(validatorPath)) return {};
  return {
    Range: `bytes=${(await stat(filePath)).size}-`,
    'If-Range': await readFile(validatorPath, 'utf8'),
  };
}

async function restartFile(filePath: string, headers: Headers): Promise<void> {
  await deleteDownload(filePath);
  await writeFile(filePath, '');
  const validator = headers.get('last-modified') ?? headers.get('etag');
  if (validator !== null) await writeFile(getValidatorPath(filePath), validator);
}

async function attemptDownload(url: string, filePath: string, options: DownloadOptions): Promise<void> {
  const abortController = new AbortController();
  const idleTimeout = setTimeout(
    () => abortController.abort(new Error(`No data for ${options.idleTimeoutMs} ms`)),
    options.idleTimeoutMs,
  );
  try {
    const headers = {
      'User-Agent': USER_AGENT,
      'Accept-Encoding': 'identity',
      ...(await getResumeHeaders(filePath)),
    };
    const response = await fetch(url, { headers, signal: abortController.signal });
    const { status, body } = response;
    if (status === 416) await deleteDownload(filePath);
    if (status === 416 || status === 429 || status >= 500) throw new Error(`HTTP status ${status}`);
    if (!response.ok || body === null) throw new ClientError(`HTTP status ${status}`);
    if (status !== 206) await restartFile(filePath, response.headers);

    let receivedByteCount = (await stat(filePath)).size;
    for await (const chunk of body) {
      appendFileSync(filePath, chunk);
      idleTimeout.refresh();
      receivedByteCount += chunk.length;
      options.onProgress(receivedByteCount);
    }
  } finally {
    clearTimeout(idleTimeout);
  }
}

/** Downloads `url` to `filePath`, continuing from the bytes that an earlier attempt or run left there. */
export async function downloadFile(url: string, filePath: string, options: DownloadOptions): Promise<void> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await attemptDownload(url, filePath, options);
    } catch (error) {
      if (error instanceof ClientError || attemptNumber === ATTEMPT_COUNT)
        throw new Error(`GET ${url} failed`, { cause: error });
      await waitFor(options.retryDelayMs * attemptNumber);
    }
  }
}

export async function deleteDownload(filePath: string): Promise<void> {
  await rm(getValidatorPath(filePath), { force: true });
  await rm(filePath, { force: true });
}
