import { expandMonthRun, toMonthIndex, type HijriMonth } from '@remembrance/content/hijri/month-run';

import { getMonthRange } from '../../../app/src/domain/calendar/calendar-month';
import { toEpochDay } from '../../../app/src/domain/calendar/civil-date';
import { createHijriCalendar, toHijriDate, type HijriCalendar } from '../../../app/src/domain/calendar/hijri';
import { getDefaultPrayerSettings } from '../../../app/src/domain/prayer/prayer-settings';
import { calculateMonths } from '../../../content/build/hijri/calculate-months';
import { VISIBILITY_CRITERIA } from '../../../content/build/hijri/criteria';
import { readReferenceJson } from '../read-reference';

interface UmmAlQuraMonth extends HijriMonth {
  gregorian: string;
  dayCount: number;
}

interface PublishedMonth extends HijriMonth {
  start: string;
}

const ummAlQura = createHijriCalendar(getDefaultPrayerSettings('SA'));

function hasPublishedStart({ year, month, start }: PublishedMonth, hijriCalendar: HijriCalendar): boolean {
  const hijriDate = toHijriDate(start, hijriCalendar);
  return hijriDate.year === year && hijriDate.month === month && hijriDate.day === 1;
}

function verifyUmmAlQura(): string[] {
  const { months } = readReferenceJson<{ months: UmmAlQuraMonth[] }>('hijri-month-starts.json');
  console.log(`hijri-months: ${months.length}`);
  return months.flatMap(({ year, month, ...expected }) => {
    const { startDate, dayCount } = getMonthRange({ calendar: 'hijri', year, month }, ummAlQura);
    const isCorrect =
      hasPublishedStart({ year, month, start: expected.gregorian }, ummAlQura) &&
      dayCount === expected.dayCount;
    return isCorrect ? [] : [`${year}-${month} AH: startDate=${startDate} dayCount=${dayCount}`];
  });
}

/** Counts the `months` that the country's criterion gives without published starts. The default is Umm al-Qura. */
function countCriterionMatches(countryCode: string, months: PublishedMonth[]): number {
  const criterion = VISIBILITY_CRITERIA[countryCode];
  if (criterion === undefined) return months.filter((month) => hasPublishedStart(month, ummAlQura)).length;
  const starts = expandMonthRun(calculateMonths(criterion, []));
  return months.filter((month) => starts.get(toMonthIndex(month)) === toEpochDay(month.start)).length;
}

function verifyNationalCalendar(countryCode: string, months: PublishedMonth[]): string[] {
  const hijriCalendar = createHijriCalendar(getDefaultPrayerSettings(countryCode));
  const mismatches = months.filter((month) => !hasPublishedStart(month, hijriCalendar));
  console.log(
    `hijri-months ${countryCode}: criterion alone ${countCriterionMatches(countryCode, months)} of ${months.length}, ` +
      `Umm al-Qura ${countCriterionMatches('SA', months)}, app ${months.length - mismatches.length}`,
  );
  return mismatches.map(
    ({ year, month, start }) => `${countryCode} ${year}-${month} AH does not start on ${start}`,
  );
}

export function verifyHijriMonths(): string[] {
  const monthsByCountry = readReferenceJson<Record<string, PublishedMonth[]>>('national-hijri-months.json');
  return [
    ...verifyUmmAlQura(),
    ...Object.entries(monthsByCountry).flatMap(([countryCode, months]) =>
      verifyNationalCalendar(countryCode, months),
    ),
  ];
}
