import { atom, type Getter } from 'jotai/vanilla';
import { z } from 'zod';

import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { toInstant } from '../../domain/calendar/local-time';
import { isMutedAt } from '../../domain/notifications/mute';
import { storedDateSchema } from '../../domain/storage/stored-date';
import { adhanMuteEndAtom, muteEndAtom, unmuteAdhanAtom } from '../adhan/adhan-mute';
import { nowAtom } from '../core/device';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { timeZoneAtom, todayAtom } from '../prayer/today';
import { createStoredAtom } from '../storage/stored-atoms';
import { updateJournalDayAtom } from './journal-records';

/** A pause that the user forgets to end must not silence the adhan indefinitely. */
const MAX_MUTE_DAY_COUNT = 15;

/** The pause in progress. Its days are stored as paused when it ends. `muteEnd` identifies the mute that it set. */
export const journalPauseAtom = createStoredAtom({
  key: 'journalPause',
  version: 1,
  schema: z.object({ startDate: storedDateSchema, muteEnd: z.iso.datetime().nullable() }).nullable(),
  defaultValue: null,
  isBackedUp: true,
  prefersEditedValue: true,
});

/** The date on which the latest pause ended, if that was after Fajr and so too late to begin the day's fast. */
export const daytimeResumeDateAtom = createStoredAtom({
  key: 'journalDaytimeResumeDate',
  version: 1,
  schema: storedDateSchema.nullable(),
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

export const pauseJournalAtom = atom(null, (get, set, { mutesAdhan }: { mutesAdhan: boolean }) => {
  if (get(isJournalPausedAtom)) return;
  const muteEndTime = toInstant(get(pauseMuteEndDateAtom), 0, get(timeZoneAtom));
  const hasLongerMute = isMutedAt(muteEndTime, get(muteEndAtom));
  const muteEnd = mutesAdhan && !hasLongerMute ? muteEndTime.toISOString() : null;
  if (muteEnd !== null) set(adhanMuteEndAtom, muteEnd);
  set(journalPauseAtom, { startDate: get(todayAtom), muteEnd });
});

/** Today counts again, so that its remaining prayers can be logged. */
export const resumeJournalAtom = atom(null, (get, set) => {
  const pause = get(journalPauseAtom);
  if (pause === null) return;
  const today = get(todayAtom);
  for (let date = pause.startDate; date < today; date = addCivilDays(date, 1))
    set(updateJournalDayAtom, date, (day) => ({ ...day, isPaused: true }));
  const fajr = get(prayerScheduleAtom)?.todayTimes.fajr;
  const wasPausedAtFajr = pause.startDate < today && (fajr === undefined || get(nowAtom) >= fajr);
  set(daytimeResumeDateAtom, wasPausedAtFajr ? today : null);
  if (pause.muteEnd === get(adhanMuteEndAtom)) set(unmuteAdhanAtom);
  set(journalPauseAtom, null);
});
