export interface HttpRequest {
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: string;
}

/** Resolves for every HTTP status. Rejects on a network failure, or when `timeoutMs` elapses. */
export async function sendHttpRequest(
  url: string,
  { timeoutMs, ...init }: HttpRequest,
): Promise<HttpResponse> {
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: abortController.signal });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } finally {
    clearTimeout(timeout);
  }
}
