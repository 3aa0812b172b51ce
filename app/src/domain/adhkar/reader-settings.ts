import { z } from 'zod';

import { ROUTINE_IDS } from './categories';

export const SCOPES = ['essentials', 'all'] as const;

export type Scope = (typeof SCOPES)[number];

export const TEXT_SIZE_PERCENT_RANGE = { min: 80, max: 160, step: 10 };

export const readerSettingsSchema = z.object({
  textSizePercent: z.int().min(TEXT_SIZE_PERCENT_RANGE.min).max(TEXT_SIZE_PERCENT_RANGE.max),
  /** Null until the user chooses: shown unless the language's users read Arabic. */
  showsTranslation: z.boolean().nullable(),
  /** Null as for `showsTranslation`. */
  showsTransliteration: z.boolean().nullable(),
  showsArabic: z.boolean(),
  hidesDisputed: z.boolean(),
  scopes: z.record(z.enum(ROUTINE_IDS), z.enum(SCOPES)),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  textSizePercent: 100,
  showsTranslation: null,
  showsTransliteration: null,
  showsArabic: true,
  hidesDisputed: false,
  scopes: { morning: 'all', evening: 'all', 'after-prayer': 'all', sleep: 'all' },
};
