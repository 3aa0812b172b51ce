// Runs app/index.ts and the native adapters, once in the "react-native" project (iOS) and once in "android".
import { Platform } from 'react-native';

import { createScenarioServices } from '../../../dev/scenario';
import { STACK_SCREENS } from '../../src/navigation/stack-screens';
import { endProcess, launchApp, resetTimers, startProcess } from '../production/app-process';
import { DEFAULT_ACTION_IDENTIFIER, deliverDueNotifications } from '../production/mock-notifications';
import { mockPhone } from '../production/mock-phone';

/** The route parameters of each screen that requires some. */
const SCREEN_PARAMETERS = {
  Adhan: { prayer: 'fajr', timestamp: String(Date.parse('2027-01-09T05:20:00+02:00')) },
  AdhkarCategory: { categoryId: 'morning' },
  AdhkarOrder: { categoryId: 'morning' },
  KhatmahReader: { surah: 1, ayah: 1 },
  QuranReader: { surah: 1 },
  Recall: { span: { start: 0, end: 7 } },
  ReciterDownloads: { reciterId: 'alafasy' },
  ShareCard: { kind: 'verse', surah: 2, ayah: 152 },
};
const TAB_NAMES = ['Home', 'Adhkar', 'Quran', 'Prayer', 'More'];
const BEFORE_MAGHRIB = Date.parse('2027-01-09T16:09:00+02:00');
const AFTER_MAGHRIB = new Date('2027-01-09T17:15:00+02:00');
const isAndroid = Platform.OS === 'android';

/** Returns a phone whose user has finished the first launch in Cairo. */
function setUpPhone() {
  resetTimers(BEFORE_MAGHRIB);
  const phone = mockPhone();
  for (const [key, text] of createScenarioServices().storage.entries) phone.storageEntries.set(key, text);
  phone.notifications.isPermitted = true;
  return phone;
}

const listPending = ({ notifications }, title: RegExp) =>
  [...notifications.pending.values()].filter(({ content }) => title.test(content.title));

async function runTask(phone, name: string, parameters = {}) {
  await startProcess(phone);
  await phone.tasks.get(name)(parameters);
}

/** Schedules the adhans, then delivers those until `time` with the app closed. */
async function deliverUntil(phone, time: Date) {
  await runTask(phone, 'refresh-app-state');
  await endProcess();
  jest.setSystemTime(time);
  return deliverDueNotifications(phone.notifications);
}

beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  // The backend has only its catalog, and the app logs a warning for each other request.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error');
});

// The app logs a crashed screen or a failed adapter as an error, and continues.
afterEach(() => expect(console.error.mock.calls.splice(0)).toEqual([]));

afterAll(endProcess);

it('goes from the first launch to scheduled adhans', async () => {
  resetTimers(BEFORE_MAGHRIB);
  const phone = mockPhone();
  const { pressButton, enterText } = await launchApp(phone);

  await pressButton('Continue');
  await enterText('Find a city', 'Alexandria');
  await pressButton(/^Alexandria.*Egypt/);
  await pressButton('Allow notifications');

  expect(listPending(phone, /^Maghrib/)[0]).toMatchObject({
    content: { body: 'It is time for Maghrib in Alexandria.', sound: 'tone_calm.wav' },
    trigger: { channelId: 'notification_tone_calm.wav', delivery: 'bestEffort' },
  });
});

describe('a cold start from an adhan notification', () => {
  async function launchFromNotification(phone, notification) {
    phone.notifications.lastResponse = { notification, actionIdentifier: DEFAULT_ACTION_IDENTIFIER };
    return (await launchApp(phone)).navigation.getCurrentRoute();
  }

  it('opens the adhan screen, and not again when the system restores the process', async () => {
    const phone = setUpPhone();
    const [notification] = await deliverUntil(phone, AFTER_MAGHRIB);

    const routes = [
      await launchFromNotification(phone, notification),
      await launchFromNotification(phone, notification),
    ];

    expect(routes).toMatchObject([{ name: 'Adhan', params: { prayer: 'maghrib' } }, { name: 'Home' }]);
  });
});

describe(`a button of the adhan, pressed ${isAndroid ? 'with the app closed' : 'for a cold start'}`, () => {
  async function pressMaghribButton(phone, title: RegExp) {
    const [notification] = await deliverUntil(phone, AFTER_MAGHRIB);
    const { identifier, content } = notification.request;
    const actions = phone.notifications.categories.get(content.categoryIdentifier);
    const action = actions.find(({ buttonTitle }) => title.test(buttonTitle));
    expect(action.options.opensAppToForeground).toBe(!isAndroid);

    if (isAndroid) {
      const request = { identifier, content: { dataString: JSON.stringify(content.data) } };
      const data = { actionIdentifier: action.identifier, notification: { request } };
      await runTask(phone, 'handle-notification-action', { data });
    } else {
      phone.notifications.lastResponse = { actionIdentifier: action.identifier, notification };
      await launchApp(phone);
    }
  }

  it('snoozes the prayer', async () => {
    const phone = setUpPhone();

    await pressMaghribButton(phone, /^Remind me/);

    expect(listPending(phone, /^Reminder: Maghrib/)).toMatchObject([
      { trigger: { date: new Date('2027-01-09T17:25:00+02:00') } },
    ]);
  });

  it('stores the prayer in the journal', async () => {
    const phone = setUpPhone();

    await pressMaghribButton(phone, /^Prayed$/);

    expect(phone.storageEntries.get('data/journalMonths/2027-01')).toContain('2027-01-09,---t-,');
  });
});

it('extends the schedule in the background task', async () => {
  const phone = setUpPhone();
  await deliverUntil(phone, new Date('2027-01-19T12:00:00Z'));

  await runTask(phone, 'refresh-app-state');

  expect(phone.notifications.pending.size).toBe(isAndroid ? 449 : 63);
});

if (isAndroid) {
  describe('the widget task', () => {
    let phone;
    beforeAll(async () => {
      phone = setUpPhone();
      await deliverUntil(phone, new Date('2027-01-19T16:00:00+02:00'));
      const widget = { widgetName: 'NextPrayerWidget', widgetId: 1, width: 160, height: 160 };
      await runTask(phone, 'RNWidgetBackgroundTask', { widgetAction: 'WIDGET_UPDATE', ...widget });
    });

    it('draws the next prayer', () => {
      expect(JSON.stringify(phone.nativeModules.AndroidWidget.drawWidgetById.mock.lastCall)).toContain(
        'Maghrib',
      );
    });

    it('dismisses all but the newest 12 notifications', () => {
      expect(phone.notifications.presented).toHaveLength(12);
    });

    it('extends the schedule', () => {
      expect(phone.notifications.pending.size).toBe(449);
    });
  });
} else {
  it('gives WidgetKit the next prayer in the background task', async () => {
    const phone = setUpPhone();

    await runTask(phone, 'refresh-app-state');

    const [firstEntry] = Object.fromEntries(phone.updateTimeline.mock.calls).NextPrayerWidget;
    expect(firstEntry.props.content.title).toBe('Maghrib');
  });
}

it('shares the image of a card', async () => {
  const phone = setUpPhone();
  const { pressButton } = await launchApp(phone);

  await pressButton('Share');
  await pressButton('Share image');

  expect(phone.shareAsync.mock.calls).toMatchObject([['file:///cache/image.png', { mimeType: 'image/png' }]]);
});

async function startDownload(phone, launchOptions = {}) {
  const app = await launchApp(phone, launchOptions);
  await app.runAndSettle(() =>
    app.navigation.navigate('ReciterDownloads', SCREEN_PARAMETERS.ReciterDownloads),
  );
  await app.pressButton(/^Download .*Al-Fatihah/);
  const [task] = phone.nativeModules.RNBackgroundDownloader.download.mock.lastCall;
  return { ...app, task };
}

it('downloads a surah', async () => {
  const phone = setUpPhone();
  const { task, screen, reactNative, runAndSettle } = await startDownload(phone);
  const { byteCount } = JSON.parse(phone.storageEntries.get('data/downloads/alafasy.1')).value;

  new phone.fileSystem.File(`file://${task.destination}`).writeSync(new Uint8Array(byteCount));
  await runAndSettle(() => reactNative.DeviceEventEmitter.emit('downloadComplete', { id: task.id }));

  expect(screen.queryByText('1 of 114 downloaded')).not.toBeNull();
});

describe('a change to Arabic during a download, in an app that a link launched', () => {
  const launchUrl = 'remembrance://qibla';
  let phone, downloader, task, reloadedApp;
  beforeAll(async () => {
    phone = setUpPhone();
    downloader = phone.nativeModules.RNBackgroundDownloader;
    const app = await startDownload(phone, { launchUrl });
    task = app.task;
    await app.runAndSettle(() => app.navigation.navigate('LanguageSettings'));
    await app.pressByRole('radio', /^العربية/);
    downloader.getExistingDownloadTasks.mockResolvedValue([{ id: task.id, state: downloader.TaskSuspended }]);
    reloadedApp = await launchApp(phone, { launchUrl });
  });

  it('pauses the download before it reloads', () => {
    expect(downloader.pauseTask.mock.invocationCallOrder[0]).toBeLessThan(
      phone.reloadAppAsync.mock.invocationCallOrder[0],
    );
  });

  it('resumes the same task after the reload', () => {
    expect(downloader.resumeTask).toHaveBeenCalledWith(task.id);
  });

  it('does not open the launch link again', () => {
    expect(reloadedApp.navigation.getCurrentRoute().name).toBe('Home');
  });

  it('leaves no notification in English', () => {
    expect(listPending(phone, /[a-z]/)).toEqual([]);
  });

  if (isAndroid) {
    it('groups the download under an Arabic title', () => {
      expect(JSON.parse(task.metadata).groupId).toBe('downloads');
      expect(downloader.setNotificationGroupingConfig.mock.lastCall).toMatchObject([
        { enabled: true, showNotificationsEnabled: true, texts: { groupTitle: 'تنزيل التلاوات' } },
      ]);
    });
  }
});

describe('every screen', () => {
  let app;
  beforeAll(async () => {
    app = await launchApp(setUpPhone());
  });

  it.each([
    ...TAB_NAMES.map((name) => [name, [{ name: 'Tabs', params: { screen: name } }]]),
    ...Object.keys(STACK_SCREENS).map((name) => [name, [{ name, params: SCREEN_PARAMETERS[name] }]]),
  ])('renders %s without an error', async (name, routes) => {
    await app.runAndSettle(() => app.navigation.reset({ routes }));

    expect(app.navigation.getCurrentRoute().name).toBe(name);
  });
});
