import { addHours } from 'date-fns/addHours';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { toInstant } from '../../domain/calendar/local-time';
import { isMutedAt } from '../../domain/notifications/mute';
import { getNextOccurrence, type Recurrence } from '../../domain/notifications/recurrence';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { deviceTimeZoneAtom, nowAtom } from '../core/device';
import { prayerCalculatorAtom } from '../prayer/prayer-times';
import { timeZoneAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';

/** An ISO instant. The mute is part of the schedule, so it ends with the app closed. */
export const adhanMuteEndAtom = createStoredAtom({
  key: 'adhanMuteEnd',
  version: 1,
  schema: v.nullable(isoInstantSchema),
  defaultValue: null,
  isBackedUp: false,
});

export const muteEndAtom = atom((get) => {
  const muteEnd = get(adhanMuteEndAtom);
  return muteEnd === null ? null : new Date(muteEnd);
});

/** The end of the mute while it lasts, otherwise null. */
export const activeMuteEndAtom = atom((get) =>
  isMutedAt(get(nowAtom), get(muteEndAtom)) ? get(muteEndAtom) : null,
);

/** The prayers whose next time is within the mute. */
export const mutedPrayersAtom = atom((get) => {
  const muteEnd = get(activeMuteEndAtom);
  const calculateTimes = get(prayerCalculatorAtom);
  if (muteEnd === null || calculateTimes === null) return [];
  return PRAYER_NAMES.filter((prayer) => {
    const recurrence: Recurrence = { type: 'solar', getTime: (date) => calculateTimes(date)[prayer] };
    const time = getNextOccurrence(recurrence, get(nowAtom), get(deviceTimeZoneAtom));
    return time !== null && time < muteEnd;
  });
});

export const muteForHourAtom = atom(null, (get, set) =>
  set(adhanMuteEndAtom, addHours(get(nowAtom), 1).toISOString()),
);

/** Mutes until the start of `date`, so the Fajr adhan of `date` sounds. */
export const muteUntilDateAtom = atom(null, (get, set, date: CivilDate) =>
  set(adhanMuteEndAtom, toInstant(date, 0, get(timeZoneAtom)).toISOString()),
);

export const unmuteAdhanAtom = atom(null, (_get, set) => set(adhanMuteEndAtom, null));
