import { millisecondsInMinute } from 'date-fns/constants';
import { atom } from 'jotai/vanilla';

import type { SleepTimerSetting } from '../../domain/player/playback-state';
import { nowAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { dispatchPlaybackAtom } from './dispatch-playback';
import { playbackAtom } from './playback';

export const SLEEP_TIMER_MINUTES = [10, 15, 30, 45, 60];

const timerAtom = atom((get) => get(playbackAtom).sleepTimer);

/** The whole minutes until a timer with a duration expires, rounded up. Infinity without one. */
export const remainingSleepMinutesAtom = atom((get) => {
  // `nowAtom` triggers the update, but is up to a minute old.
  get(nowAtom);
  const remainingMs = get(timerAtom).deadlineTimestamp - get(servicesAtom).clock.getNow().getTime();
  return Math.ceil(remainingMs / millisecondsInMinute);
});

export const sleepTimerAtom = atom(
  (get): SleepTimerSetting => (get(remainingSleepMinutesAtom) > 0 ? get(timerAtom).setting : 'off'),
  (_get, set, setting: SleepTimerSetting) => set(dispatchPlaybackAtom, { type: 'sleepTimerSet', setting }),
);
