import * as v from 'valibot';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { getRamadanCertainty } from '../calendar/day-certainty';
import type { HijriCalendar } from '../calendar/hijri';
import { hijriSettingsSchema } from '../calendar/hijri-settings';
import { storedDateSchema } from '../storage/stored-date';

/** The calendar and the country in which the user marked `date` as not fasted. */
export const owedFastOriginSchema = v.object({
  date: storedDateSchema,
  hijriCalendarId: hijriSettingsSchema.entries.hijriCalendarId,
  /** Null without a location. */
  countryCode: v.nullable(v.string()),
  /** An answer given there put `date` outside Ramadan. Stored, because travel, an offset or a merge changes the dates. */
  isExempt: v.boolean(),
});

export type OwedFastOrigin = v.InferOutput<typeof owedFastOriginSchema>;

export interface MonthStartAnswer {
  /** Null if the user removed the answer. */
  startDate: CivilDate | null;
  oldCalendar: HijriCalendar;
  newCalendar: HijriCalendar;
}

/** An answer decides `isExempt` for its `startDate`, the day before it, and each date whose certainty it changes. */
export function applyAnswer(
  origin: OwedFastOrigin,
  { startDate, oldCalendar, newCalendar }: MonthStartAnswer,
): OwedFastOrigin {
  const { date } = origin;
  const certainty = getRamadanCertainty(date, newCalendar);
  const isAtMonthBoundary = startDate === date || startDate === addCivilDays(date, 1);
  if (!isAtMonthBoundary && certainty === getRamadanCertainty(date, oldCalendar)) return origin;
  return { ...origin, isExempt: startDate !== null && certainty === 'no' };
}
