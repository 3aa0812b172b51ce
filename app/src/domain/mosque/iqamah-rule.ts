import * as v from 'valibot';

import { minuteOfDaySchema } from '../calendar/minute-of-day-schema';
import { CONGREGATION_NAMES } from '../prayer/jumuah';
import { integerSchema, nonArraySchema } from '../storage/primitive-schemas';

export const MAX_IQAMAH_DELAY_MINUTES = 120;

const iqamahRuleSchema = v.variant('kind', [
  v.object({
    kind: v.literal('delay'),
    minutes: v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_IQAMAH_DELAY_MINUTES)),
  }),
  v.object({ kind: v.literal('fixed'), minuteOfDay: minuteOfDaySchema }),
]);

export const iqamahRulesSchema = v.pipe(
  nonArraySchema,
  v.record(v.picklist(CONGREGATION_NAMES), v.optional(iqamahRuleSchema)),
);

export type IqamahRule = v.InferOutput<typeof iqamahRuleSchema>;
export type IqamahRules = v.InferOutput<typeof iqamahRulesSchema>;
