import { z } from 'zod';

export const TEXT_SIZE_PERCENT_RANGE = { min: 80, max: 160, step: 10 };

export const readerSettingsSchema = z.object({
  textSizePercent: z.int().min(TEXT_SIZE_PERCENT_RANGE.min).max(TEXT_SIZE_PERCENT_RANGE.max),
  /** Null until the user chooses: shown in English and hidden in Arabic. */
  showsTranslation: z.boolean().nullable(),
  /** Null as for `showsTranslation`. */
  showsTransliteration: z.boolean().nullable(),
  showsVirtue: z.boolean(),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  textSizePercent: 100,
  showsTranslation: null,
  showsTransliteration: null,
  showsVirtue: true,
};
