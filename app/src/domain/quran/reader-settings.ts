import * as v from 'valibot';

import { anyObjectSchema, integerSchema } from '../storage/primitive-schemas';

export const READER_MODES = ['verses', 'mushaf'] as const;
export const MAX_TRANSLATION_COUNT = 2;
export const TEXT_SIZE_PERCENT = { min: 70, max: 200, step: 10 } as const;

export const readerSettingsSchema = v.object({
  /** Null selects the mushaf if the user reads Arabic. */
  mode: v.nullable(v.picklist(READER_MODES)),
  textSizePercent: v.pipe(
    integerSchema,
    v.minValue(TEXT_SIZE_PERCENT.min),
    v.maxValue(TEXT_SIZE_PERCENT.max),
  ),
  /** Null shows the translation unless the user reads Arabic. */
  showsTranslation: v.nullable(v.boolean()),
  showsTransliteration: v.boolean(),
  /** In the order of display. None selects the default of the interface language, as does a null `tafsirId`. */
  translationIds: v.pipe(v.array(v.string()), v.maxLength(MAX_TRANSLATION_COUNT)),
  tafsirId: v.nullable(v.string()),
});

export type ReaderSettings = v.InferOutput<typeof readerSettingsSchema>;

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
  const settings = v.parse(anyObjectSchema, value);
  return {
    ...settings,
    translationIds: [],
    tafsirId: settings.tafsirId === 'jalalayn' ? 'ar-jalalayn' : null,
  };
}
