import type { TafsirId } from '@remembrance/content/types/quran';
import { z } from 'zod';

export const TAFSIR_IDS = ['muyassar', 'jalalayn'] as const satisfies TafsirId[];
export const TEXT_SIZE_PERCENT = { min: 70, max: 200, step: 10 } as const;

export const readerSettingsSchema = z.object({
  mode: z.enum(['verses', 'mushaf']),
  textSizePercent: z.int().min(TEXT_SIZE_PERCENT.min).max(TEXT_SIZE_PERCENT.max),
  /** Null shows the translation only in the English interface. */
  showsTranslation: z.boolean().nullable(),
  showsTransliteration: z.boolean(),
  tafsirId: z.enum(TAFSIR_IDS),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  mode: 'verses',
  textSizePercent: 100,
  showsTranslation: null,
  showsTransliteration: false,
  tafsirId: 'muyassar',
};
