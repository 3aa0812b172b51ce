import * as v from 'valibot';

import { getRamadanCertainty } from '../calendar/day-certainty';
import { createHijriCalendar, RAMADAN, SHAWWAL, toHijriDate } from '../calendar/hijri';
import { hijriSettingsSchema, type HijriSettings } from '../calendar/hijri-settings';
import { storedDateSchema } from '../storage/stored-date';

/** The calendar and the country in which the user marked `date` as not fasted. */
export const owedFastOriginSchema = v.object({
  date: storedDateSchema,
  hijriCalendarId: hijriSettingsSchema.entries.hijriCalendarId,
  hijriOffset: hijriSettingsSchema.entries.hijriOffset,
  /** Null without a location. */
  countryCode: v.nullable(v.string()),
});

export type OwedFastOrigin = v.InferOutput<typeof owedFastOriginSchema>;

/**
 * True if an announcement of the origin's own calendar and country puts its date outside Ramadan. Another country's
 * Eid can be a day of Ramadan there, so the current calendar cannot decide this.
 */
export function isAnnouncedOutsideRamadan(origin: OwedFastOrigin, settings: HijriSettings): boolean {
  const { date, hijriCalendarId, hijriOffset, countryCode } = origin;
  // The offset moves every announcement, so under another one they no longer describe `date`.
  if (hijriOffset !== settings.hijriOffset) return false;
  const hijriAnnouncements = [...settings.hijriAnnouncements, ...settings.foreignAnnouncements].filter(
    (announcement) => (announcement.countryCode ?? countryCode) === countryCode,
  );
  const hijriCalendar = createHijriCalendar({ ...settings, hijriCalendarId, hijriAnnouncements });
  const { year } = toHijriDate(date, hijriCalendar);
  const hasAnnouncement = [RAMADAN, SHAWWAL].some((month) => hijriCalendar.isAnnounced({ year, month }));
  return hasAnnouncement && getRamadanCertainty(date, hijriCalendar) === 'no';
}
