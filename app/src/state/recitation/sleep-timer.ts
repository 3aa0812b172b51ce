import { millisecondsInMinute } from 'date-fns/constants';
import { atom } from 'jotai/vanilla';

import { nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { pauseRecitationAtom, seekRecitationAtom } from './playback';

export const SLEEP_TIMER_MINUTES = [10, 15, 30, 45, 60];

/** A number is a duration in minutes. */
export type SleepTimerSetting = number | 'endOfSurah' | 'off';

const settingAtom = atom<SleepTimerSetting>('off');
const deadlineTimestampAtom = atom(Infinity);

/** The whole minutes until a timer with a duration expires, rounded up. Infinity without one. */
export const remainingSleepMinutesAtom = atom((get) => {
  // `nowAtom` triggers the update, but is up to a minute old.
  get(nowAtom);
  const remainingMs = get(deadlineTimestampAtom) - get(servicesAtom).clock.getNow().getTime();
  return Math.ceil(remainingMs / millisecondsInMinute);
});

export const sleepTimerAtom = atom(
  (get): SleepTimerSetting => (get(remainingSleepMinutesAtom) > 0 ? get(settingAtom) : 'off'),
  (get, set, setting: SleepTimerSetting) => {
    const durationMs = typeof setting === 'number' ? setting * millisecondsInMinute : Infinity;
    set(settingAtom, setting);
    set(deadlineTimestampAtom, get(servicesAtom).clock.getNow().getTime() + durationMs);
  },
);

/** Runs on each player status instead of a timeout, because Android suspends timeouts in the background. */
export const applySleepTimerAtom = atom(
  null,
  (get, set, { wasPaused, hasSurahEnded }: { wasPaused: boolean; hasSurahEnded: boolean }) => {
    if (hasSurahEnded && get(settingAtom) === 'endOfSurah') {
      set(sleepTimerAtom, 'off');
      set(pauseRecitationAtom);
      set(seekRecitationAtom, 0);
    } else if (get(servicesAtom).clock.getNow().getTime() >= get(deadlineTimestampAtom)) {
      set(sleepTimerAtom, 'off');
      // A timer that expired during a pause must not stop the playback that the user has just resumed.
      if (!wasPaused) set(pauseRecitationAtom);
    }
  },
);
