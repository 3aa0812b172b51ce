import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const FIXED_OFFSET_ZONE = /^UTC([+-])(0\d|1[0-4]):([0-5]\d)$/;

/** Current IANA names with their former ones, which many phones still report or require. */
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

/** IANA names that a runtime may reject, with another name that has the same current rules. */
const TIME_ZONE_ALIASES: Record<string, string> = {
  ...LEGACY_NAMES,
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Yellowknife': 'America/Edmonton',
  'Asia/Choibalsan': 'Asia/Ulaanbaatar',
  'Europe/Kiev': 'Europe/Kyiv',
  'Europe/Uzhgorod': 'Europe/Kyiv',
  'Europe/Zaporozhye': 'Europe/Kyiv',
};

/**
 * Intl calls are slow, so the offset is sampled at this interval, and read exactly only between two samples that
 * differ. No zone changes its offset and changes it back within the interval.
 */
const SAMPLE_INTERVAL_MS = 4 * millisecondsInDay;

type OffsetResolver = (timestamp: number) => number;

const offsetResolvers = new Map<string, OffsetResolver>();

function createZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const options: Intl.DateTimeFormatOptions = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch (error) {
    const alias = TIME_ZONE_ALIASES[timeZone];
    if (alias === undefined) throw error;
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone: alias });
  }
}

function readOffsetMinutes(format: Intl.DateTimeFormat, timestamp: number): number {
  const [month = NaN, day, year = NaN, hour = NaN, minute] = format
    .format(timestamp)
    .split(/\D+/)
    .map(Number);
  // With hour12: false, some runtimes write midnight as 24:00.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClock / millisecondsInMinute - Math.floor(timestamp / millisecondsInMinute);
}

function createOffsetResolver(timeZone: string): OffsetResolver {
  const fixedOffset = FIXED_OFFSET_ZONE.exec(timeZone);
  if (fixedOffset) {
    const [, sign, hours, minutes] = fixedOffset;
    return () => (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }

  const format = createZoneFormat(timeZone);
  const sampledOffsets = new Map<number, number>();
  const getSampledOffset = (sampleIndex: number): number => {
    let offset = sampledOffsets.get(sampleIndex);
    if (offset === undefined) {
      offset = readOffsetMinutes(format, sampleIndex * SAMPLE_INTERVAL_MS);
      sampledOffsets.set(sampleIndex, offset);
    }
    return offset;
  };
  return (timestamp) => {
    const sampleIndex = Math.floor(timestamp / SAMPLE_INTERVAL_MS);
    const offset = getSampledOffset(sampleIndex);
    return offset === getSampledOffset(sampleIndex + 1) ? offset : readOffsetMinutes(format, timestamp);
  };
}

/** Returns the minutes east of UTC at `instant`. `timeZone` is an IANA name or "UTC+03:00". */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  let resolveOffset = offsetResolvers.get(timeZone);
  if (resolveOffset === undefined) {
    resolveOffset = createOffsetResolver(timeZone);
    offsetResolvers.set(timeZone, resolveOffset);
  }
  return resolveOffset(instant.getTime());
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    return Number.isFinite(getUtcOffsetMinutes(new Date(0), timeZone));
  } catch {
    return false;
  }
}

/** Returns "Asia/Kolkata" for "Asia/Calcutta", and `timeZone` itself when it was not renamed. */
export function toCurrentTimeZoneName(timeZone: string): string {
  return Object.keys(LEGACY_NAMES).find((name) => LEGACY_NAMES[name] === timeZone) ?? timeZone;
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
