import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { FakeLogger } from '../../../../dev/fakes/device/fake-outputs';
import { createTestSnapshot, SNAPSHOT_NOW } from '../../../test/create-test-snapshot';
import { fileSystemMock, fileTexts } from '../../../test/file-system-mock';
import { WIDGET_NAMES } from '../../domain/widgets/widget-snapshot';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => require('../../../test/file-system-mock').fileSystemMock);

const SIZE = { width: 320, height: 180 };
const nativeModule = {
  drawWidgetById: jest.fn(),
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, ...SIZE }],
  requestPinWidget: jest.fn(),
};

// The library selects its native module on import. All of its JavaScript runs in these tests.
NativeModules.AndroidWidget = nativeModule;
jest.replaceProperty(Platform, 'OS', 'android');
const { androidWidgets, registerAndroidWidgetHandler } = require('./android-widgets');

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
registerAndroidWidgetHandler(new FakeLogger(), async () => undefined);
const runHeadlessTask = registerHeadlessTask.mock.calls[0][1]();

/** Returns the light and dark trees that a refresh by Android passes to the native renderer. */
async function refreshWidget(widgetName) {
  await runHeadlessTask({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, ...SIZE });
  return nativeModule.drawWidgetById.mock.lastCall[0];
}

const listTextProps = (node) =>
  node.type === 'TextWidget' ? [node.props] : node.children.flatMap(listTextProps);
const listTexts = (node) => listTextProps(node).map(({ text }) => text);

beforeEach(() => {
  jest.useFakeTimers({ now: SNAPSHOT_NOW });
  fileTexts.clear();
  nativeModule.drawWidgetById.mockClear();
});

it.each(WIDGET_NAMES)('makes %s ask to open the app before the first snapshot', async (name) => {
  expect(listTexts((await refreshWidget(name)).light)).toEqual(['فتح التطبيق\nOpen the app']);
});

it('leaves no snapshot in the storage that the system backs up', async () => {
  await AsyncStorage.setItem('widgets/snapshot-v1', '{}');

  await androidWidgets.writeSnapshot(createTestSnapshot('en'));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('asks to open the app when the snapshot cannot be read', async () => {
  await androidWidgets.writeSnapshot(createTestSnapshot('en'));
  fileSystemMock.File.mockImplementationOnce(() => {
    throw new Error('Read failed');
  });

  expect(listTexts((await refreshWidget('PrayerTimesWidget')).light)).toEqual(['فتح التطبيق\nOpen the app']);
});

it('redraws every widget when a snapshot is written', async () => {
  await androidWidgets.writeSnapshot(createTestSnapshot('en'));

  expect(nativeModule.drawWidgetById.mock.calls.map(([, name]) => name)).toEqual(WIDGET_NAMES);
});

it('puts Fajr on the right in Arabic', async () => {
  await androidWidgets.writeSnapshot(createTestSnapshot('ar'));

  const texts = listTexts((await refreshWidget('PrayerTimesWidget')).light);

  expect(texts.filter((text) => /^(الفجر|العشاء)$/.test(text))).toEqual(['العشاء', 'الفجر']);
});

it('asks the launcher to pin the named widget', async () => {
  await androidWidgets.requestPin('RemembranceWidget');

  expect(nativeModule.requestPinWidget).toHaveBeenCalledWith('RemembranceWidget');
});

describe('with an English snapshot', () => {
  const snapshot = createTestSnapshot('en');
  beforeEach(() => androidWidgets.writeSnapshot(snapshot));

  it('draws the six times under their date', async () => {
    expect(listTexts((await refreshWidget('PrayerTimesWidget')).light).join('|')).toBe(
      'Saturday, 9 January|1 Sha‘ban 1448|Fajr|5:20|Sunrise|6:52|Dhuhr|12:02|Asr|2:53|Maghrib|5:12|Isha|6:34|Cairo',
    );
  });

  it('draws the next prayer with its date and the prayer after it, and no countdown', async () => {
    expect(listTexts((await refreshWidget('NextPrayerWidget')).light)).toEqual([
      'Maghrib',
      '5:12\u00a0PM',
      'Saturday, 9 January',
      'Isha 6:34\u00a0PM',
    ]);
  });

  it('draws the same next prayer just before and just after midnight', async () => {
    jest.setSystemTime(new Date('2027-01-09T21:59:00Z'));
    const treesBeforeMidnight = await refreshWidget('NextPrayerWidget');

    jest.setSystemTime(new Date('2027-01-09T22:29:00Z'));

    expect(await refreshWidget('NextPrayerWidget')).toEqual(treesBeforeMidnight);
  });

  it('draws a later day from storage without the app', async () => {
    jest.setSystemTime(new Date('2027-01-20T08:00:00Z'));

    expect(listTexts((await refreshWidget('PrayerTimesWidget')).light)).toContain('Wednesday, 20 January');
  });

  it('asks to open the app after the snapshot expires', async () => {
    jest.setSystemTime(new Date('2027-01-22T22:00:00Z'));

    expect(listTexts((await refreshWidget('PrayerTimesWidget')).light)).toEqual(['Open the app to refresh']);
  });

  it('shrinks a remembrance instead of cutting it', async () => {
    const [textProps] = listTextProps((await refreshWidget('RemembranceWidget')).light);

    expect(textProps).toMatchObject({
      fontFamily: 'Amiri_400Regular',
      adjustsFontSizeToFit: true,
      height: 'match_parent',
    });
    expect(textProps).not.toHaveProperty('maxLines');
    expect(textProps).not.toHaveProperty('truncate');
  });

  it.each(WIDGET_NAMES)('draws %s on a different background in dark mode', async (name) => {
    const { light, dark } = await refreshWidget(name);

    expect(listTexts(dark)).toEqual(listTexts(light));
    expect(dark.props.backgroundGradient).not.toEqual(light.props.backgroundGradient);
  });

  it.each([
    ['NextPrayerWidget', /^remembrance:\/\/prayer$/],
    ['PrayerTimesWidget', /^remembrance:\/\/prayer$/],
    ['RemembranceWidget', /^remembrance:\/\/adhkar\/[a-z-]+\?dhikrId=[\w-]+$/],
  ])('makes a tap on %s open %s', async (name, expectedUri) => {
    expect((await refreshWidget(name)).light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: expect.stringMatching(expectedUri) },
    });
  });
});
