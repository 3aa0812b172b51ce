export interface HttpRequest {
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
  /** Covers the whole exchange, or with `getBodyTimeoutMs`, the time until the response headers. */
  timeoutMs: number;
  getBodyTimeoutMs?: (responseHeaders: Headers) => number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: string;
}

/** Resolves for every HTTP status. Rejects on a network failure, a timeout, or an abort of `signal`. */
export async function sendHttpRequest(
  url: string,
  { timeoutMs, getBodyTimeoutMs, signal, ...init }: HttpRequest,
): Promise<HttpResponse> {
  signal?.throwIfAborted();
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  signal?.addEventListener('abort', abortRequest);
  let timeout = setTimeout(abortRequest, timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: abortController.signal });
    if (getBodyTimeoutMs) {
      clearTimeout(timeout);
      timeout = setTimeout(abortRequest, getBodyTimeoutMs(response.headers));
    }
    return { status: response.status, headers: response.headers, body: await response.text() };
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abortRequest);
  }
}
