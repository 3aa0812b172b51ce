import { createAnnouncement, createTestCalendar } from '../../../test/create-test-calendar';
import { calculatePrayerTimes } from '../prayer/calculate-prayer-times';
import { getDefaultPrayerSettings, NO_OFFSETS } from '../prayer/prayer-settings';
import {
  getEidCertainty,
  getForbiddenFastCertainty,
  getRamadanCertainty,
  getTashriqCertainty,
} from './day-certainty';

const ANNOUNCEMENTS = [
  createAnnouncement(9, '2027-02-08'),
  createAnnouncement(10, '2027-03-09'),
  createAnnouncement(12, '2027-05-07'),
];

const listCertainties = (date, hijriCalendar) =>
  [getRamadanCertainty, getEidCertainty, getTashriqCertainty, getForbiddenFastCertainty].map((getCertainty) =>
    getCertainty(date, hijriCalendar),
  );

it.each([
  ['2027-02-06', 'no', 'no', 'no', 'no'],
  ['2027-02-07', 'maybe', 'no', 'no', 'no'],
  ['2027-02-08', 'yes', 'no', 'no', 'no'],
  ['2027-03-08', 'yes', 'no', 'no', 'no'],
  ['2027-03-09', 'maybe', 'maybe', 'no', 'maybe'],
  ['2027-03-10', 'no', 'maybe', 'no', 'maybe'],
  ['2027-03-11', 'no', 'no', 'no', 'no'],
  ['2027-05-15', 'no', 'no', 'no', 'no'],
  ['2027-05-16', 'no', 'maybe', 'no', 'maybe'],
  ['2027-05-17', 'no', 'maybe', 'maybe', 'yes'],
  ['2027-05-18', 'no', 'no', 'yes', 'yes'],
  ['2027-05-20', 'no', 'no', 'maybe', 'maybe'],
])('without announcements, %s is Ramadan: %s, Eid: %s, Tashriq: %s, forbidden: %s', (date, ...expected) => {
  expect(listCertainties(date, createTestCalendar())).toEqual(expected);
});

it.each([
  ['2027-02-07', 'no', 'no', 'no', 'no'],
  ['2027-03-09', 'no', 'yes', 'no', 'yes'],
  ['2027-03-10', 'no', 'no', 'no', 'no'],
  ['2027-05-16', 'no', 'yes', 'no', 'yes'],
  ['2027-05-17', 'no', 'no', 'yes', 'yes'],
  ['2027-05-20', 'no', 'no', 'no', 'no'],
])('with announcements, %s is Ramadan: %s, Eid: %s, Tashriq: %s, forbidden: %s', (date, ...expected) => {
  expect(listCertainties(date, createTestCalendar({ hijriAnnouncements: ANNOUNCEMENTS }))).toEqual(expected);
});

describe.each(['2027-02-07', '2027-03-09'])(
  'a negative Maghrib offset on %s, the day after a 29th',
  (date) => {
    const getAppliedOffset = (hijriAnnouncements) =>
      calculatePrayerTimes(
        date,
        { latitude: 21.42, longitude: 39.83, timeZone: 'Asia/Riyadh' },
        { ...getDefaultPrayerSettings('SA'), offsets: { ...NO_OFFSETS, maghrib: -5 }, hijriAnnouncements },
      ).appliedOffsets.maghrib;

    it('is ignored without an announcement', () => {
      expect(getAppliedOffset([])).toBe(0);
    });

    it('applies once the day is announced to be outside Ramadan', () => {
      expect(getAppliedOffset(ANNOUNCEMENTS)).toBe(-5);
    });
  },
);
