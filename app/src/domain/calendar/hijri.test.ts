import fc from 'fast-check';

import { addCalendarMonths, getMonthRange } from './calendar-month';
import { addCivilDays } from './civil-date';
import { fromHijriDate, toHijriDate } from './hijri';

// Month starts from the KACST Umm al-Qura table.
it.each([
  [1445, 1, '2023-07-19', 29],
  [1445, 2, '2023-08-17', 30],
  [1448, 9, '2027-02-08', 29],
])('starts %i-%i AH on %s with %i days', (year, month, startDate, dayCount) => {
  expect(getMonthRange({ calendar: 'hijri', year, month }, 0)).toEqual({ startDate, dayCount });
});

it('advances the date across a month boundary by hijriOffset', () => {
  expect(toHijriDate('2027-02-07', 1)).toEqual({ year: 1448, month: 9, day: 1 });
});

it('steps back across a year boundary', () => {
  expect(addCalendarMonths({ calendar: 'hijri', year: 1448, month: 1 }, -1)).toMatchObject({
    year: 1447,
    month: 12,
  });
});

it('converts consecutive dates to Hijri and back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 20_000 }),
      fc.integer({ min: -2, max: 2 }),
      (dayCount, hijriOffset) => {
        const dates = Array.from({ length: 31 }, (_, index) => addCivilDays('2020-01-01', dayCount + index));

        expect(dates.map((date) => fromHijriDate(toHijriDate(date, hijriOffset), hijriOffset))).toEqual(
          dates,
        );
      },
    ),
  );
});
