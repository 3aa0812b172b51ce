import * as v from 'valibot';

import { describeIssues } from '../domain/storage/describe-issues';
import type { Logger } from './device-services';

/** A ValiError holds the rejected value and the objects around it, which can be private. */
function redactCause(cause: unknown): unknown {
  if (v.isValiError(cause)) return `Invalid ${describeIssues(cause.issues)}`;
  if (cause instanceof Error && cause.cause !== undefined)
    return `${cause.stack}\nCaused by: ${redactCause(cause.cause)}`;
  return cause;
}

/** On a phone, the console is the system log. */
export const consoleLogger: Logger = {
  logError: (message, cause) => console.error(message, redactCause(cause)),
  logWarning: (message, cause) => console.warn(message, redactCause(cause)),
};
