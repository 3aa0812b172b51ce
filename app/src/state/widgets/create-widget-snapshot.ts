import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { formatSource } from '@remembrance/content/adhkar/source-names';
import type { HadithDhikr } from '@remembrance/content/types/adhkar';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { isWidgetDhikr, scheduleWidgetAdhkar } from '../../domain/widgets/widget-adhkar';
import { getExpiryTimestamp, listWidgetIntervals } from '../../domain/widgets/widget-intervals';
import {
  APP_URL,
  createPrompt,
  type RemembranceContent,
  type WidgetEntry,
  type WidgetName,
  type WidgetSnapshot,
} from '../../domain/widgets/widget-snapshot';
import type { Locale } from '../../i18n/locale';
import {
  formatNextPrayerWidget,
  formatPrayerTimesWidget,
  type PrayerWidgetContext,
} from './format-prayer-widgets';

/** Their adhkar suit any hour. */
const WIDGET_CATEGORY_IDS = ['praise', 'supplications'] as const;

export interface WidgetInputs {
  isOnboardingComplete: boolean;
  today: CivilDate;
  timeZone: string;
  locale: Locale;
  /** Null without a location. */
  prayerContext: PrayerWidgetContext | null;
}

function formatRemembranceWidget(dhikr: HadithDhikr, { language, formatDigits }: Locale): RemembranceContent {
  const [source] = dhikr.sources;
  const meaning = language === 'ar' ? '' : dhikr.meaning;
  return {
    kind: 'remembrance',
    url: `${APP_URL}adhkar/${dhikr.categoryId}?dhikrId=${dhikr.id}`,
    accessibilityLabel: `${dhikr.text} ${meaning}`.trim(),
    text: dhikr.text,
    meaning,
    citation: source ? formatDigits(formatSource(source, language)) : '',
  };
}

function createTimelines(inputs: WidgetInputs): Record<WidgetName, WidgetEntry[]> {
  const { isOnboardingComplete, today, timeZone, locale, prayerContext } = inputs;
  const { t } = locale;
  if (!isOnboardingComplete) {
    const timeline = [{ startTimestamp: 0, content: createPrompt(t('widgets.prompts.setUp')) }];
    return { NextPrayerWidget: timeline, PrayerTimesWidget: timeline, RemembranceWidget: timeline };
  }

  const appendExpiry = (entries: WidgetEntry[]): WidgetEntry[] => [
    ...entries,
    {
      startTimestamp: getExpiryTimestamp(today, timeZone),
      content: createPrompt(t('widgets.prompts.refresh')),
    },
  ];

  const adhkar = WIDGET_CATEGORY_IDS.flatMap(listAdhkar).filter(isWidgetDhikr);
  const remembranceTimeline = appendExpiry(
    scheduleWidgetAdhkar(adhkar, today, timeZone).map(({ startTimestamp, dhikr }) => ({
      startTimestamp,
      content: formatRemembranceWidget(dhikr, locale),
    })),
  );
  if (prayerContext === null) {
    const timeline = [
      { startTimestamp: 0, content: createPrompt(t('widgets.prompts.chooseLocation'), 'location') },
    ];
    return {
      NextPrayerWidget: timeline,
      PrayerTimesWidget: timeline,
      RemembranceWidget: remembranceTimeline,
    };
  }

  const intervals = listWidgetIntervals(today, timeZone, prayerContext.calculateTimes);
  const createPrayerTimeline = (
    formatContent: typeof formatNextPrayerWidget | typeof formatPrayerTimesWidget,
  ): WidgetEntry[] =>
    appendExpiry(
      intervals.map((interval) => ({
        startTimestamp: interval.startTimestamp,
        content: formatContent(interval, prayerContext),
      })),
    );
  return {
    NextPrayerWidget: createPrayerTimeline(formatNextPrayerWidget),
    PrayerTimesWidget: createPrayerTimeline(formatPrayerTimesWidget),
    RemembranceWidget: remembranceTimeline,
  };
}

export function createWidgetSnapshot(inputs: WidgetInputs): WidgetSnapshot {
  const { isRightToLeft, formatDigits } = inputs.locale;
  return {
    isRightToLeft,
    usesArabicIndicDigits: formatDigits(0) !== '0',
    timelines: createTimelines(inputs),
  };
}
