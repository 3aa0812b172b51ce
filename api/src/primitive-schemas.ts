// The app's domain layer cannot import this package, so domain/storage/primitive-schemas.ts has the same rules.
import * as v from 'valibot';

/** Seconds are required, and their fraction has any length. */
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?Z$/;

/** `isoText` starts with YYYY-MM-DD. False for a day that does not exist, such as 30 February. */
function hasCalendarDate(isoText: string): boolean {
  return new Date(isoText.slice(0, 10)).getUTCDate() === Number(isoText.slice(8, 10));
}

const calendarDateCheck = v.check(hasCalendarDate, 'Expected a date that exists');

export const integerSchema = v.pipe(v.number(), v.safeInteger());

export const isoDateSchema = v.pipe(v.string(), v.isoDate(), calendarDateCheck);

/** In UTC. */
export const isoInstantSchema = v.pipe(v.string(), v.regex(INSTANT_PATTERN), calendarDateCheck);
