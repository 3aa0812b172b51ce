import { loadNationalCalendars } from '@remembrance/content/hijri/national-calendars';
import * as v from 'valibot';

import { settingSourceSchema } from '../settings/setting-source';
import { integerSchema } from '../storage/primitive-schemas';
import { storedDateSchema } from '../storage/stored-date';

export const MAX_HIJRI_OFFSET_DAYS = 2;
export const UMM_AL_QURA_ID = 'UmmAlQura';

/** The ID of a national calendar is its country's ISO 3166-1 alpha-2 code. */
export const HIJRI_CALENDAR_IDS = [UMM_AL_QURA_ID, ...Object.keys(loadNationalCalendars())];

/** The start of a month as the user reported it. It applies only under the calendar `calendarId`. */
const announcementSchema = v.object({
  calendarId: v.picklist(HIJRI_CALENDAR_IDS),
  year: v.pipe(integerSchema, v.minValue(1300), v.maxValue(1600)),
  month: v.pipe(integerSchema, v.minValue(1), v.maxValue(12)),
  /** The date with a `hijriOffset` of 0, so that the offset moves every month alike. */
  startDate: storedDateSchema,
  /** Where it was reported, if that country only shares Umm al-Qura with others. */
  countryCode: v.optional(v.string()),
});

export const hijriSettingsSchema = v.object({
  hijriCalendarId: v.picklist(HIJRI_CALENDAR_IDS),
  /** With "country", `hijriCalendarId` follows the location. */
  hijriCalendarSource: settingSourceSchema,
  hijriOffset: v.pipe(integerSchema, v.minValue(-MAX_HIJRI_OFFSET_DAYS), v.maxValue(MAX_HIJRI_OFFSET_DAYS)),
  /** Oldest first. */
  hijriAnnouncements: v.array(announcementSchema),
  /** Those of other countries, which apply again on a return there. */
  foreignAnnouncements: v.array(announcementSchema),
});

export type Announcement = v.InferOutput<typeof announcementSchema>;
export type HijriSettings = v.InferOutput<typeof hijriSettingsSchema>;

export function getCountryCalendarId(countryCode: string): string {
  return HIJRI_CALENDAR_IDS.includes(countryCode) ? countryCode : UMM_AL_QURA_ID;
}

export function getDefaultHijriSettings(countryCode: string): HijriSettings {
  return {
    hijriCalendarId: getCountryCalendarId(countryCode),
    hijriCalendarSource: 'country',
    hijriOffset: 0,
    hijriAnnouncements: [],
    foreignAnnouncements: [],
  };
}

/**
 * Returns the calendar and the announcements of `countryCode`. The countries that share Umm al-Qura announce their
 * months separately, and a traveller keeps Eid and Arafah with the local one. A new announcement is of `countryCode`.
 */
export function selectCountryCalendar(settings: HijriSettings, countryCode: string): Partial<HijriSettings> {
  const announcements = [...settings.hijriAnnouncements, ...settings.foreignAnnouncements].map(
    (announcement) =>
      announcement.calendarId === UMM_AL_QURA_ID
        ? { ...announcement, countryCode: announcement.countryCode ?? countryCode }
        : announcement,
  );
  const isLocal = (announcement: Announcement): boolean =>
    (announcement.countryCode ?? countryCode) === countryCode;
  return {
    hijriCalendarId: getCountryCalendarId(countryCode),
    hijriAnnouncements: announcements.filter(isLocal),
    foreignAnnouncements: announcements.filter((announcement) => !isLocal(announcement)),
  };
}
