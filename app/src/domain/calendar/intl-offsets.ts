import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { memoizeFunction } from '../cache/memoize';

/**
 * Intl calls are slow, so the offset is sampled at this interval, and read exactly only between two samples that
 * differ. No zone changes its offset and changes it back within the interval.
 */
const SAMPLE_INTERVAL_MS = 4 * millisecondsInDay;

/** Returns a zone's minutes east of UTC at `timestamp`. */
export type OffsetResolver = (timestamp: number) => number;

function createFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
    timeZone,
  });
}

/** Intl reports an unknown zone by throwing, with a class and a wording that differ between V8, iOS and Android. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return createFormat(timeZone);
  } catch {
    // Every runtime has UTC, so this throws again for any cause but `timeZone`.
    createFormat('UTC');
    return undefined;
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

/** Returns a resolver on the runtime's own zone data, or undefined when that lacks `timeZone`. */
export function createIntlResolver(timeZone: string): OffsetResolver | undefined {
  const format = createZoneFormat(timeZone);
  if (format === undefined) return undefined;

  const getSampledOffset = memoizeFunction((sampleIndex: number) =>
    readOffsetMinutes(format, sampleIndex * SAMPLE_INTERVAL_MS),
  );
  return (timestamp) => {
    const sampleIndex = Math.floor(timestamp / SAMPLE_INTERVAL_MS);
    const offset = getSampledOffset(sampleIndex);
    return offset === getSampledOffset(sampleIndex + 1) ? offset : readOffsetMinutes(format, timestamp);
  };
}
