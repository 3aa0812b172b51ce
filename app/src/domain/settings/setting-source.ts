import * as v from 'valibot';

/** Who chose a setting that has a default: the country of the location, or the user. */
export const settingSourceSchema = v.picklist(['country', 'user']);
