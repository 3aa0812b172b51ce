import { atom } from 'jotai/vanilla';

import {
  DEFAULT_READER_SETTINGS,
  migrateReaderSettings,
  readerSettingsSchema,
  type ReaderSettings,
} from '../../domain/quran/reader-settings';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';

export const readerSettingsAtom = createStoredAtom({
  key: 'quranReaderSettings',
  version: 2,
  migrate: migrateReaderSettings,
  schema: readerSettingsSchema,
  defaultValue: DEFAULT_READER_SETTINGS,
  isBackedUp: true,
});

export const updateReaderSettingsAtom = atom(null, (_get, set, changes: Partial<ReaderSettings>) =>
  set(readerSettingsAtom, (settings) => ({ ...settings, ...changes })),
);

export const showsTranslationAtom = atom(
  (get) => get(readerSettingsAtom).showsTranslation ?? !get(localeAtom).readsArabic,
);
