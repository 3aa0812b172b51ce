import { atom } from 'jotai/vanilla';

import { toHijriDate } from '../../domain/calendar/hijri';
import { getCivilDate } from '../../domain/calendar/local-time';
import { getUtcOffsetMinutes } from '../../domain/calendar/time-zone';
import { hijriCalendarAtom } from '../calendar/hijri-calendar';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { locationAtom } from '../location/location';
import { localeAtom } from '../settings/locale';

/** The zone of every date and time on screen: the location's, or the device's without a location. */
export const timeZoneAtom = atom((get) => get(locationAtom)?.timeZone ?? get(deviceTimeZoneAtom));

export const todayAtom = atom((get) => getCivilDate(get(nowAtom), get(timeZoneAtom)));

export const hijriTodayAtom = atom((get) => toHijriDate(get(todayAtom), get(hijriCalendarAtom)));

/** The label of the location's time zone while its clock differs from the device's, otherwise null. */
export const foreignTimeZoneLabelAtom = atom((get) => {
  const location = get(locationAtom);
  if (location === null) return null;
  const offsetMinutes = getUtcOffsetMinutes(get(nowAtom), location.timeZone);
  if (offsetMinutes === getUtcOffsetMinutes(get(nowAtom), get(deviceTimeZoneAtom))) return null;
  const { t, formatUtcOffset, localize } = get(localeAtom);
  return t('location.cityTime', {
    city: localize(location.cityName),
    offset: formatUtcOffset(offsetMinutes),
  });
});
