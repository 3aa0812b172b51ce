import fc from 'fast-check';

import { fromEpochDay } from '../calendar/civil-date';
import { toHijriDate } from '../calendar/hijri';
import { getOccasionNotice } from './occasion-notice';
import { getLastTenNightNumber, getOccasionName, listComingOccasions } from './occasions';
import { getRamadanMonth } from './ramadan-month';

const VOLUNTARY_FASTS = ['ashura', 'arafah', 'whiteDays'];
const dateArbitrary = fc.integer({ min: 20_000, max: 30_000 }).map(fromEpochDay);
const offsetArbitrary = fc.integer({ min: -2, max: 2 });

describe('getOccasionName', () => {
  it.each([
    [10, 1, 'ashura'],
    [1, 10, 'eidAlFitr'],
    [9, 12, 'arafah'],
    [10, 12, 'eidAlAdha'],
    [11, 12, 'tashriq'],
    [13, 12, 'tashriq'],
    [14, 12, 'whiteDays'],
    [12, 8, null],
    [13, 8, 'whiteDays'],
    [15, 8, 'whiteDays'],
    [16, 8, null],
    [14, 9, null],
  ])('maps day %i of month %i to %s', (day, month, expectedName) => {
    expect(getOccasionName({ year: 1448, month, day })).toBe(expectedName);
  });
});

describe('getLastTenNightNumber', () => {
  // Ramadan has 30 days in 1447 and 29 in 1448.
  it.each([
    [19, 1448, null],
    [20, 1448, 21],
    [28, 1448, 29],
    [29, 1448, null],
    [29, 1447, 30],
    [30, 1447, null],
  ])('maps the Maghrib of %i Ramadan %i to night %s', (day, year, expectedNumber) => {
    expect(getLastTenNightNumber({ year, month: 9, day })).toBe(expectedNumber);
  });
});

describe('getOccasionNotice', () => {
  it.each(['2027-03-09', '2027-05-16', '2027-05-17', '2027-05-18', '2027-05-19'])(
    'suggests no fast in the night or day of %s, an Eid or a day of Tashriq',
    (date) => {
      const names = [true, false].map((isNight) => getOccasionNotice({ date, isNight }, 0).name);

      expect(names.filter((name) => VOLUNTARY_FASTS.includes(name))).toEqual([]);
    },
  );

  it('announces Arafah during the day before it', () => {
    expect(getOccasionNotice({ date: '2027-05-14', isNight: false }, 0)).toEqual({
      kind: 'day',
      name: 'arafah',
      date: '2027-05-15',
    });
  });

  it('does not announce Arafah two nights before it', () => {
    expect(getOccasionNotice({ date: '2027-05-14', isNight: true }, 0)).toBeNull();
  });
});

describe('listComingOccasions', () => {
  it('lists each of the seven occasions once, in order, with none that has ended', () => {
    fc.assert(
      fc.property(dateArbitrary, offsetArbitrary, (today, hijriOffset) => {
        const occasions = listComingOccasions(today, hijriOffset);
        const lastDates = [today, ...occasions.map(({ lastDate }) => lastDate)];

        expect(new Set(occasions.map(({ name }) => name)).size).toBe(7);
        expect(occasions).toHaveLength(7);
        expect(lastDates).toEqual([...lastDates].sort());
      }),
    );
  });
});

describe('getRamadanMonth', () => {
  it('spans exactly the adjusted month and has not ended', () => {
    fc.assert(
      fc.property(dateArbitrary, offsetArbitrary, (date, hijriOffset) => {
        const { firstDate, lastDate, dayCount } = getRamadanMonth(date, hijriOffset);

        expect(toHijriDate(firstDate, hijriOffset)).toMatchObject({ month: 9, day: 1 });
        expect(toHijriDate(lastDate, hijriOffset)).toMatchObject({ month: 9, day: dayCount });
        expect(lastDate >= date).toBe(true);
      }),
    );
  });
});
