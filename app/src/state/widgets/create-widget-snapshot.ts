import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { getHadithMeaning } from '@remembrance/content/adhkar/localized-texts';
import { formatSource } from '@remembrance/content/adhkar/source-names';
import type { HadithDhikr } from '@remembrance/content/types/adhkar';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { mapPrayerTimeNames } from '../../domain/prayer/prayer-times';
import { isWidgetDhikr, scheduleWidgetAdhkar } from '../../domain/widgets/widget-adhkar';
import {
  getExpiryTimestamp,
  listWidgetIntervals,
  type WidgetInterval,
} from '../../domain/widgets/widget-intervals';
import {
  APP_URL,
  createPrompt,
  type RemembranceContent,
  type WidgetContent,
  type WidgetEntry,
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

type Timelines = WidgetSnapshot['timelines'];

export interface WidgetInputs {
  isOnboardingComplete: boolean;
  today: CivilDate;
  timeZone: string;
  locale: Locale;
  /** Null without a location. */
  prayerContext: PrayerWidgetContext | null;
  /** The times of `prayerContext` are those of the previous city. */
  hasLeftTimeZone: boolean;
}

function formatRemembranceWidget(
  dhikr: HadithDhikr,
  { language, readsArabic, formatDigits }: Locale,
): RemembranceContent {
  const [source] = dhikr.sources;
  const meaning = readsArabic ? '' : getHadithMeaning(dhikr, language);
  return {
    kind: 'remembrance',
    url: `${APP_URL}adhkar/${dhikr.categoryId}?dhikrId=${dhikr.id}`,
    accessibilityLabel: `${dhikr.text} ${meaning}`.trim(),
    text: dhikr.text,
    meaning,
    citation: source ? formatDigits(formatSource(source, language)) : '',
  };
}

function createExpiryEntry({ today, timeZone, locale }: WidgetInputs): WidgetEntry {
  return {
    startTimestamp: getExpiryTimestamp(today, timeZone),
    content: createPrompt(locale.t('widgets.prompts.refresh')),
  };
}

function createRemembranceTimeline(inputs: WidgetInputs): WidgetEntry[] {
  const adhkar = WIDGET_CATEGORY_IDS.flatMap(listAdhkar)
    .filter((dhikr) => dhikr.kind === 'hadith')
    .filter((dhikr) => isWidgetDhikr(dhikr, getHadithMeaning(dhikr, inputs.locale.language)));
  const entries = scheduleWidgetAdhkar(adhkar, inputs.today, inputs.timeZone).map(
    ({ startTimestamp, dhikr }) => ({
      startTimestamp,
      content: formatRemembranceWidget(dhikr, inputs.locale),
    }),
  );
  return [...entries, createExpiryEntry(inputs)];
}

function createPrayerTimelines(inputs: WidgetInputs): Omit<Timelines, 'RemembranceWidget'> {
  const { today, timeZone, locale, prayerContext, hasLeftTimeZone } = inputs;
  if (prayerContext === null || hasLeftTimeZone) {
    const content = hasLeftTimeZone
      ? createPrompt(locale.t('widgets.prompts.refresh'), 'prayer')
      : createPrompt(locale.t('widgets.prompts.chooseLocation'), 'location');
    const timeline = [{ startTimestamp: 0, content }];
    return { NextPrayerWidget: timeline, PrayerTimesWidget: timeline };
  }

  const intervals = listWidgetIntervals(today, timeZone, prayerContext.calculateTimes);
  const context = {
    ...prayerContext,
    labels: {
      ...mapPrayerTimeNames((name) => locale.t(`prayer.names.${name}`)),
      jumuah: locale.t('prayer.names.jumuah'),
    },
  };
  const createTimeline = (formatContent: (interval: WidgetInterval) => WidgetContent): WidgetEntry[] => [
    ...intervals.map((interval) => ({
      startTimestamp: interval.startTimestamp,
      content: formatContent(interval),
    })),
    createExpiryEntry(inputs),
  ];
  return {
    NextPrayerWidget: createTimeline((interval) => formatNextPrayerWidget(interval, context)),
    PrayerTimesWidget: createTimeline((interval) => formatPrayerTimesWidget(interval, context)),
  };
}

function createTimelines(inputs: WidgetInputs): Timelines {
  if (inputs.isOnboardingComplete) {
    return { ...createPrayerTimelines(inputs), RemembranceWidget: createRemembranceTimeline(inputs) };
  }
  const timeline = [{ startTimestamp: 0, content: createPrompt(inputs.locale.t('widgets.prompts.setUp')) }];
  return { NextPrayerWidget: timeline, PrayerTimesWidget: timeline, RemembranceWidget: timeline };
}

export function createWidgetSnapshot(inputs: WidgetInputs): WidgetSnapshot {
  const { isRightToLeft, numberLocale } = inputs.locale;
  return {
    isRightToLeft,
    timerLocale: numberLocale,
    timelines: createTimelines(inputs),
  };
}
