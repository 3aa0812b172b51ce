import type { Logger } from './device-services';

/** On a phone, the console is the system log. */
export const consoleLogger: Logger = {
  logError: (message, cause) => console.error(message, cause),
  logWarning: (message, cause) => console.warn(message, cause),
};
