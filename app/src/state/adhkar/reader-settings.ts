import { atom } from 'jotai/vanilla';

import {
  DEFAULT_READER_SETTINGS,
  readerSettingsSchema,
  type ReaderSettings,
} from '../../domain/adhkar/reader-settings';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';

export const storedReaderSettingsAtom = createStoredAtom({
  key: 'adhkarReaderSettings',
  version: 1,
  schema: readerSettingsSchema,
  defaultValue: DEFAULT_READER_SETTINGS,
  isBackedUp: true,
});

/** The stored settings, with the language's default for each one that the user has not chosen. */
export const readerSettingsAtom = atom(
  (get) => {
    const settings = get(storedReaderSettingsAtom);
    const needsTranslation = !get(localeAtom).readsArabic;
    return {
      ...settings,
      showsTranslation: settings.showsTranslation ?? needsTranslation,
      showsTransliteration: settings.showsTransliteration ?? needsTranslation,
    };
  },
  (_get, set, changes: Partial<ReaderSettings>) =>
    set(storedReaderSettingsAtom, (settings) => ({ ...settings, ...changes })),
);
