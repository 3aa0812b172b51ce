import { addCivilDays } from '../../calendar/civil-date';
import { getMinuteOfDay } from '../../calendar/local-time';
import { createPrayerCalculator } from '../../prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../../prayer/prayer-settings';
import { mapPrayerTimeNames, PRAYER_TIME_NAMES } from '../../prayer/prayer-times';
import type { Grid, ImportContext, TimetableReading } from '../import-types';

export const LOCATIONS = {
  london: { latitude: 51.51, longitude: -0.13, timeZone: 'Europe/London', countryCode: 'GB' },
  lyon: { latitude: 45.76, longitude: 4.84, timeZone: 'Europe/Paris', countryCode: 'FR' },
  cairo: { latitude: 30.06, longitude: 31.25, timeZone: 'Africa/Cairo', countryCode: 'EG' },
  chicago: { latitude: 41.85, longitude: -87.65, timeZone: 'America/Chicago', countryCode: 'US' },
  jakarta: { latitude: -6.21, longitude: 106.85, timeZone: 'Asia/Jakarta', countryCode: 'ID' },
  sydney: { latitude: -33.87, longitude: 151.21, timeZone: 'Australia/Sydney', countryCode: 'AU' },
  lahore: { latitude: 31.56, longitude: 74.35, timeZone: 'Asia/Karachi', countryCode: 'PK' },
};

export function createContext(
  today = '2027-01-09',
  location = LOCATIONS.london,
  settings = {},
): ImportContext {
  return {
    location,
    today,
    fileName: '',
    settings: { ...getDefaultPrayerSettings(location.countryCode), ...settings },
  };
}

export const formatMinute = (minute: number) => new Date(minute * 60_000).toISOString().slice(11, 16);

/** The next quarter of an hour that is at least 10 minutes after `minute`. */
export const toIqamahMinute = (minute: number) => Math.ceil((minute + 10) / 15) * 15;

export function calculateDays({ location, settings }: ImportContext, firstDate: string, dayCount: number) {
  const calculateTimes = createPrayerCalculator(location, settings);
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addCivilDays(firstDate, index);
    return {
      date,
      minutes: mapPrayerTimeNames((name) => getMinuteOfDay(calculateTimes(date)[name], location.timeZone)),
    };
  });
}

/** A header, then an ISO date and the six calculated times in each row. */
export function createGrid(context = createContext(), firstDate = '2027-01-01', dayCount = 31) {
  return [
    ['Date', ...PRAYER_TIME_NAMES],
    ...calculateDays(context, firstDate, dayCount).map(({ date, minutes }) => [
      date,
      ...Object.values(minutes).map(formatMinute),
    ]),
  ];
}

export const parseMinute = (text: string) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3));

export const shiftTime = (text: string, minutes: number) => formatMinute(parseMinute(text) + minutes);

export const mapRows = ([header = [], ...rows]: Grid, mapRow: (row: string[], index: number) => string[]) => [
  header,
  ...rows.map(mapRow),
];

export const addColumn = (
  [header = [], ...rows]: Grid,
  title: string,
  getCell: (row: string[], index: number) => string,
) => [[...header, title], ...rows.map((row, index) => [...row, getCell(row, index)])];

export const listRoles = ({ columns }: TimetableReading) =>
  columns.map(({ role }) => role && `${role.name} ${role.kind}`);

export const listFaults = ({ rows }: TimetableReading) =>
  rows.flatMap(({ date, fault }) => (fault ? [[date, fault]] : []));
