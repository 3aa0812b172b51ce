import { z } from 'zod';

import { CONGREGATION_NAMES, type CongregationName } from '../prayer/jumuah';
import { iqamahRulesSchema } from './iqamah-rule';
import { mergeTimetables, storedTimetableSchema } from './stored-timetable';

export const MAX_ALERT_LEAD_MINUTES = 60;

export const mosqueSchema = z.object({
  iqamahRules: iqamahRulesSchema,
  /** The minutes from each alert to its iqamah. */
  alertLeadMinutes: z.partialRecord(
    z.enum(CONGREGATION_NAMES),
    z.int().min(1).max(MAX_ALERT_LEAD_MINUTES).optional(),
  ),
  timetable: storedTimetableSchema,
});

export type Mosque = z.infer<typeof mosqueSchema>;

export const EMPTY_MOSQUE: Mosque = { iqamahRules: {}, alertLeadMinutes: {}, timetable: {} };

export function isEmptyMosque(mosque: Mosque): boolean {
  return Object.values(mosque).every((record) => Object.values(record).every((value) => value === undefined));
}

function mergeByCongregation<Value>(
  preferred: Partial<Record<CongregationName, Value>>,
  other: Partial<Record<CongregationName, Value>>,
): Partial<Record<CongregationName, Value>> {
  return Object.fromEntries(CONGREGATION_NAMES.map((name) => [name, preferred[name] ?? other[name]]));
}

/** Has each rule, alert and day of both. */
export function mergeMosques(preferred: Mosque, other: Mosque): Mosque {
  return {
    iqamahRules: mergeByCongregation(preferred.iqamahRules, other.iqamahRules),
    alertLeadMinutes: mergeByCongregation(preferred.alertLeadMinutes, other.alertLeadMinutes),
    timetable: mergeTimetables(preferred.timetable, other.timetable),
  };
}
