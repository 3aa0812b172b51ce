import { z } from 'zod';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export const recitationSettingsSchema = z.object({
  /** Null, or an id that the catalog lacks, selects the catalog's first reciter. */
  reciterId: z.string().nullable(),
  rate: z.number().min(0.5).max(2),
  repeatsSurah: z.boolean(),
});

export type RecitationSettings = z.infer<typeof recitationSettingsSchema>;

export const DEFAULT_RECITATION_SETTINGS: RecitationSettings = {
  reciterId: null,
  rate: 1,
  repeatsSurah: false,
};
