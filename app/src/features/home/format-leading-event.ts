import { getNameOnDate } from '../../domain/prayer/jumuah';
import { findPendingIqamah, type LeadingEvent } from '../../domain/prayer/leading-event';
import { getNightTimes } from '../../domain/prayer/night-times';
import type { PrayerPeriod } from '../../domain/prayer/prayer-period';
import type { Locale } from '../../i18n/locale';
import { formatIqamah, formatPrayerName, formatSalahName } from '../../state/prayer/format-prayer-name';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';

function isJumuah({ prayerName, date }: LeadingEvent): boolean {
  return getNameOnDate(prayerName, date) === 'jumuah';
}

/** True from Maghrib until Isha on the evening before a fast, when Isha has a countdown of its own. */
export function hasIshaCountdown({ kind }: LeadingEvent, { next }: PrayerPeriod): boolean {
  return kind === 'suhoorEnd' && next.name === 'isha';
}

export function formatEventTitle(event: LeadingEvent, { t }: Locale): string {
  switch (event.kind) {
    case 'prayer':
      return t('prayer.countdown', { prayer: formatPrayerName(event.prayerName, event.date, t) });
    case 'iqamah':
      return isJumuah(event)
        ? t('prayer.jumuahCountdown')
        : t('prayer.iqamahCountdown', { prayer: formatSalahName(event.prayerName, t) });
    case 'fajrEnd':
      return t('prayer.fajrEndCountdown');
    default:
      return t(`ramadan.countdown.${event.kind}`);
  }
}

/** Returns the one fact that is shown beside the event's time, or null. */
export function formatEventNote(
  now: Date,
  event: LeadingEvent,
  { period, location, calculateTimes }: PrayerSchedule,
  locale: Locale,
): string | null {
  const { t } = locale;
  const formatTime = (time: Date): string => locale.formatTime(time, location.timeZone);
  const { next, previous } = period;
  const nextPrayerText = t('prayer.prayerAt', {
    prayer: formatPrayerName(next.name, next.date, t),
    time: formatTime(next.time),
  });
  if (event.kind === 'iqamah' || event.kind === 'fajrEnd') return nextPrayerText;

  const { estimatedTimeNames, imsak, sunrise, iqamah, isAwaitingAnnouncement } = calculateTimes(event.date);
  if (isAwaitingAnnouncement && event.kind !== 'prayer') return t('ramadan.ifFasting');
  if (findPendingIqamah(now, period, calculateTimes)) {
    return formatIqamah(previous.name, calculateTimes(previous.date), location.timeZone, locale);
  }
  if (estimatedTimeNames.includes(event.prayerName)) return t('prayer.estimated');
  if (period.name === 'fajr') return t('prayer.sunriseAt', { time: formatTime(sunrise) });
  if (next.name !== event.prayerName && !hasIshaCountdown(event, period)) return nextPrayerText;
  if (event.kind === 'suhoorEnd' && imsak < event.time)
    return t('ramadan.imsakAt', { time: formatTime(imsak) });
  if (isJumuah(event) && iqamah.dhuhr && iqamah.dhuhr > event.time) {
    return t('prayer.mosqueAt', { time: formatTime(iqamah.dhuhr) });
  }
  const { lastThird } = getNightTimes(previous.date, calculateTimes);
  if (period.name !== 'isha' || now >= lastThird) return null;
  return t('prayer.lastThirdAt', { time: formatTime(lastThird) });
}
