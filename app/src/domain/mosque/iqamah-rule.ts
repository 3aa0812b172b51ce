import { z } from 'zod';

import { minuteOfDaySchema } from '../calendar/minute-of-day-schema';
import { CONGREGATION_NAMES } from '../prayer/jumuah';

export const MAX_IQAMAH_DELAY_MINUTES = 120;

const iqamahRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('delay'), minutes: z.int().min(0).max(MAX_IQAMAH_DELAY_MINUTES) }),
  z.object({ kind: z.literal('fixed'), minuteOfDay: minuteOfDaySchema }),
]);

export const iqamahRulesSchema = z.partialRecord(z.enum(CONGREGATION_NAMES), iqamahRuleSchema.optional());

export type IqamahRule = z.infer<typeof iqamahRuleSchema>;
export type IqamahRules = z.infer<typeof iqamahRulesSchema>;
