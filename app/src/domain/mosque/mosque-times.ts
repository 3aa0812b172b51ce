import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { CivilDate } from '../calendar/civil-date';
import { findNearestInstant, toInstant } from '../calendar/local-time';
import { getNameOnDate } from '../prayer/jumuah';
import type { AdjacentDays } from '../prayer/method-times';
import {
  PRAYER_NAMES,
  PRAYER_TIME_NAMES,
  type PrayerName,
  type PrayerTimeName,
  type PrayerTimes,
} from '../prayer/prayer-times';
import type { IqamahRule, IqamahRules } from './iqamah-rule';
import type { MosqueDay } from './mosque-day';

/** A sunrise or Maghrib further than this from the calculated one belongs to another place or time zone. */
const MAX_SOLAR_DEVIATION_MINUTES = 45;
/** Covers rounding and the radius of a place. An earlier Maghrib would end the fast in daylight. */
const MAX_MAGHRIB_LEAD_MINUTES = 3;
/** A timetable can round an iqamah at the adhan to the minute before it. */
const IQAMAH_ROUNDING_MINUTES = 1;
/** A mosque can start the Friday sermon before Dhuhr. */
const MAX_JUMUAH_LEAD_MINUTES = 60;

/** What a mosque adds to the calculated times. */
export interface MosqueSchedule {
  iqamahRules: IqamahRules;
  findDay: (date: CivilDate) => MosqueDay | undefined;
}

/** The two sources of one date's times, in minutes since the Unix epoch. */
export interface DaySources {
  date: CivilDate;
  calculated: Record<PrayerTimeName, number>;
  imported?: MosqueDay;
}

/** Converts the wall-clock minutes of `day` to minutes since the Unix epoch. */
export function toEpochMinutes(day: MosqueDay, date: CivilDate, timeZone: string): MosqueDay {
  const convertMinutes = (minutes: MosqueDay['start']): MosqueDay['start'] =>
    Object.fromEntries(
      Object.entries(minutes).map(([name, minute]) => [
        name,
        toInstant(date, minute, timeZone).getTime() / millisecondsInMinute,
      ]),
    );
  return { start: convertMinutes(day.start), iqamah: convertMinutes(day.iqamah) };
}

export function getStarts({ calculated, imported }: DaySources): Record<PrayerTimeName, number> {
  return imported ? { ...calculated, ...imported.start } : calculated;
}

/** True if `current` has imported times that agree with the sun and keep the prayers in order. */
export function hasUsableImport(
  { previous, current, next }: AdjacentDays<DaySources>,
  sunset: number,
): boolean {
  const { calculated, imported } = current;
  if (imported === undefined) return false;
  const starts = getStarts(current);
  const maghrib = imported.start.maghrib ?? imported.iqamah.maghrib ?? calculated.maghrib;
  const deviations = [starts.sunrise - calculated.sunrise, maghrib - calculated.maghrib];
  const sequence = [
    getStarts(previous).isha,
    ...PRAYER_TIME_NAMES.map((name) => starts[name]),
    getStarts(next).fajr,
  ];
  return (
    (imported.start.maghrib ?? sunset) >= sunset - MAX_MAGHRIB_LEAD_MINUTES &&
    deviations.every((minutes) => Math.abs(minutes) <= MAX_SOLAR_DEVIATION_MINUTES) &&
    sequence.every((minute, index) => minute > (sequence[index - 1] ?? -Infinity))
  );
}

/** True if the user's rule for `name` gives no time within the prayer's on the date of `times`. */
export function hasOutdatedRule(name: PrayerName, times: PrayerTimes, rules: IqamahRules): boolean {
  return rules[getNameOnDate(name, times.date)] !== undefined && times.iqamah[name] === undefined;
}

/** True if the iqamah of `name` in `times` is the one of `day`, the timetable's row for that date. */
export function usesImportedIqamah(
  name: PrayerName,
  times: PrayerTimes,
  day: MosqueDay | undefined,
  timeZone: string,
): boolean {
  const iqamah = times.iqamah[name];
  const importedMinute = day?.iqamah[name];
  if (iqamah === undefined || importedMinute === undefined) return false;
  const difference = differenceInMinutes(iqamah, toInstant(times.date, importedMinute, timeZone));
  return Math.abs(difference) <= IQAMAH_ROUNDING_MINUTES;
}

function applyRule(rule: IqamahRule, start: number, timeZone: string): number | undefined {
  if (rule.kind === 'delay') return start + rule.minutes;
  const instant = findNearestInstant([rule.minuteOfDay], new Date(start * millisecondsInMinute), timeZone);
  return instant && instant.getTime() / millisecondsInMinute;
}

/**
 * Returns the iqamah of each prayer of `day` that has one within its time. An imported iqamah precedes a rule,
 * unless it is before the start or is for Jumu‘ah, whose row in a timetable often repeats the Dhuhr of other days.
 */
export function getIqamahTimes(
  day: DaySources,
  nextDay: DaySources,
  rules: IqamahRules,
  timeZone: string,
): PrayerTimes['iqamah'] {
  const starts = getStarts(day);
  const ends: Record<PrayerName, number> = {
    fajr: starts.sunrise,
    dhuhr: starts.asr,
    asr: starts.maghrib,
    maghrib: starts.isha,
    isha: getStarts(nextDay).fajr,
  };

  function findIqamah(name: PrayerName): number | undefined {
    const congregationName = getNameOnDate(name, day.date);
    const isJumuah = congregationName === 'jumuah';
    const rule = rules[congregationName];
    const importedMinute = day.imported?.iqamah[name];
    const earliestMinute = starts[name] - (isJumuah ? MAX_JUMUAH_LEAD_MINUTES : 0);
    const hasValidImport =
      importedMinute !== undefined && importedMinute >= earliestMinute - IQAMAH_ROUNDING_MINUTES;
    if (hasValidImport && !(isJumuah && rule)) return Math.max(importedMinute, earliestMinute);
    const minute = rule && applyRule(rule, starts[name], timeZone);
    return minute !== undefined && minute >= earliestMinute && minute < ends[name] ? minute : undefined;
  }

  const iqamah: PrayerTimes['iqamah'] = {};
  for (const name of PRAYER_NAMES) {
    const minute = findIqamah(name);
    if (minute !== undefined) iqamah[name] = new Date(minute * millisecondsInMinute);
  }
  return iqamah;
}
