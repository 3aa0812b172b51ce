import type { MethodTimes } from './method-times';
import { mapPrayerTimeNames, type PrayerTimeName } from './prayer-times';

type Offsets = Record<PrayerTimeName, number>;

const ADJACENT_TIME_NAMES: Record<PrayerTimeName, { earlier: PrayerTimeName; later: PrayerTimeName }> = {
  fajr: { earlier: 'isha', later: 'sunrise' },
  sunrise: { earlier: 'fajr', later: 'dhuhr' },
  dhuhr: { earlier: 'sunrise', later: 'asr' },
  asr: { earlier: 'dhuhr', later: 'maghrib' },
  maghrib: { earlier: 'asr', later: 'isha' },
  isha: { earlier: 'maghrib', later: 'fajr' },
};

/** Returns the time toward which `offset` moves `name`. */
export function getApproachedTimeName(name: PrayerTimeName, offset: number): PrayerTimeName {
  return ADJACENT_TIME_NAMES[name][offset < 0 ? 'earlier' : 'later'];
}

/**
 * Returns the part of `offsets` that applies to `epochDay`. Maghrib never moves earlier if `mayBeRamadan`.
 * Two times that would meet share the minutes between them in proportion to their offsets.
 */
export function limitOffsets(
  offsets: Offsets,
  getMethodTimes: (epochDay: number) => MethodTimes,
  epochDay: number,
  mayBeRamadan: boolean,
): Offsets {
  const requestedOffsets = mayBeRamadan ? { ...offsets, maghrib: Math.max(0, offsets.maghrib) } : offsets;

  return mapPrayerTimeNames((name) => {
    const offset = requestedOffsets[name];
    if (offset === 0) return 0;

    const adjacentName = getApproachedTimeName(name, offset);
    let adjacentDay = epochDay;
    if (name === 'fajr' && offset < 0) adjacentDay = epochDay - 1;
    if (name === 'isha' && offset > 0) adjacentDay = epochDay + 1;

    const adjacentMinute = getMethodTimes(adjacentDay).epochMinutes[adjacentName];
    const availableMinutes = Math.abs(adjacentMinute - getMethodTimes(epochDay).epochMinutes[name]) - 1;
    const opposingMinutes = Math.max(0, -Math.sign(offset) * requestedOffsets[adjacentName]);
    const requestedMinutes = Math.abs(offset) + opposingMinutes;
    return requestedMinutes <= availableMinutes
      ? offset
      : Math.trunc((offset * availableMinutes) / requestedMinutes);
  });
}
