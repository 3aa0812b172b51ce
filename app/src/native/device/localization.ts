import { getCalendars, getLocales } from 'expo-localization';

import { isSupportedTimeZone, toFixedOffsetZone } from '../../domain/calendar/time-zone';
import type { Clock, DeviceLocale } from '../../services/device-services';

export const clock: Clock = {
  getNow: () => new Date(),
  getTimeZone() {
    const { timeZone } = getCalendars()[0];
    // The system can report no zone, or a name such as "GMT+03:00" that Intl rejects.
    return timeZone && isSupportedTimeZone(timeZone)
      ? timeZone
      : toFixedOffsetZone(-new Date().getTimezoneOffset());
  },
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

export const deviceLocale: DeviceLocale = {
  // On Android, `languageCode` can be the obsolete "in" for Indonesian. The tag has "id".
  getLanguageCodes: () => getLocales().flatMap(({ languageTag }) => languageTag.split('-', 1)),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  // Both platforms number Sunday as 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
};
