import * as v from 'valibot';

import { finiteNumberSchema } from '../storage/primitive-schemas';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export const recitationSettingsSchema = v.object({
  /** Null, or an id that the catalog lacks, selects the catalog's first reciter. */
  reciterId: v.nullable(v.string()),
  rate: v.pipe(finiteNumberSchema, v.minValue(0.5), v.maxValue(2)),
  repeatsSurah: v.boolean(),
});

export type RecitationSettings = v.InferOutput<typeof recitationSettingsSchema>;

export const DEFAULT_RECITATION_SETTINGS: RecitationSettings = {
  reciterId: null,
  rate: 1,
  repeatsSurah: false,
};
