import type { HijriMonth } from '@remembrance/content/hijri/month-run';
import { atom } from 'jotai/vanilla';

import { addAnnouncement, removeAnnouncement } from '../../domain/calendar/announcements';
import type { CivilDate } from '../../domain/calendar/civil-date';
import { createHijriCalendar } from '../../domain/calendar/hijri';
import { updateFastExemptionsAtom } from '../journal/owed-fast-origins';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../settings/settings';

export const hijriCalendarAtom = atom((get) => createHijriCalendar(get(prayerSettingsAtom)));

/** Records the announced start of `month`. A `startDate` of null returns the month to its prediction. */
export const setMonthStartAtom = atom(null, (get, set, month: HijriMonth, startDate: CivilDate | null) => {
  const settings = get(prayerSettingsAtom);
  const oldCalendar = get(hijriCalendarAtom);
  set(updatePrayerSettingsAtom, {
    hijriAnnouncements:
      startDate === null ? removeAnnouncement(settings, month) : addAnnouncement(settings, month, startDate),
  });
  set(updateFastExemptionsAtom, { startDate, oldCalendar, newCalendar: get(hijriCalendarAtom) });
});
