import { normalizeSearchText } from '@remembrance/content/text/normalize';

import { addCivilDays, FRIDAY, getWeekday, toDateParts, type CivilDate } from '../calendar/civil-date';
import { calculateMean, calculateShare } from '../math/statistics';
import { readDateTokens } from './date-words';
import type { Table } from './find-table';
import type { ImportContext } from './import-types';
import { listDates, listDayOffsets, listFirstDates, listWrittenDatings, type Dating } from './list-datings';
import { isYear, listFridayIndexes, tokenizeColumns } from './read-date-columns';
import type { ReferenceCalculator } from './reference-day';
import { listOffsets, sampleRows } from './sample-rows';

const RAMADAN_WORDS = /rama[dz]|رمضان|рама[дз]/;
const MAX_DEVIATION_MINUTES = 30;
/** Mosques add a few minutes to sunset, so a smaller difference of the mean deviation proves nothing. */
const DEVIATION_TOLERANCE_MINUTES = 3;
/** A table without a year is expected to cover a day from this many days ago to twice as many ahead. */
const RELEVANT_DAY_COUNT = 31;

/** Returns how far the best columns for sunrise and Maghrib are from the sun on the dates of `dating`, in minutes. */
function calculateDeviation(table: Table, dating: Dating, getReference: ReferenceCalculator): number {
  const samples = sampleRows(table, dating, getReference, 8);
  const deviations = (['sunrise', 'maghrib'] as const).map((name) => {
    const columnDeviations = table.headers
      .map((_, index) => listOffsets(samples, index, name))
      .filter((offsets) => offsets.length > samples.length / 2)
      .map((offsets) =>
        calculateMean(offsets.map((offset) => Math.min(Math.abs(offset), MAX_DEVIATION_MINUTES))),
      );
    return Math.min(MAX_DEVIATION_MINUTES, ...columnDeviations);
  });
  return calculateMean(deviations);
}

/** Returns the datings that match, or all of them if none does. */
function preferDatings(datings: Dating[], isMatch: (dating: Dating) => boolean): Dating[] {
  const matches = datings.filter(isMatch);
  return matches.length > 0 ? matches : datings;
}

/** Returns the datings that the file leaves possible, with distinct first dates, the likeliest first. */
export function chooseDatings(
  table: Table,
  context: ImportContext,
  getReference: ReferenceCalculator,
  answeredFirstDate?: CivilDate,
): Dating[] {
  const { today, fileName } = context;
  const columns = tokenizeColumns(table);
  const dayOffsets = listDayOffsets(columns, table.rows.length);
  const countFrom = (firstDate: CivilDate): Dating =>
    dayOffsets.map((offset) => (offset === null ? null : addCivilDays(firstDate, offset)));

  if (answeredFirstDate !== undefined) {
    const datings = listWrittenDatings(columns, [toDateParts(answeredFirstDate).year]);
    return [
      datings.find((dating) => listDates(dating)[0] === answeredFirstDate) ?? countFrom(answeredFirstDate),
    ];
  }

  const caption = normalizeSearchText([fileName, table.title, ...table.headers].join(' '));
  const { months: captionMonths, numbers: captionNumbers } = readDateTokens(caption);
  const { year } = toDateParts(today);
  let datings = listWrittenDatings(columns, [year, year + 1, year - 1]);
  if (datings.length === 0) {
    const { gregorian, hijri } = listFirstDates(columns, context);
    const isGregorian = captionMonths.length === 1 && !RAMADAN_WORDS.test(caption);
    datings = (isGregorian ? gregorian : [...gregorian, ...hijri]).map(countFrom);
  }

  const deviations = new Map(
    datings.map((dating) => [dating, calculateDeviation(table, dating, getReference)]),
  );
  const maxDeviation = Math.min(...deviations.values()) + DEVIATION_TOLERANCE_MINUTES;
  const fridayIndexes = listFridayIndexes(columns);
  const hasDate = (isMatch: (date: CivilDate) => boolean) => (dating: Dating) =>
    listDates(dating).some(isMatch);
  const [recentDate, comingDate] = [
    addCivilDays(today, -RELEVANT_DAY_COUNT),
    addCivilDays(today, 2 * RELEVANT_DAY_COUNT),
  ];

  // In order of the strength of the evidence.
  const criteria: ((dating: Dating) => boolean)[] = [
    (dating) => (deviations.get(dating) ?? Infinity) <= maxDeviation,
    (dating) => calculateShare(fridayIndexes, (index) => getWeekday(dating[index] ?? '') === FRIDAY) > 0.5,
    hasDate((date) => captionMonths.includes(toDateParts(date).month)),
    hasDate((date) => captionNumbers.filter(isYear).includes(toDateParts(date).year)),
    hasDate((date) => date >= today && date <= comingDate),
    hasDate((date) => date >= recentDate && date <= comingDate),
    hasDate((date) => date >= today),
  ];
  const likelyDatings = criteria.reduce(preferDatings, datings);
  const firstDates = likelyDatings.map((dating) => listDates(dating)[0]);
  return likelyDatings.filter((_, index) => firstDates.indexOf(firstDates[index]) === index);
}
