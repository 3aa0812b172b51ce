import { atom } from 'jotai/vanilla';

import type { UserLocation } from '../../domain/location/user-location';
import type { PrayerTimes } from '../../domain/prayer/prayer-times';
import { createTimetableCalendar } from '../../domain/prayer/timetable-calendar';
import { createTimetableCsv } from '../../domain/prayer/timetable-csv';
import { nowAtom } from '../core/device';
import { shareFileAtom } from '../core/sharing';
import { localeAtom } from '../settings/locale';
import { formatIqamah, formatPrayerName } from './format-prayer-name';

function createFileName(days: PrayerTimes[], extension: string): string {
  return `prayer-times-${days[0]?.date}.${extension}`;
}

export const exportTimetableCsvAtom = atom(
  null,
  (_get, set, days: PrayerTimes[], { timeZone }: UserLocation) =>
    set(shareFileAtom, createFileName(days, 'csv'), createTimetableCsv(days, timeZone), 'text/csv'),
);

export const exportTimetableCalendarAtom = atom(
  null,
  (get, set, days: PrayerTimes[], { cityName, timeZone }: UserLocation) => {
    const locale = get(localeAtom);
    const text = createTimetableCalendar(days, {
      createdAt: get(nowAtom),
      locationName: locale.localize(cityName),
      formatTitle(name, times) {
        const iqamahText = formatIqamah(name, times, timeZone, locale);
        return locale.formatDetails([
          formatPrayerName(name, times.date, locale.t),
          ...(iqamahText ? [iqamahText] : []),
        ]);
      },
    });
    return set(shareFileAtom, createFileName(days, 'ics'), text, 'text/calendar');
  },
);
