import type { ApiErrorCode } from '@remembrance/api/errors';

/** An expected failure. `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
