import { getLastNotificationResponse } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { registerActionTask, subscribeToActions, subscribeToOpens } from './notification-responses';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  registerTaskAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const content = { data: { link: 'prayer', prayerReference: { prayer: 'asr', date: '2027-01-09' } } };
const PRESS = { actionIdentifier: 'snooze', notification: { request: { identifier: 'id', content } } };

beforeEach(() => void getLastNotificationResponse.mockReturnValue(PRESS));

it('handles a press once when Android reports it to both the task and the listener', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn(async () => undefined);
  await registerActionTask(listener);

  subscribeToActions(listener);
  await defineTask.mock.lastCall[1]({ data: PRESS });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not open the link of a notification whose button was pressed', () => {
  const listener = jest.fn();

  subscribeToOpens(listener);

  expect(listener).not.toHaveBeenCalled();
});
