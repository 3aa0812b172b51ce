import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

export const minuteOfDaySchema = z.int().min(0).lt(minutesInDay);
