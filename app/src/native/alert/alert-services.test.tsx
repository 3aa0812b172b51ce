import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { FakeLogger } from '../../../../dev/fakes/device/fake-outputs';
import { createChannel, type NotificationRequest } from '../../domain/notifications/notification-request';
import { alertPermissions } from './alert-permissions';
import { registerBackgroundRefresh } from './background-refresh';
import { bundledSounds } from './bundled-sounds';
import { AndroidDateTimePicker } from './date-time-picker';
import { notificationCenter } from './notification-center';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => false }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const library = jest.mocked(Notifications);
const TIME = new Date('2027-01-09T15:13:00Z');
const ADHAN_CHANNEL = createChannel('Full adhan: Makkah', 'adhan_makkah_full.mp3', 'alarm');
const SILENT_CHANNEL = createChannel('Silent', null, 'notification');

async function scheduleRequest(changes: Partial<NotificationRequest>) {
  await notificationCenter.scheduleNotification({
    id: 'id',
    title: 'Maghrib',
    body: 'Cairo',
    link: 'prayer',
    channel: ADHAN_CHANNEL,
    trigger: { type: 'date', time: TIME },
    isUrgent: false,
    ...changes,
  });
  return library.scheduleNotificationAsync.mock.calls[0]![0];
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('scheduling', () => {
  it('makes an adhan time-sensitive and an alarm-clock alarm, with its sound and channel', async () => {
    expect(await scheduleRequest({ isUrgent: true })).toEqual({
      identifier: 'id',
      content: {
        title: 'Maghrib',
        body: 'Cairo',
        data: { link: 'prayer' },
        sound: 'adhan_makkah_full.mp3',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: TIME, channelId: 'alarm_adhan_makkah_full.mp3', delivery: 'alarmClock' },
    });
  });

  it('does not make an adhan that follows silent mode an alarm-clock alarm', async () => {
    const { trigger } = await scheduleRequest({
      isUrgent: true,
      channel: { ...ADHAN_CHANNEL, usage: 'notification' },
    });

    expect(trigger).toMatchObject({ delivery: 'bestEffort' });
  });

  it('numbers Friday as weekday 6', async () => {
    const { trigger } = await scheduleRequest({ trigger: { type: 'weekly', weekday: 5, minuteOfDay: 600 } });

    expect(trigger).toMatchObject({ type: 'weekly', weekday: 6, hour: 10, minute: 0 });
  });

  it('schedules a daily reminder without the alarm clock', async () => {
    const { trigger } = await scheduleRequest({ trigger: { type: 'daily', minuteOfDay: 22 * 60 + 30 } });

    expect(trigger).toMatchObject({ type: 'daily', hour: 22, minute: 30, delivery: 'bestEffort' });
  });

  it('passes sound: false for a silent alert', async () => {
    const { content } = await scheduleRequest({ channel: SILENT_CHANNEL });

    expect(content.sound).toBe(false);
  });
});

describe('delivered notifications', () => {
  const createNotification = (identifier: string, date: number, data: object) =>
    ({ date, request: { identifier, content: { data } } }) as never;

  it('reports and clears the notification that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValueOnce({
      actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
      notification: createNotification('id', 0, { link: 'khatmah' }),
    } as never);
    const listener = jest.fn();

    notificationCenter.subscribeToOpens(listener);

    expect(listener.mock.calls).toEqual([['khatmah', 'id/0']]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('dismisses only old alerts, not the player’s notification', async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue([
      createNotification('old', +TIME - 1, { link: 'prayer' }),
      createNotification('recent', +TIME, { link: 'prayer' }),
      createNotification('player', 0, {}),
    ]);

    await notificationCenter.dismissOldestDelivered(1);

    expect(library.dismissNotificationAsync.mock.calls).toEqual([['old']]);
  });
});

it.each([
  [
    { status: 'granted', canAskAgain: true },
    { notifications: 'granted', allowsSound: true },
  ],
  [{ status: 'granted', ios: { allowsSound: false } }, { allowsSound: false }],
  [{ status: 'denied', canAskAgain: true }, { notifications: 'requestable' }],
  [{ status: 'denied', canAskAgain: false }, { notifications: 'denied' }],
])('maps the permission response %j to %j', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await alertPermissions.getPermissions()).toMatchObject(expected);
});

describe('Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('creates a channel that plays the adhan at the alarm volume', async () => {
    await notificationCenter.registerChannel(ADHAN_CHANNEL);

    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
      [
        ADHAN_CHANNEL.id,
        {
          sound: 'adhan_makkah_full.mp3',
          importance: Notifications.AndroidImportance.HIGH,
          audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        },
      ],
    ]);
  });

  it('creates the silent channel with sound: null', async () => {
    await notificationCenter.registerChannel(SILENT_CHANNEL);

    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
      [SILENT_CHANNEL.id, { sound: null, enableVibrate: false }],
    ]);
  });

  it('lists the channels that the user has silenced', async () => {
    const { HIGH, LOW } = Notifications.AndroidImportance;
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
    library.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'audible', importance: HIGH, sound: 'custom' },
      { id: 'low-importance', importance: LOW, sound: 'custom' },
      { id: 'no-sound', importance: HIGH, sound: null },
    ] as never);

    expect((await alertPermissions.getPermissions()).silencedChannelIds).toEqual([
      'low-importance',
      'no-sound',
    ]);
  });

  it('resolves a bundled sound to its raw resource', () => {
    expect(bundledSounds.getUri('tone_calm.wav')).toBe('file:///android_res/raw/tone_calm.wav');
  });

  it('opens the time dialog once, however often its parent renders', async () => {
    const createPicker = () => (
      <AndroidDateTimePicker
        mode="time"
        label="Time"
        value={TIME}
        language="en"
        uses24HourClock
        colorScheme="light"
        onChange={jest.fn()}
        onClose={jest.fn()}
      />
    );
    const { rerender } = await render(createPicker());

    await rerender(createPicker());

    expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
      [{ mode: 'time', value: TIME, timeZoneName: 'GMT', is24Hour: true }],
    ]);
  });
});

describe('background refresh', () => {
  async function runTask(refreshState: () => Promise<void>) {
    await registerBackgroundRefresh(new FakeLogger(), refreshState);
    return jest.mocked(defineTask).mock.calls[0]![1]({} as never);
  }

  it('registers the task with an interval in minutes', async () => {
    expect(await runTask(async () => undefined)).toBe(BackgroundTaskResult.Success);
    expect(registerTaskAsync).toHaveBeenCalledWith('refresh-app-state', { minimumInterval: 180 });
  });

  it('reports a failed refresh to the system', async () => {
    expect(await runTask(() => Promise.reject(new Error('Storage is locked')))).toBe(
      BackgroundTaskResult.Failed,
    );
  });
});
