import { millisecondsInMinute } from 'date-fns/constants';
import { unparse } from 'papaparse';

import { getMinuteOfDay } from '../calendar/local-time';
import { PRAYER_TIME_NAMES, type PrayerName, type PrayerTimeName, type PrayerTimes } from './prayer-times';

/** The same in every language, so that the importer reads each column without a question. */
const COLUMN_NAMES = {
  fajr: 'Fajr',
  sunrise: 'Sunrise',
  dhuhr: 'Dhuhr',
  asr: 'Asr',
  maghrib: 'Maghrib',
  isha: 'Isha',
};

interface CsvColumn {
  header: string;
  getTime: (times: PrayerTimes) => Date | undefined;
}

/** A reader ends suhoor at the start of Fajr, so a Fajr that an offset delays has a column of its own. */
function listStartColumns(name: PrayerName, days: PrayerTimes[]): CsvColumn[] {
  if (name !== 'fajr') return [{ header: `${COLUMN_NAMES[name]} start`, getTime: (times) => times[name] }];
  const dawnColumn: CsvColumn = { header: 'Fajr start', getTime: ({ suhoorEnd }) => suhoorEnd };
  const adhanColumn: CsvColumn = { header: 'Fajr adhan', getTime: ({ fajr }) => fajr };
  return days.some(({ fajr, suhoorEnd }) => fajr > suhoorEnd) ? [dawnColumn, adhanColumn] : [dawnColumn];
}

function listColumns(name: PrayerTimeName, days: PrayerTimes[]): CsvColumn[] {
  if (name === 'sunrise') return [{ header: COLUMN_NAMES[name], getTime: ({ sunrise }) => sunrise }];
  // The importer refuses the row of an iqamah before its start, which a Jumu‘ah can be.
  const getIqamah = (times: PrayerTimes): Date | undefined => {
    const iqamah = times.iqamah[name];
    return iqamah && iqamah >= times[name] ? iqamah : undefined;
  };
  return [...listStartColumns(name, days), { header: `${COLUMN_NAMES[name]} iqamah`, getTime: getIqamah }];
}

/** Writes ISO dates and 24-hour times of `timeZone`. An iqamah column that would be empty is left out. */
export function createTimetableCsv(days: PrayerTimes[], timeZone: string): string {
  const columns = PRAYER_TIME_NAMES.flatMap((name) => listColumns(name, days)).filter(({ getTime }) =>
    days.some(getTime),
  );
  const formatClock = (time: Date | undefined): string =>
    time ? new Date(getMinuteOfDay(time, timeZone) * millisecondsInMinute).toISOString().slice(11, 16) : '';
  return unparse([
    ['Date', ...columns.map(({ header }) => header)],
    ...days.map((times) => [times.date, ...columns.map(({ getTime }) => formatClock(getTime(times)))]),
  ]);
}
