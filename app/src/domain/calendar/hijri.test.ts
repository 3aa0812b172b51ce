import { fromMonthIndex, toMonthIndex } from '@remembrance/content/hijri/month-run';
import fc from 'fast-check';

import { createAnnouncement, createTestCalendar } from '../../../test/create-test-calendar';
import { calculatePrayerTimes } from '../prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../prayer/prayer-settings';
import { addAnnouncement, listCorrectionDates } from './announcements';
import { addCalendarMonths, getMonthRange } from './calendar-month';
import { addCivilDays, fromEpochDay } from './civil-date';
import { createHijriCalendar, fromHijriDate, toHijriDate } from './hijri';
import { getDefaultHijriSettings, HIJRI_CALENDAR_IDS } from './hijri-settings';

/** Lists the starts of Sha‘ban to Dhul-Qa‘dah 1448. */
const listStartDates = (settings) =>
  [8, 9, 10, 11].map((month) => fromHijriDate({ year: 1448, month, day: 1 }, createTestCalendar(settings)));

describe('Umm al-Qura', () => {
  // Month starts from the KACST table.
  it.each([
    [1445, 1, '2023-07-19', 29],
    [1445, 2, '2023-08-17', 30],
    [1448, 9, '2027-02-08', 29],
  ])('starts %i-%i AH on %s with %i days', (year, month, startDate, dayCount) => {
    expect(getMonthRange({ calendar: 'hijri', year, month }, createTestCalendar())).toEqual({
      startDate,
      dayCount,
    });
  });

  it('advances the date across a month boundary by hijriOffset', () => {
    expect(toHijriDate('2027-02-07', createTestCalendar({ hijriOffset: 1 }))).toEqual({
      year: 1448,
      month: 9,
      day: 1,
    });
  });
});

it('steps back across a year boundary', () => {
  expect(addCalendarMonths({ calendar: 'hijri', year: 1448, month: 1 }, -1)).toMatchObject({
    year: 1447,
    month: 12,
  });
});

describe('the default calendar', () => {
  it.each([
    ['SA', '2027-03-08'],
    ['TR', '2027-03-08'],
    ['GB', '2027-03-08'],
    ['MY', '2027-03-09'],
    [' my ', '2027-03-09'],
    ['ID', '2027-03-09'],
    ['PK', '2027-03-09'],
    ['IN', '2027-03-09'],
    ['BD', '2027-03-09'],
    ['MA', '2027-03-09'],
  ])('of "%s" ends Ramadan 1448 on %s', (countryCode, lastDate) => {
    const location = { latitude: 0, longitude: 0, timeZone: 'UTC' };
    const settings = getDefaultPrayerSettings(countryCode);

    expect(calculatePrayerTimes(lastDate, location, settings).isRamadan).toBe(true);
    expect(calculatePrayerTimes(addCivilDays(lastDate, 1), location, settings).isRamadan).toBe(false);
  });

  it('takes Malaysia’s published start of Shawwal 1443', () => {
    const hijriCalendar = createTestCalendar({ hijriCalendarId: 'MY' });

    expect(fromHijriDate({ year: 1443, month: 10, day: 1 }, hijriCalendar)).toBe('2022-05-02');
  });

  it.each(HIJRI_CALENDAR_IDS)(
    '%s has months of 29 or 30 days, inside and outside its table',
    (hijriCalendarId) => {
      const { getMonthStart } = createTestCalendar({ hijriCalendarId });
      const monthIndexes = Array.from({ length: 12 * 40 }, (_, index) => 12 * 1440 + index);

      const dayCounts = monthIndexes.map(
        (monthIndex) => getMonthStart(monthIndex + 1) - getMonthStart(monthIndex),
      );

      expect(new Set(dayCounts)).toEqual(new Set([29, 30]));
    },
  );
});

// Umm al-Qura starts these months on 01-09, 02-08, 03-09 and 04-08.
describe('an announcement', () => {
  const LATE_EID = createAnnouncement(10, '2027-03-10');

  it('changes its own month boundary only', () => {
    expect(listStartDates({ hijriAnnouncements: [LATE_EID] })).toEqual([
      '2027-01-09',
      '2027-02-08',
      '2027-03-10',
      '2027-04-08',
    ]);
  });

  it('moves an adjacent boundary when a month would have 28 or 31 days', () => {
    expect(listStartDates({ hijriAnnouncements: [createAnnouncement(9, '2027-02-09')] })).toEqual([
      '2027-01-10',
      '2027-02-09',
      '2027-03-10',
      '2027-04-08',
    ]);
  });

  it('moves with a later change of hijriOffset', () => {
    expect(listStartDates({ hijriAnnouncements: [LATE_EID], hijriOffset: -1 })[2]).toBe('2027-03-11');
  });

  it('does not apply under another calendar', () => {
    expect(listStartDates({ hijriAnnouncements: [LATE_EID], hijriCalendarId: 'TR' })[2]).toBe('2027-03-09');
  });

  it('is ignored when its date is far from the prediction', () => {
    expect(listStartDates({ hijriAnnouncements: [createAnnouncement(10, '9999-03-10')] })).toEqual(
      listStartDates({}),
    );
  });

  it('removes an older one that contradicts it', () => {
    const settings = { ...getDefaultHijriSettings('SA'), hijriAnnouncements: [LATE_EID] };

    expect(addAnnouncement(settings, { year: 1448, month: 9 }, '2027-02-07')).toEqual([
      createAnnouncement(9, '2027-02-07'),
    ]);
  });
});

describe('under any calendar, answers and offset', () => {
  const offsetArbitrary = fc.integer({ min: -2, max: 2 });
  const caseArbitrary = fc
    .record({
      hijriCalendarId: fc.constantFrom(...HIJRI_CALENDAR_IDS),
      year: fc.integer({ min: 1441, max: 1472 }),
      hijriOffset: offsetArbitrary,
      answers: fc.array(fc.record({ monthOffset: fc.nat(12), choiceIndex: fc.nat(2) }), { maxLength: 12 }),
    })
    .map(({ year, answers, ...choices }) => {
      const settings = { ...getDefaultHijriSettings(''), ...choices };
      const answeredStarts = answers.map(({ monthOffset, choiceIndex }) => {
        const month = fromMonthIndex(12 * year + monthOffset);
        const startDate = listCorrectionDates(settings, month)[choiceIndex];
        settings.hijriAnnouncements = addAnnouncement(settings, month, startDate);
        return { month, startDate };
      });
      return { year, lastAnswer: answeredStarts.at(-1), hijriCalendar: createHijriCalendar(settings) };
    });

  function isSuccessor(previous, next) {
    const monthStep = toMonthIndex(next) - toMonthIndex(previous);
    return next.day === 1
      ? monthStep === 1 && [29, 30].includes(previous.day)
      : monthStep === 0 && next.day === previous.day + 1;
  }

  it('no date is skipped or repeated', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ year, hijriCalendar }) => {
        const firstEpochDay = hijriCalendar.getMonthStart(12 * year - 4);
        const hijriDates = Array.from({ length: 600 }, (_, index) =>
          toHijriDate(fromEpochDay(firstEpochDay + index), hijriCalendar),
        );

        expect(hijriDates.slice(1).filter((next, index) => !isSuccessor(hijriDates[index], next))).toEqual(
          [],
        );
      }),
    );
  });

  it('the last answer is the first day of its month', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ lastAnswer, hijriCalendar }) => {
        fc.pre(lastAnswer !== undefined);

        expect(toHijriDate(lastAnswer.startDate, hijriCalendar)).toEqual({ ...lastAnswer.month, day: 1 });
      }),
    );
  });

  it('a date from 1900 to 2170 converts to a valid Hijri date and back', () => {
    const dateArbitrary = fc.integer({ min: -25_000, max: 73_000 }).map(fromEpochDay);
    fc.assert(
      fc.property(caseArbitrary, dateArbitrary, ({ hijriCalendar }, date) => {
        const hijriDate = toHijriDate(date, hijriCalendar);

        expect(hijriDate.day >= 1 && hijriDate.day <= 30).toBe(true);
        expect(fromHijriDate(hijriDate, hijriCalendar)).toBe(date);
      }),
    );
  });
});
