import {
  BUNDLED_INTERVAL,
  findTimeZoneRules,
  type TimeZoneRules,
} from '@remembrance/content/time-zones/time-zone-rules';

import { findFirstIndex } from '../math/binary-search';
import { createIntlResolver, type OffsetResolver } from './intl-offsets';

const FIXED_OFFSET_ZONE = /^UTC([+-])(0\d|1[0-4]):([0-5]\d)$/;

/** Current IANA names with their former ones, which many phones still report. */
const LEGACY_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Argentina/Catamarca': 'America/Catamarca',
  'America/Argentina/Cordoba': 'America/Cordoba',
  'America/Argentina/Jujuy': 'America/Jujuy',
  'America/Argentina/Mendoza': 'America/Mendoza',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Kentucky/Louisville': 'America/Louisville',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

interface OffsetPeriod {
  start: number;
  end: number;
  offsetMinutes: number;
}

const offsetResolvers = new Map<string, OffsetResolver | undefined>();
let deviceTimeZone = '';

/**
 * Makes `timeZone` follow the phone's zone data, even if that is outdated, so that its times agree with the
 * phone's clock. Every other zone follows the bundled rules.
 */
export function setDeviceTimeZone(timeZone: string): void {
  if (timeZone === deviceTimeZone) return;
  deviceTimeZone = timeZone;
  offsetResolvers.clear();
}

/** Returns the interval of constant offset that contains `timestamp`, cut to `BUNDLED_INTERVAL`. */
function findOffsetPeriod({ transitions, offsetsMinutes }: TimeZoneRules, timestamp: number): OffsetPeriod {
  const index = findFirstIndex(transitions.length, (candidate) => timestamp < Number(transitions[candidate]));
  return {
    start: transitions[index - 1] ?? BUNDLED_INTERVAL.start,
    end: transitions[index] ?? BUNDLED_INTERVAL.end,
    offsetMinutes: Number(offsetsMinutes[index]),
  };
}

function createBundledResolver(timeZone: string): OffsetResolver | undefined {
  const rules = findTimeZoneRules(timeZone);
  if (rules === undefined) return undefined;
  let resolveWithIntl: OffsetResolver | undefined;
  // Consecutive calls are mostly in one period.
  let lastPeriod: OffsetPeriod | undefined;
  return (timestamp) => {
    if (lastPeriod && timestamp >= lastPeriod.start && timestamp < lastPeriod.end)
      return lastPeriod.offsetMinutes;
    if (timestamp < BUNDLED_INTERVAL.start || timestamp >= BUNDLED_INTERVAL.end) {
      resolveWithIntl ??= createIntlResolver(timeZone);
      if (resolveWithIntl) return resolveWithIntl(timestamp);
    }
    lastPeriod = findOffsetPeriod(rules, timestamp);
    return lastPeriod.offsetMinutes;
  };
}

function createOffsetResolver(timeZone: string): OffsetResolver | undefined {
  const fixedOffset = FIXED_OFFSET_ZONE.exec(timeZone);
  if (fixedOffset) {
    const [, sign, hours, minutes] = fixedOffset;
    return () => (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
  // Intl can reject the name that the system reports, and a zone can be newer than the bundled rules.
  return isSameTimeZone(timeZone, deviceTimeZone)
    ? (createIntlResolver(deviceTimeZone) ?? createBundledResolver(timeZone))
    : (createBundledResolver(timeZone) ?? createIntlResolver(timeZone));
}

function findOffsetResolver(timeZone: string): OffsetResolver | undefined {
  if (!offsetResolvers.has(timeZone)) offsetResolvers.set(timeZone, createOffsetResolver(timeZone));
  return offsetResolvers.get(timeZone);
}

/** Returns the minutes east of UTC at `instant`. `timeZone` is an IANA name or "UTC+03:00". */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const resolveOffset = findOffsetResolver(timeZone);
  if (resolveOffset === undefined) {
    throw new RangeError(`timeZone must be an IANA name or a fixed offset, received "${timeZone}"`);
  }
  return resolveOffset(instant.getTime());
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return findOffsetResolver(timeZone) !== undefined;
}

/** Returns "Asia/Kolkata" for "Asia/Calcutta", and `timeZone` itself when it was not renamed. */
export function toCurrentTimeZoneName(timeZone: string): string {
  return Object.keys(LEGACY_NAMES).find((name) => LEGACY_NAMES[name] === timeZone) ?? timeZone;
}

/** True also for a zone's current and former name. */
export function isSameTimeZone(first: string, second: string): boolean {
  return toCurrentTimeZoneName(first) === toCurrentTimeZoneName(second);
}

/** Returns the identifier of the zone that is always `offsetMinutes` east of UTC. */
export function toFixedOffsetZone(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns a fixed zone for each UTC offset in civil use, from west to east. */
export function listFixedOffsetZones(): string[] {
  const wholeHours = Array.from({ length: 27 }, (_, index) => index - 12);
  const fractionalHours = [-9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75];
  return [...wholeHours, ...fractionalHours]
    .sort((first, second) => first - second)
    .map((hours) => toFixedOffsetZone(hours * 60));
}
