import * as v from 'valibot';

import { CONGREGATION_NAMES } from '../prayer/jumuah';
import { mergeFields } from '../storage/merge-values';
import { integerSchema, nonArraySchema } from '../storage/primitive-schemas';
import { iqamahRulesSchema } from './iqamah-rule';
import { mergeTimetables, storedTimetableSchema } from './stored-timetable';

export const MAX_ALERT_LEAD_MINUTES = 60;

export const mosqueSchema = v.object({
  iqamahRules: iqamahRulesSchema,
  /** The minutes from each alert to its iqamah. */
  alertLeadMinutes: v.pipe(
    nonArraySchema,
    v.record(
      v.picklist(CONGREGATION_NAMES),
      v.optional(v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_ALERT_LEAD_MINUTES))),
    ),
  ),
  timetable: storedTimetableSchema,
});

export type Mosque = v.InferOutput<typeof mosqueSchema>;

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
