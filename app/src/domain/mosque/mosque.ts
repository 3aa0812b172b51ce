import { z } from 'zod';

import { CONGREGATION_NAMES } from '../prayer/jumuah';
import { mergeFields } from '../storage/merge-values';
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

/** Merges each rule, alert and day on its own. */
export function mergeMosques(local: Mosque, remote: Mosque, base = EMPTY_MOSQUE): Mosque {
  return {
    iqamahRules: mergeFields(local.iqamahRules, remote.iqamahRules, base.iqamahRules),
    alertLeadMinutes: mergeFields(local.alertLeadMinutes, remote.alertLeadMinutes, base.alertLeadMinutes),
    timetable: mergeTimetables(local.timetable, remote.timetable, base.timetable),
  };
}
