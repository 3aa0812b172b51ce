import * as v from 'valibot';

import { consoleLogger } from './console-logger';

const { issues } = v.safeParse(v.object({ latitude: v.number() }), { latitude: '21.42', note: 'private' });

function getLoggedCause(cause: unknown) {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  consoleLogger.logError('Reading failed', cause);
  return logError.mock.lastCall[1];
}

afterEach(() => jest.restoreAllMocks());

it('logs only the path and the rule of a rejected value', () => {
  expect(getLoggedCause(new v.ValiError(issues))).toBe('Invalid latitude (number)');
});

it('redacts a validation error that caused another error', () => {
  const error = new Error('The backup is invalid', { cause: new v.ValiError(issues) });

  expect(getLoggedCause(error)).toBe(`${error.stack}\nCaused by: Invalid latitude (number)`);
});

it('logs any other error whole', () => {
  const error = new Error('The disk is full');

  expect(getLoggedCause(error)).toBe(error);
});
