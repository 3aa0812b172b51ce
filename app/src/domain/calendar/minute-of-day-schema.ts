import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';

export const minuteOfDaySchema = v.pipe(integerSchema, v.minValue(0), v.ltValue(minutesInDay));
