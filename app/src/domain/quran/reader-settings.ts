import { z } from 'zod';

export const READER_MODES = ['verses', 'mushaf'] as const;
export const MAX_TRANSLATION_COUNT = 2;
export const TEXT_SIZE_PERCENT = { min: 70, max: 200, step: 10 } as const;

export const readerSettingsSchema = z.object({
  /** Null selects the mushaf if the user reads Arabic. */
  mode: z.enum(READER_MODES).nullable(),
  textSizePercent: z.int().min(TEXT_SIZE_PERCENT.min).max(TEXT_SIZE_PERCENT.max),
  /** Null shows the translation unless the user reads Arabic. */
  showsTranslation: z.boolean().nullable(),
  showsTransliteration: z.boolean(),
  /** In the order of display. None selects the default of the interface language, as does a null `tafsirId`. */
  translationIds: z.array(z.string()).max(MAX_TRANSLATION_COUNT),
  tafsirId: z.string().nullable(),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  mode: null,
  textSizePercent: 100,
  showsTranslation: null,
  showsTransliteration: false,
  translationIds: [],
  tafsirId: null,
};

/** Version 1 stored al-Muyassar for everyone who had not chosen al-Jalalayn, so only the latter is a choice. */
export function migrateReaderSettings(value: unknown): unknown {
  const settings = z.looseObject({}).parse(value);
  return {
    ...settings,
    translationIds: [],
    tafsirId: settings.tafsirId === 'jalalayn' ? 'ar-jalalayn' : null,
  };
}
