import type { ApiErrorCode } from '@remembrance/api/errors';

/** An expected failure. `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}
