import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';
import { ROUTINE_IDS } from './categories';

export const SCOPES = ['essentials', 'all'] as const;

export type Scope = (typeof SCOPES)[number];

export const TEXT_SIZE_PERCENT_RANGE = { min: 80, max: 160, step: 10 };

export const readerSettingsSchema = v.object({
  textSizePercent: v.pipe(
    integerSchema,
    v.minValue(TEXT_SIZE_PERCENT_RANGE.min),
    v.maxValue(TEXT_SIZE_PERCENT_RANGE.max),
  ),
  /** Null until the user chooses: shown unless the language's users read Arabic. */
  showsTranslation: v.nullable(v.boolean()),
  /** Null as for `showsTranslation`. */
  showsTransliteration: v.nullable(v.boolean()),
  showsArabic: v.boolean(),
  hidesDisputed: v.boolean(),
  scopes: v.strictObject(v.entriesFromList(ROUTINE_IDS, v.picklist(SCOPES))),
});

export type ReaderSettings = v.InferOutput<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  textSizePercent: 100,
  showsTranslation: null,
  showsTransliteration: null,
  showsArabic: true,
  hidesDisputed: false,
  scopes: { morning: 'all', evening: 'all', 'after-prayer': 'all', sleep: 'all' },
};
