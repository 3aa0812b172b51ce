import type { MethodParameters } from './method-parameters';
import type { PrayerTimeName, PrayerTimes } from './prayer-times';

/** What decides a time, before the user's offset. */
export type TimeOrigin =
  | { kind: 'method' | 'methodRule' | 'userRule' | 'polar' }
  | { kind: 'interval' | 'ramadanInterval'; minutes: number };

export function getTimeOrigin(
  name: PrayerTimeName,
  times: PrayerTimes,
  method: MethodParameters,
): TimeOrigin {
  if (times.estimatedTimeNames.includes(name)) {
    // Only polar day and night make Asr an estimate.
    if (times.estimatedTimeNames.includes('asr')) return { kind: 'polar' };
    const hasOwnRule =
      method.highLatitudeRule !== undefined || (name === 'isha' && !('angle' in method.isha));
    return { kind: hasOwnRule ? 'methodRule' : 'userRule' };
  }
  if (name !== 'isha' || 'angle' in method.isha) return { kind: 'method' };
  const { intervalMinutes, ramadanIntervalMinutes } = method.isha;
  return times.isRamadan && ramadanIntervalMinutes !== intervalMinutes
    ? { kind: 'ramadanInterval', minutes: ramadanIntervalMinutes }
    : { kind: 'interval', minutes: intervalMinutes };
}
