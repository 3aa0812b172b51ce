import * as v from 'valibot';

/** Seconds are required, and their fraction has any length. */
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** `isoText` starts with YYYY-MM-DD. False for a day that does not exist, such as 30 February. */
export function hasCalendarDate(isoText: string): boolean {
  return new Date(isoText.slice(0, 10)).getUTCDate() === Number(isoText.slice(8, 10));
}

const calendarDateCheck = v.check(hasCalendarDate, 'Expected a date that exists');

export const integerSchema = v.pipe(v.number(), v.safeInteger());

/** JSON.stringify writes Infinity as null, which the next launch would reject. */
export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const isoDateSchema = v.pipe(v.string(), v.isoDate(), calendarDateCheck);

/** In UTC or with an offset. */
export const isoTimestampSchema = v.pipe(v.string(), v.regex(TIMESTAMP_PATTERN), calendarDateCheck);

/** In UTC. */
export const isoInstantSchema = v.pipe(isoTimestampSchema, v.endsWith('Z'));

/** Goes before a record, or an object without a required key: valibot accepts an array for both. */
export const nonArraySchema = v.custom<unknown>(
  (input) => !Array.isArray(input),
  'Expected an object but received an array',
);

/** Keeps every field unchecked, for a migration. */
export const anyObjectSchema = v.pipe(nonArraySchema, v.looseObject({}));

/** `v.maxCodePoints` reads every character of every text, which is slow without a JIT. */
export function limitCodePoints(maxCount: number): v.CheckAction<string, string> {
  return v.check(
    (text) => text.length <= maxCount || [...text].length <= maxCount,
    `Expected at most ${maxCount} code points`,
  );
}
