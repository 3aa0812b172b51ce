import { closestTo } from 'date-fns/closestTo';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { addCivilDays, fromEpochDay, toEpochDay, type CivilDate } from './civil-date';
import { getUtcOffsetMinutes } from './time-zone';

/** Returns the wall-clock minutes from 1970-01-01 00:00 to `instant` in `timeZone`. */
function toWallClockMinutes(instant: Date, timeZone: string): number {
  return Math.floor(instant.getTime() / millisecondsInMinute) + getUtcOffsetMinutes(instant, timeZone);
}

export function getCivilDate(instant: Date, timeZone: string): CivilDate {
  return fromEpochDay(Math.floor(toWallClockMinutes(instant, timeZone) / minutesInDay));
}

/** Returns the wall-clock time of `instant` in `timeZone`, from 0 to 1439. */
export function getMinuteOfDay(instant: Date, timeZone: string): number {
  return ((toWallClockMinutes(instant, timeZone) % minutesInDay) + minutesInDay) % minutesInDay;
}

/**
 * Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. A time that a DST change
 * repeats resolves to its first occurrence; one that it skips moves forward by the length of the gap.
 */
export function toInstant(date: CivilDate, minuteOfDay: number, timeZone: string): Date {
  const wallClockMinutes = toEpochDay(date) * minutesInDay + minuteOfDay;
  const applyOffsetAt = (epochMinutes: number): Date => {
    const offset = getUtcOffsetMinutes(new Date(epochMinutes * millisecondsInMinute), timeZone);
    return new Date((wallClockMinutes - offset) * millisecondsInMinute);
  };
  const withPreviousOffset = applyOffsetAt(wallClockMinutes - minutesInDay);
  const withNextOffset = applyOffsetAt(wallClockMinutes + minutesInDay);
  const candidates = [withPreviousOffset, withNextOffset];
  return (
    candidates.find((instant) => toWallClockMinutes(instant, timeZone) === wallClockMinutes) ??
    withPreviousOffset
  );
}

/** Returns the instant nearest to `reference` whose wall-clock time is one of `minutesOfDay`. */
export function findNearestInstant(
  minutesOfDay: number[],
  reference: Date,
  timeZone: string,
): Date | undefined {
  const dates = [-1, 0, 1].map((dayOffset) => addCivilDays(getCivilDate(reference, timeZone), dayOffset));
  return closestTo(
    reference,
    dates.flatMap((date) => minutesOfDay.map((minuteOfDay) => toInstant(date, minuteOfDay, timeZone))),
  );
}
