import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { getLocales } from 'expo-localization';
import { runInNewContext } from 'node:vm';
import { AppState } from 'react-native';

import { createTestSnapshot, SNAPSHOT_NOW } from '../../../test/create-test-snapshot';
import { getWidgetContent, WIDGET_NAMES } from '../../domain/widgets/widget-snapshot';
import { IOS_COUNTDOWN, IOS_WIDGETS } from '../../widgets/ios/widget-definitions';
import { iosWidgets } from './ios-widgets';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-widgets', () => ({
  createWidget: (_name, layout, initialProps) => ({ layout, initialProps, updateTimeline: jest.fn() }),
  createLiveActivity: (_name, layout) => ({ layout, start: jest.fn(), getInstances: jest.fn(() => []) }),
}));

const HOME_SCREEN = {
  widgetFamily: 'systemMedium',
  widgetRenderingMode: 'fullColor',
  colorScheme: 'light',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const createNode = (type, props) => ({ type, props });
const EXTENSION_GLOBALS = { ...components, ...modifiers, _jsx: createNode, _jsxs: createNode };

const getWidget = (name) => IOS_WIDGETS.find((definition) => definition.name === name).widget;
const getTimeline = (name) => getWidget(name).updateTimeline.mock.lastCall?.[0] ?? [];

/** Evaluates the layout's source text for the current entry, as the extension does: without the app's scope. */
function renderWidget(name, environment = {}) {
  const { layout, initialProps } = getWidget(name);
  const entry = getTimeline(name).findLast(({ date }) => date <= new Date());
  const renderLayout = runInNewContext(`(${layout})`, { ...EXTENSION_GLOBALS });
  return renderLayout(entry?.props ?? initialProps, { ...HOME_SCREEN, date: entry?.date, ...environment });
}

const listNodes = (node) => (node?.props ? [node, ...[node.props.children].flat(2).flatMap(listNodes)] : []);
const listTextNodes = (node) => listNodes(node).filter(({ props }) => typeof props.children === 'string');
const listTexts = (node) => listTextNodes(node).map(({ props }) => props.children);
const findModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);
const findTimer = (node) => listNodes(node).find(({ props }) => props.timerInterval);

beforeEach(() => {
  jest.useFakeTimers({ now: SNAPSHOT_NOW });
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ languageCode: 'en', textDirection: 'ltr' }]);
});

it.each(WIDGET_NAMES)('makes %s ask to open the app before the first snapshot', (name) => {
  expect(listTexts(renderWidget(name))).toEqual(['فتح التطبيق\nOpen the app']);
});

describe('with an English snapshot', () => {
  const snapshot = createTestSnapshot('en');
  beforeEach(() => iosWidgets.writeSnapshot(snapshot));

  it.each(WIDGET_NAMES)('gives %s only values that UserDefaults can store', (name) => {
    const invalidKeys = [];

    JSON.stringify(getTimeline(name), (key, value) => value ?? invalidKeys.push(key));

    expect(invalidKeys).toEqual([]);
  });

  it('starts a timeline with the current entry', () => {
    expect(getTimeline('NextPrayerWidget')[0].date).toEqual(new Date('2027-01-09T12:53:00Z'));
  });

  it('shows the six times under their date', () => {
    expect(listTexts(renderWidget('PrayerTimesWidget')).join('|')).toBe(
      'Saturday, 9 January|1 Sha‘ban 1448|Fajr|5:20|Sunrise|6:52|Dhuhr|12:02|Asr|2:53|Maghrib|5:12|Isha|6:34|Cairo',
    );
  });

  it('changes the date at midnight', () => {
    jest.setSystemTime(new Date('2027-01-09T22:00:00Z'));

    expect(listTexts(renderWidget('PrayerTimesWidget'))).toContain('Sunday, 10 January');
  });

  it.each([
    ['systemSmall', ['Maghrib', '5:12\u00a0PM', 'Isha 6:34\u00a0PM']],
    ['accessoryRectangular', ['Maghrib 5:12\u00a0PM']],
    ['accessoryCircular', ['Maghrib', '5:12\u00a0PM']],
    ['accessoryInline', ['Maghrib 5:12\u00a0PM']],
  ])('shows the next prayer in %s', (widgetFamily, expectedTexts) => {
    expect(listTexts(renderWidget('NextPrayerWidget', { widgetFamily }))).toEqual(expectedTexts);
  });

  it('counts down to the next prayer', () => {
    const { upper } = findTimer(renderWidget('NextPrayerWidget')).props.timerInterval;

    expect(upper.toISOString()).toBe('2027-01-09T15:12:00.000Z');
  });

  it('shrinks a remembrance instead of cutting it', () => {
    const root = renderWidget('RemembranceWidget');

    expect(findModifier(root, 'minimumScaleFactor').factor).toBe(0.5);
    expect(findModifier(listTextNodes(root)[0], 'lineLimit')).toBeUndefined();
  });

  it.each(WIDGET_NAMES)('makes %s ask to open the app after the snapshot expires', (name) => {
    jest.setSystemTime(new Date('2027-01-22T22:00:00Z'));

    expect(listTexts(renderWidget(name))).toEqual(['Open the app to refresh']);
  });

  it.each(WIDGET_NAMES)('gives %s a different background in dark mode', (name) => {
    const [light, dark] = ['light', 'dark'].map((colorScheme) =>
      findModifier(renderWidget(name, { colorScheme }), 'containerBackground'),
    );

    expect(dark.style.colors).not.toEqual(light.style.colors);
  });

  it('draws its own background on iOS 16', () => {
    const root = renderWidget('RemembranceWidget', { widgetContentMargins: undefined });

    expect(findModifier(root, 'background').style.type).toBe('linearGradient');
  });

  it('opens the Prayer tab from the times', () => {
    expect(findModifier(renderWidget('PrayerTimesWidget'), 'widgetURL').url).toBe('remembrance://prayer');
  });
});

describe('with an Arabic snapshot', () => {
  const snapshot = createTestSnapshot('ar');

  it.each([
    [{ languageCode: 'en', textDirection: 'ltr' }, ['العشاء', 'الفجر']],
    [{ languageCode: 'ar', textDirection: 'rtl' }, ['الفجر', 'العشاء']],
  ])('puts Fajr on the right under the system locale %j', async (systemLocale, expectedOrder) => {
    getLocales.mockReturnValue([systemLocale]);
    await iosWidgets.writeSnapshot(snapshot);

    const texts = listTexts(renderWidget('PrayerTimesWidget'));

    expect(texts.filter((text) => expectedOrder.includes(text))).toEqual(expectedOrder);
  });

  it('counts down in Arabic-Indic digits', async () => {
    await iosWidgets.writeSnapshot(snapshot);

    expect(findModifier(findTimer(renderWidget('NextPrayerWidget')), 'environment').value).toBe('ar_EG');
  });
});

describe('the Live Activity', () => {
  const snapshot = createTestSnapshot('en');
  const content = getWidgetContent(snapshot, 'NextPrayerWidget', new Date(SNAPSHOT_NOW));

  async function renderCountdown(environment = {}) {
    await iosWidgets.showCountdown(content, snapshot);
    const props = JSON.parse(JSON.stringify(IOS_COUNTDOWN.start.mock.lastCall[0]));
    return runInNewContext(`(${IOS_COUNTDOWN.layout})`, { ...EXTENSION_GLOBALS })(props, environment);
  }

  function addActivity() {
    const activity = { update: jest.fn(), end: jest.fn() };
    IOS_COUNTDOWN.getInstances.mockReturnValueOnce([activity]);
    return activity;
  }

  afterEach(() => {
    AppState.currentState = 'active';
  });

  it.each(['banner', 'compactTrailing', 'expandedBottom'])(
    'counts down to the prayer in %s',
    async (section) => {
      const { upper } = findTimer((await renderCountdown())[section]).props.timerInterval;

      expect(upper.getTime()).toBe(content.targetTimestamp);
    },
  );

  it('shows the time in place of the timer once the prayer has begun', async () => {
    const { banner } = await renderCountdown({ isStale: true });

    expect(listTexts(banner)).toEqual([content.title, content.footer, content.time]);
  });

  it('replaces the previous activity in the foreground', async () => {
    const activity = addActivity();

    await iosWidgets.showCountdown(content, snapshot);

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  it('updates the activity, and starts none, in the background', async () => {
    const activity = addActivity();
    AppState.currentState = 'background';

    await iosWidgets.showCountdown(content, snapshot);

    expect(activity.update).toHaveBeenCalledWith(expect.anything(), new Date(content.targetTimestamp));
    expect(IOS_COUNTDOWN.start).not.toHaveBeenCalled();
  });
});
