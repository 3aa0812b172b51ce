import { atom } from 'jotai/vanilla';

import { selectCountryCalendar } from '../../domain/calendar/hijri-settings';
import type { StateModule } from '../core/state-module';
import { locationAtom } from '../location/location';
import { prayerSettingsAtom } from '../settings/settings';
import { sightingSeriesAtom } from './sighting';

/** Sets the calendar and the announcements of the location's country, unless the user has chosen a calendar. */
const applyCountryCalendarAtom = atom(null, (get, set) => {
  const settings = get(prayerSettingsAtom);
  const location = get(locationAtom);
  if (location === null || settings.hijriCalendarSource === 'user') return;
  // The offset corrects the current calendar. Under another one it would move the date twice.
  if (settings.hijriOffset !== 0) return;
  const localSettings = { ...settings, ...selectCountryCalendar(settings, location.countryCode) };
  if (JSON.stringify(localSettings) !== JSON.stringify(settings)) set(prayerSettingsAtom, localSettings);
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
