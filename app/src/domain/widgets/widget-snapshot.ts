import type { PrayerTimeName } from '../prayer/prayer-times';

/** Each name is also a Swift struct and a Java class. Renaming one removes it from users' home screens. */
export const WIDGET_NAMES = ['NextPrayerWidget', 'PrayerTimesWidget', 'RemembranceWidget'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export const SNAPSHOT_DAY_COUNT = 14;
export const APP_URL = 'remembrance://';

interface CommonContent {
  /** The deep link that a tap opens. */
  url: string;
  accessibilityLabel: string;
}

export interface PrayerTimesContent extends CommonContent {
  kind: 'prayerTimes';
  date: string;
  /** Empty while the user hides the Hijri date. */
  hijriDate: string;
  times: { label: string; time: string; isHighlighted: boolean }[];
  footer: string;
}

export interface NextPrayerContent extends CommonContent {
  kind: 'nextPrayer';
  periodName: PrayerTimeName;
  title: string;
  time: string;
  /** The date of `time`. */
  date: string;
  targetTimestamp: number;
  /** A second labelled time, which stays useful once `time` has passed. */
  footer: string;
}

export interface RemembranceContent extends CommonContent {
  kind: 'remembrance';
  text: string;
  /** Empty in Arabic. */
  meaning: string;
  citation: string;
}

/** Asks the user to open the app. */
export interface PromptContent extends CommonContent {
  kind: 'prompt';
  message: string;
}

/** Localized and ready to draw. It contains no null or undefined, which iOS's UserDefaults cannot store. */
export type WidgetContent = PrayerTimesContent | NextPrayerContent | RemembranceContent | PromptContent;

/** Applies from `startTimestamp` until the next entry starts. */
export interface WidgetEntry {
  startTimestamp: number;
  content: WidgetContent;
}

export interface WidgetSnapshot {
  isRightToLeft: boolean;
  /** A locale with the user's digits, for the countdowns that iOS formats. */
  timerLocale: string;
  /** Each timeline is in chronological order and ends with a prompt. */
  timelines: Record<WidgetName, WidgetEntry[]>;
}

export function createPrompt(message: string, path = ''): PromptContent {
  return { kind: 'prompt', message, accessibilityLabel: message, url: APP_URL + path };
}

/** Shown before the app has written a snapshot, when the user's language is unknown. */
export const INITIAL_PROMPT = createPrompt('فتح التطبيق\nOpen the app');

/** Returns the entry that applies at `now`, followed by the later ones. */
export function getRemainingEntries(timeline: WidgetEntry[], now: Date): WidgetEntry[] {
  const startedCount = timeline.filter(({ startTimestamp }) => startTimestamp <= now.getTime()).length;
  // No entry has started after the clock is set back; only the final prompt is true then.
  return startedCount === 0 ? timeline.slice(-1) : timeline.slice(startedCount - 1);
}

export function getWidgetContent(
  snapshot: WidgetSnapshot | null,
  name: WidgetName,
  now: Date,
): WidgetContent {
  return getRemainingEntries(snapshot?.timelines[name] ?? [], now)[0]?.content ?? INITIAL_PROMPT;
}
