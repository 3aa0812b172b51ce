import { addMinutes } from 'date-fns/addMinutes';

import { PRAYER_NAMES, type PrayerName, type PrayerTimes } from './prayer-times';

const EVENT_DURATION_MINUTES = 15;
const MAX_LINE_BYTE_COUNT = 75;
const LINE_BREAK = '\r\n';

export interface CalendarOptions {
  createdAt: Date;
  locationName: string;
  formatTitle: (name: PrayerName, times: PrayerTimes) => string;
}

function formatInstant(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&');
}

/** RFC 5545, section 3.1. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  if (encoder.encode(line).length <= MAX_LINE_BYTE_COUNT) return line;
  let firstPart = '';
  for (const character of line) {
    if (encoder.encode(firstPart + character).length > MAX_LINE_BYTE_COUNT) break;
    firstPart += character;
  }
  return firstPart + LINE_BREAK + foldLine(` ${line.slice(firstPart.length)}`);
}

/** Writes an iCalendar file. The UID of a prayer depends on its date only, so a second import updates the events. */
export function createTimetableCalendar(
  days: PrayerTimes[],
  { createdAt, locationName, formatTitle }: CalendarOptions,
): string {
  const eventLines = days.flatMap((times) =>
    PRAYER_NAMES.flatMap((name) => [
      'BEGIN:VEVENT',
      `UID:remembrance-${times.date}-${name}`,
      `DTSTAMP:${formatInstant(createdAt)}`,
      `DTSTART:${formatInstant(times[name])}`,
      `DTEND:${formatInstant(addMinutes(times[name], EVENT_DURATION_MINUTES))}`,
      `SUMMARY:${escapeText(formatTitle(name, times))}`,
      `LOCATION:${escapeText(locationName)}`,
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ]),
  );
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Remembrance//Prayer times//EN',
    ...eventLines,
    'END:VCALENDAR',
  ]
    .map((line) => foldLine(line) + LINE_BREAK)
    .join('');
}
