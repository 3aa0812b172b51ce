import fc from 'fast-check';

import { createAnnouncement, createTestCalendar } from '../../../test/create-test-calendar';
import { fromEpochDay } from '../calendar/civil-date';
import { fromHijriDate, toHijriDate } from '../calendar/hijri';
import { HIJRI_CALENDAR_IDS } from '../calendar/hijri-settings';
import { getOccasionNotice } from './occasion-notice';
import { getLastTenNightNumber, getOccasionDay, listComingOccasions } from './occasions';
import { getRamadanMonth } from './ramadan-month';

const VOLUNTARY_FASTS = ['tasua', 'ashura', 'sixOfShawwal', 'arafah', 'whiteDays'];
const ummAlQura = createTestCalendar();
const dateArbitrary = fc.integer({ min: 20_000, max: 30_000 }).map(fromEpochDay);
const calendarArbitrary = fc
  .record({
    hijriCalendarId: fc.constantFrom(...HIJRI_CALENDAR_IDS),
    hijriOffset: fc.integer({ min: -2, max: 2 }),
  })
  .map(createTestCalendar);

const toDate = (day, month, year = 1448) => fromHijriDate({ year, month, day }, ummAlQura);

describe('getOccasionDay', () => {
  it.each([
    [1, 1, 'newYear'],
    [9, 1, 'tasua'],
    [10, 1, 'ashura'],
    [1, 10, 'eidAlFitr'],
    [3, 10, 'sixOfShawwal'],
    [7, 10, 'sixOfShawwal'],
    [1, 12, 'firstTenOfDhulHijjah'],
    [8, 12, 'firstTenOfDhulHijjah'],
    [9, 12, 'arafah'],
    [10, 12, 'eidAlAdha'],
    [11, 12, 'tashriq'],
    [13, 12, 'tashriq'],
    [15, 12, 'whiteDays'],
    [12, 8, undefined],
    [13, 8, 'whiteDays'],
    [15, 8, 'whiteDays'],
    [16, 8, undefined],
    [14, 9, undefined],
  ])('maps day %i of month %i to %s', (day, month, expectedName) => {
    expect(getOccasionDay(toDate(day, month), ummAlQura)?.name).toBe(expectedName);
  });

  it.each([
    ['1 Shawwal, which may be 30 Ramadan', toDate(1, 10)],
    ['Arafah after a month of 30 days, which may be Eid', toDate(9, 12, 1447)],
  ])('leaves fasting uncertain on a predicted %s', (_description, date) => {
    expect(getOccasionDay(date, ummAlQura).isFastingUncertain).toBe(true);
  });

  it.each([
    ['2 Shawwal, which may be Eid', toDate(2, 10)],
    ['14 Dhul-Hijjah, which may be a day of Tashriq', toDate(14, 12)],
  ])('names no fast on a predicted %s', (_description, date) => {
    expect(getOccasionDay(date, ummAlQura)).toBeNull();
  });

  it('is certain of 2 Shawwal once Eid is announced', () => {
    const hijriCalendar = createTestCalendar({ hijriAnnouncements: [createAnnouncement(10, '2027-03-09')] });

    expect(getOccasionDay('2027-03-10', hijriCalendar).isFastingUncertain).toBe(false);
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
    expect(getLastTenNightNumber(toDate(day, 9, year), ummAlQura)).toBe(expectedNumber);
  });
});

describe('getOccasionNotice', () => {
  it.each(['2027-03-09', '2027-05-16', '2027-05-17', '2027-05-18', '2027-05-19'])(
    'suggests no fast in the night or day of %s, an Eid or a day of Tashriq',
    (date) => {
      const names = [true, false].map((isNight) => getOccasionNotice({ date, isNight }, ummAlQura).name);

      expect(names.filter((name) => VOLUNTARY_FASTS.includes(name))).toEqual([]);
    },
  );

  it.each(['2027-03-10', '2027-05-20'])('marks nothing on %s, a possible Eid or day of Tashriq', (date) => {
    const notices = [true, false].map((isNight) => getOccasionNotice({ date, isNight }, ummAlQura));

    expect(notices).toEqual([null, null]);
  });

  it('announces Arafah during the day before it', () => {
    expect(getOccasionNotice({ date: '2027-05-14', isNight: false }, ummAlQura)).toMatchObject({
      name: 'arafah',
      date: '2027-05-15',
    });
  });

  it('does not announce Arafah two nights before it', () => {
    expect(getOccasionNotice({ date: '2027-05-14', isNight: true }, ummAlQura).name).toBe(
      'firstTenOfDhulHijjah',
    );
  });

  it('does not mark night 30 while it may be the night of Eid', () => {
    expect(getOccasionNotice({ date: toDate(30, 9, 1447), isNight: true }, ummAlQura)).toBeNull();
  });
});

describe('listComingOccasions', () => {
  it.each([
    ['sixOfShawwal', '2027-03-10', '2027-03-11'],
    ['whiteDays', '2027-05-20', '2027-05-21'],
  ])('starts %s after %s, a possible Eid or day of Tashriq', (name, today, firstDate) => {
    expect(listComingOccasions(today, ummAlQura)[0]).toMatchObject({ name, firstDate });
  });

  it('starts the six days on 2 Shawwal once Eid is announced', () => {
    const hijriCalendar = createTestCalendar({ hijriAnnouncements: [createAnnouncement(10, '2027-03-09')] });

    expect(listComingOccasions('2027-03-10', hijriCalendar)[0].firstDate).toBe('2027-03-10');
  });

  it('lists each of the eleven occasions once, in order, with none that has ended', () => {
    fc.assert(
      fc.property(dateArbitrary, calendarArbitrary, (today, hijriCalendar) => {
        const occasions = listComingOccasions(today, hijriCalendar);
        const firstDates = occasions.map(({ firstDate }) => firstDate);

        expect(new Set(occasions.map(({ name }) => name)).size).toBe(11);
        expect(occasions.filter(({ lastDate }) => lastDate >= today)).toHaveLength(11);
        expect(firstDates).toEqual([...firstDates].sort());
      }),
    );
  });
});

describe('getRamadanMonth', () => {
  it('spans exactly the adjusted month and has not ended', () => {
    fc.assert(
      fc.property(dateArbitrary, calendarArbitrary, (date, hijriCalendar) => {
        const { firstDate, lastDate, dayCount } = getRamadanMonth(date, hijriCalendar);

        expect(toHijriDate(firstDate, hijriCalendar)).toMatchObject({ month: 9, day: 1 });
        expect(toHijriDate(lastDate, hijriCalendar)).toMatchObject({ month: 9, day: dayCount });
        expect(lastDate >= date).toBe(true);
      }),
    );
  });
});
