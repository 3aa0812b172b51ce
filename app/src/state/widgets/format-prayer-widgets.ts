import { getWeekday } from '../../domain/calendar/civil-date';
import { isHijriDateExpected } from '../../domain/calendar/day-certainty';
import type { HijriCalendar } from '../../domain/calendar/hijri';
import type { UserLocation } from '../../domain/location/user-location';
import type { PrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import { getNameOnDate } from '../../domain/prayer/jumuah';
import { getPrayerPeriod } from '../../domain/prayer/prayer-period';
import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../../domain/prayer/prayer-times';
import type { WidgetInterval } from '../../domain/widgets/widget-intervals';
import {
  APP_URL,
  type NextPrayerContent,
  type PrayerTimesContent,
} from '../../domain/widgets/widget-snapshot';
import { formatLocationName } from '../../i18n/format-location-name';
import type { Locale } from '../../i18n/locale';
import { formatHijriDay } from '../calendar/format-calendar';

// Android can keep showing an entry after it has ended, so no text here is relative to the present: each names
// its date, and none says "today", "tomorrow" or "next".

export interface PrayerWidgetContext {
  location: UserLocation;
  calculateTimes: PrayerCalculator;
  hijriCalendar: HijriCalendar;
  isHijriDateVisible: boolean;
  locale: Locale;
}

interface FormatContext extends PrayerWidgetContext {
  /** Translated once for a whole snapshot, because `t` dominates the time to create one. */
  labels: Record<PrayerTimeName | 'jumuah', string>;
}

export function formatPrayerTimesWidget(
  { date, period: { next } }: WidgetInterval,
  { location, calculateTimes, hijriCalendar, isHijriDateVisible, locale, labels }: FormatContext,
): PrayerTimesContent {
  const { t } = locale;
  const dayTimes = calculateTimes(date);
  const times = PRAYER_TIME_NAMES.map((name) => ({
    label: labels[getNameOnDate(name, date)],
    time:
      locale.formatTimeParts(dayTimes[name], location.timeZone).clock +
      (dayTimes.estimatedTimeNames.includes(name) ? '*' : ''),
    isHighlighted: next.date === date && next.name === name,
  }));

  const details = [formatLocationName(location, locale)];
  if (next.date !== date) {
    details.push(
      t('widgets.prayerOnWeekday', {
        prayer: labels[getNameOnDate(next.name, next.date)],
        weekday: locale.formatWeekday(getWeekday(next.date)),
        time: locale.formatTime(next.time, location.timeZone),
      }),
    );
  }
  if (dayTimes.isEstimated) details.push(`*\u00a0${t('prayer.estimated')}`);

  const dateText = locale.formatWeekdayAndDate(date);
  // The line fits the year or "expected", not both.
  const hijriLength = isHijriDateExpected(date, hijriCalendar) ? 'short' : 'long';
  return {
    kind: 'prayerTimes',
    url: `${APP_URL}prayer`,
    accessibilityLabel: [dateText, ...times.map(({ label, time }) => `${label} ${time}`), ...details].join(
      ', ',
    ),
    date: dateText,
    hijriDate: isHijriDateVisible ? formatHijriDay(date, hijriCalendar, locale, hijriLength) : '',
    times,
    footer: locale.formatDetails(details),
  };
}

/** Returns the next prayer other than the target's. In the last interval of suhoor, it returns imsak instead. */
function formatSecondTime(
  { period: { next }, target }: WidgetInterval,
  { location: { timeZone }, calculateTimes, locale: { t, formatTime }, labels }: FormatContext,
): string {
  const isTargetNext = next.name === target.prayerName;
  const { imsak } = calculateTimes(target.date);
  if (isTargetNext && target.kind === 'suhoorEnd' && imsak < target.time) {
    return t('ramadan.imsakAt', { time: formatTime(imsak, timeZone) });
  }
  const prayer = isTargetNext ? getPrayerPeriod(next.time, timeZone, calculateTimes).next : next;
  return `${labels[getNameOnDate(prayer.name, prayer.date)]} ${formatTime(prayer.time, timeZone)}`;
}

export function formatNextPrayerWidget(interval: WidgetInterval, context: FormatContext): NextPrayerContent {
  const { kind, prayerName, time, date } = interval.target;
  const { t, formatTime, formatWeekdayAndDate, formatDetails } = context.locale;
  const name =
    kind === 'prayer' ? context.labels[getNameOnDate(prayerName, date)] : t(`ramadan.boundaries.${kind}`);
  const { estimatedTimeNames, isAwaitingAnnouncement } = context.calculateTimes(date);
  const isEstimated = estimatedTimeNames.includes(prayerName);
  const texts = {
    title: isEstimated ? formatDetails([name, t('prayer.estimated')]) : name,
    time: formatTime(time, context.location.timeZone),
    date: formatWeekdayAndDate(date),
    footer:
      isAwaitingAnnouncement && kind !== 'prayer'
        ? t('ramadan.ifFasting')
        : formatSecondTime(interval, context),
  };
  return {
    kind: 'nextPrayer',
    url: APP_URL + (kind === 'prayer' ? 'prayer' : 'ramadan'),
    accessibilityLabel: Object.values(texts).join(', '),
    periodName: interval.period.name,
    targetTimestamp: time.getTime(),
    ...texts,
  };
}
