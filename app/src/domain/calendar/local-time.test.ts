import fc from 'fast-check';

import { findNearestInstant, getCivilDate, getMinuteOfDay, toInstant } from './local-time';

it('agrees with Intl for any instant and zone', () => {
  const formats = [
    'Europe/London',
    'Africa/Cairo',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/St_Johns',
  ].map((timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }));
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...formats), instants, (format, instant) => {
      const { timeZone } = format.resolvedOptions();
      const [date, hour, minute] = format.format(instant).split(/[ :]/);

      expect([getCivilDate(instant, timeZone), getMinuteOfDay(instant, timeZone)]).toEqual([
        date,
        Number(hour) * 60 + Number(minute),
      ]);
    }),
    { numRuns: 1000 },
  );
});

it('changes the clock at the minute of a DST transition', () => {
  const minutes = ['00:59', '01:00'].map((time) =>
    getMinuteOfDay(new Date(`2027-03-28T${time}Z`), 'Europe/London'),
  );

  expect(minutes).toEqual([59, 120]);
});

it('applies a fixed offset', () => {
  expect(getMinuteOfDay(new Date('2027-07-01T12:00Z'), 'UTC-03:30')).toBe(8 * 60 + 30);
});

it.each([
  ['a time after the change', '2027-03-28', 600, '2027-03-28T09:00Z'],
  ['a skipped time', '2027-03-28', 90, '2027-03-28T01:30Z'],
  ['a repeated time', '2027-10-31', 90, '2027-10-31T00:30Z'],
])('resolves %s on a DST day', (_description, date, minuteOfDay, expected) => {
  expect(toInstant(date, minuteOfDay, 'Europe/London')).toEqual(new Date(expected));
});

it('finds the nearest clock time across midnight', () => {
  expect(findNearestInstant([5, 725], new Date('2027-06-21T23:55Z'), 'UTC')).toEqual(
    new Date('2027-06-22T00:05Z'),
  );
});
