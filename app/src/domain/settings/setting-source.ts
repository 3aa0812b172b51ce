import { z } from 'zod';

/** Who chose a setting that has a default: the country of the location, or the user. */
export const settingSourceSchema = z.enum(['country', 'user']);
