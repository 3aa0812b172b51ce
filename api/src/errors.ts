import * as v from 'valibot';

/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  wrongCode: 401,
  expiredCode: 401,
  notSignedIn: 401,
  notFound: 404,
  noBackup: 404,
  newerVersion: 409,
  etagMismatch: 412,
  tooLarge: 413,
  preconditionRequired: 428,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  mailUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const errorResponseSchema = v.object({
  code: v.picklist(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: v.string(),
});

export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;
