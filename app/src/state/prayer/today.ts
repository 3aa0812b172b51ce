import { atom } from 'jotai/vanilla';

import { toHijriDate } from '../../domain/calendar/hijri';
import { getCivilDate } from '../../domain/calendar/local-time';
import { getUtcOffsetMinutes } from '../../domain/calendar/time-zone';
import { formatHijriDay } from '../calendar/format-calendar';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { locationAtom } from '../location/location';
import { localeAtom } from '../settings/locale';

/** The zone of every date and time on screen: the location's, or the device's without a location. */
export const timeZoneAtom = atom((get) => get(locationAtom)?.timeZone ?? get(deviceTimeZoneAtom));

export const todayAtom = atom((get) => getCivilDate(get(nowAtom), get(timeZoneAtom)));

export const hijriTodayAtom = atom((get) => toHijriDate(get(todayAtom), get(hijriCalendarAtom)));

export const hijriTodayLabelAtom = atom((get) =>
  formatHijriDay(get(todayAtom), get(hijriCalendarAtom), get(localeAtom)),
);

const utcOffsetMinutesAtom = atom((get) => getUtcOffsetMinutes(get(nowAtom), get(timeZoneAtom)));

/** True while the location's clock differs from the device's. */
export const isForeignTimeZoneAtom = atom(
  (get) => get(utcOffsetMinutesAtom) !== getUtcOffsetMinutes(get(nowAtom), get(deviceTimeZoneAtom)),
);

/** The label of the location's time zone while it is foreign, otherwise null. */
export const foreignTimeZoneLabelAtom = atom((get) => {
  const location = get(locationAtom);
  if (location === null || !get(isForeignTimeZoneAtom)) return null;
  const { t, formatUtcOffset, localize } = get(localeAtom);
  return t('location.cityTime', {
    city: localize(location.cityName),
    offset: formatUtcOffset(get(utcOffsetMinutesAtom)),
  });
});
