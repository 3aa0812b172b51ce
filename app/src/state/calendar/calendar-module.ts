import { atom } from 'jotai/vanilla';

import { getCountryCalendarId } from '../../domain/calendar/hijri-settings';
import type { StateModule } from '../core/state-module';
import { locationAtom } from '../location/location';
import { prayerSettingsAtom } from '../settings/settings';
import { sightingSeriesAtom } from './sighting';

/** Sets the calendar of the location's country, unless the user has chosen one. */
const applyCountryCalendarAtom = atom(null, (get, set) => {
  const settings = get(prayerSettingsAtom);
  const location = get(locationAtom);
  if (location === null || settings.hijriCalendarSource === 'user') return;
  // The offset corrects the current calendar. Under another one it would move the date twice.
  if (settings.hijriOffset !== 0) return;
  const hijriCalendarId = getCountryCalendarId(location.countryCode);
  if (hijriCalendarId !== settings.hijriCalendarId) set(prayerSettingsAtom, { ...settings, hijriCalendarId });
});

export const calendarModule: StateModule = {
  storedDefinitions: [],
  alertSeriesAtom: sightingSeriesAtom,
  startSubscriptions(store) {
    const applyCountryCalendar = (): void => store.set(applyCountryCalendarAtom);
    applyCountryCalendar();
    store.sub(locationAtom, applyCountryCalendar);
    store.sub(prayerSettingsAtom, applyCountryCalendar);
  },
};
