import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { toInstant } from '../../domain/calendar/local-time';
import { isMutedAt } from '../../domain/notifications/mute';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { storedDateSchema } from '../../domain/storage/stored-date';
import { adhanMuteEndAtom, muteEndAtom, unmuteAdhanAtom } from '../adhan/adhan-mute';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { timeZoneAtom, todayAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';
import { interruptFastAtom } from './interrupted-fasts';
import { updateJournalDayAtom } from './journal-records';

/** A pause that the user forgets to end must not silence the adhan indefinitely. */
const MAX_MUTE_DAY_COUNT = 15;

/**
 * The pause in progress. `startDate` is its first whole day, and its whole days are stored as paused when it ends.
 * `muteEnd` identifies the mute that it set.
 */
export const journalPauseAtom = createStoredAtom({
  key: 'journalPause',
  version: 1,
  schema: v.nullable(v.object({ startDate: storedDateSchema, muteEnd: v.nullable(isoInstantSchema) })),
  defaultValue: null,
  isBackedUp: true,
  prefersEditedValue: true,
});

export const isJournalPausedAtom = atom((get) => get(journalPauseAtom) !== null);

/** The date on which the adhan sounds again if a pause that starts today mutes it. */
export const pauseMuteEndDateAtom = atom((get) => addCivilDays(get(todayAtom), MAX_MUTE_DAY_COUNT));

export function isInCurrentPause(get: Getter, date: CivilDate): boolean {
  const pause = get(journalPauseAtom);
  return pause !== null && date >= pause.startDate && date <= get(todayAtom);
}

/** The day that began at the latest Fajr. Without a location it is today, and counts as before Maghrib. */
function readCurrentDay(get: Getter): { date: CivilDate; isBeforeMaghrib: boolean } {
  const prayer = get(prayerScheduleAtom)?.period.previous;
  if (prayer === undefined) return { date: get(todayAtom), isBeforeMaghrib: true };
  return { date: prayer.date, isBeforeMaghrib: prayer.name !== 'maghrib' && prayer.name !== 'isha' };
}

/** The current day stays in the counts, because its records precede the pause. */
export const pauseJournalAtom = atom(null, (get, set, { mutesAdhan }: { mutesAdhan: boolean }) => {
  if (get(isJournalPausedAtom)) return;
  const muteEndTime = toInstant(get(pauseMuteEndDateAtom), 0, get(timeZoneAtom));
  const hasLongerMute = isMutedAt(muteEndTime, get(muteEndAtom));
  const muteEnd = mutesAdhan && !hasLongerMute ? muteEndTime.toISOString() : null;
  if (muteEnd !== null) set(adhanMuteEndAtom, muteEnd);
  const { date, isBeforeMaghrib } = readCurrentDay(get);
  if (isBeforeMaghrib) set(interruptFastAtom, date);
  set(journalPauseAtom, { startDate: addCivilDays(date, 1), muteEnd });
});

/** The current day counts again, so that its remaining prayers can be logged. */
export const resumeJournalAtom = atom(null, (get, set) => {
  const pause = get(journalPauseAtom);
  if (pause === null) return;
  const currentDate = readCurrentDay(get).date;
  for (let date = pause.startDate; date < currentDate; date = addCivilDays(date, 1))
    set(updateJournalDayAtom, date, (day) => ({ ...day, isPaused: true }));
  const wasPausedAtFajr = pause.startDate <= currentDate;
  if (wasPausedAtFajr) set(interruptFastAtom, currentDate);
  if (pause.muteEnd === get(adhanMuteEndAtom)) set(unmuteAdhanAtom);
  set(journalPauseAtom, null);
});
