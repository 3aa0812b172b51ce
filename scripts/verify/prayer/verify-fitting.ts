import { toInstant } from '../../../app/src/domain/calendar/local-time';
import { fitPrayerSettings } from '../../../app/src/domain/prayer/fit-prayer-settings';
import { getDefaultPrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import { PRAYER_NAMES } from '../../../app/src/domain/prayer/prayer-times';
import { calculatePercentWithin, type Comparison } from './comparisons';
import { parseMinuteOfDay, readReferenceTimetables, type ReferenceTimetable } from './reference-timetables';
import { compareTimetable } from './verify-timetables';

const MIN_PERCENT_WITHIN_2_MINUTES = 99;

/** Each timetable is fitted from this many evenly spaced days, one at a time. */
const FITTED_DAY_COUNT = 12;

/** Fits the five prayers of one day and compares them on the other days. */
function compareAfterFitting(
  timetable: ReferenceTimetable,
  day: ReferenceTimetable['days'][number],
): Comparison[] {
  const mosqueTimes = Object.fromEntries(
    PRAYER_NAMES.map((name) => [name, toInstant(day.date, parseMinuteOfDay(day[name]), timetable.timeZone)]),
  );
  const { settings } = fitPrayerSettings({
    date: day.date,
    location: timetable,
    currentSettings: getDefaultPrayerSettings(''),
    mosqueTimes,
    confirmedNames: PRAYER_NAMES,
  });
  return compareTimetable(timetable, settings).filter(
    ({ date, name }) => date !== day.date && name !== 'sunrise',
  );
}

export function verifyFitting(): string[] {
  const comparisons = readReferenceTimetables().flatMap((timetable) => {
    const dayInterval = Math.ceil(timetable.days.length / FITTED_DAY_COUNT);
    return timetable.days
      .filter((_, index) => index % dayInterval === 0)
      .flatMap((day) => compareAfterFitting(timetable, day));
  });
  const percent = calculatePercentWithin(comparisons, 2);
  console.log(`fitted-within-2-minutes: ${percent.toFixed(2)}`);
  return percent >= MIN_PERCENT_WITHIN_2_MINUTES
    ? []
    : [`fitted-within-2-minutes is below ${MIN_PERCENT_WITHIN_2_MINUTES}`];
}
