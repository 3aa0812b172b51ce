import { createHijriCalendar } from '../src/domain/calendar/hijri';
import {
  getDefaultHijriSettings,
  UMM_AL_QURA_ID,
  type HijriSettings,
} from '../src/domain/calendar/hijri-settings';

/** Returns the announcement that `month` of 1448 AH starts on `startDate`. */
export function createAnnouncement(month: number, startDate: string, calendarId = UMM_AL_QURA_ID) {
  return { calendarId, year: 1448, month, startDate };
}

/** The default is Umm al-Qura without an announcement or an offset. */
export function createTestCalendar(settings: Partial<HijriSettings> = {}) {
  return createHijriCalendar({ ...getDefaultHijriSettings('SA'), ...settings });
}

/** The starts of Ramadan, Shawwal and Dhul-Hijjah. */
export const ANNOUNCEMENTS_OF_1448 = [
  createAnnouncement(9, '2027-02-08'),
  createAnnouncement(10, '2027-03-09'),
  createAnnouncement(12, '2027-05-07'),
];
