import { millisecondsInMinute } from 'date-fns/constants';

import { PRAYER_NAMES, type PrayerName } from '../prayer/prayer-times';

const AUTOPLAY_WINDOW_MINUTES = 10;

export interface AdhanCall {
  prayer: PrayerName;
  time: Date;
}

export function createAdhanLink({ prayer, time }: AdhanCall): string {
  return `adhan/${prayer}/${time.getTime()}`;
}

/** Returns null unless `prayer` is one of the five prayers and `timestamp` is in epoch milliseconds. */
export function parseAdhanLink(parameters: { prayer: string; timestamp: string }): AdhanCall | null {
  const prayer = PRAYER_NAMES.find((name) => name === parameters.prayer);
  if (prayer === undefined || !/^\d{13}$/.test(parameters.timestamp)) return null;
  return { prayer, time: new Date(Number(parameters.timestamp)) };
}

/** An adhan starts by itself only near its time: later, it would announce a prayer at the wrong hour. */
export function shouldAutoplayAdhan(time: Date, now: Date): boolean {
  return Math.abs(now.getTime() - time.getTime()) <= AUTOPLAY_WINDOW_MINUTES * millisecondsInMinute;
}
