import { subMinutes } from 'date-fns/subMinutes';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { findRevisionShifts } from '../../domain/prayer/method-revision';
import { prayerSettingsSchema } from '../../domain/prayer/prayer-settings';
import { mapPrayerTimeNames } from '../../domain/prayer/prayer-times';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';
import { prayerScheduleAtom } from './prayer-times';

/** The method that an upgrade kept, until the user dismisses the notice about its revised times. */
export const retainedMethodAtom = createStoredAtom({
  key: 'retainedPrayerMethod',
  version: 1,
  schema: v.nullable(prayerSettingsSchema.entries.method),
  defaultValue: null,
  isBackedUp: false,
});

/** Today's times as the retained method gave them before the upgrade. Null while they need no notice. */
export const timesBeforeRevisionAtom = atom((get) => {
  const settings = get(prayerSettingsAtom);
  if (settings.method !== get(retainedMethodAtom)) return null;
  const schedule = get(prayerScheduleAtom);
  if (schedule === null || schedule.todayTimes.importedTimeNames.length > 0) return null;
  const { todayTimes, location } = schedule;
  const shifts = findRevisionShifts(todayTimes.date, location, settings);
  return shifts && mapPrayerTimeNames((name) => subMinutes(todayTimes[name], shifts[name]));
});
