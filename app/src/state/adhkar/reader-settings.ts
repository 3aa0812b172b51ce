import type { CategoryId } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';

import { isRoutineId, type RoutineId } from '../../domain/adhkar/categories';
import {
  DEFAULT_READER_SETTINGS,
  readerSettingsSchema,
  type ReaderSettings,
  type Scope,
} from '../../domain/adhkar/reader-settings';
import { isRecord } from '../../domain/storage/stored-format';
import { createAtomFamily } from '../core/atom-family';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';

export const storedReaderSettingsAtom = createStoredAtom({
  key: 'adhkarReaderSettings',
  version: 2,
  schema: readerSettingsSchema,
  defaultValue: DEFAULT_READER_SETTINGS,
  // Version 1 has no showsArabic, hidesDisputed or scopes.
  migrate: (settings) => (isRecord(settings) ? { ...DEFAULT_READER_SETTINGS, ...settings } : settings),
  isBackedUp: true,
});

/** The stored settings, with the language's default for each one that the user has not chosen. */
export const readerSettingsAtom = atom(
  (get) => {
    const settings = get(storedReaderSettingsAtom);
    const { readsArabic, isRightToLeft } = get(localeAtom);
    const showsTranslation = settings.showsTranslation ?? !readsArabic;
    // Every right-to-left language of the app is written in Arabic letters.
    const showsTransliteration = settings.showsTransliteration ?? !isRightToLeft;
    const showsArabic = settings.showsArabic || !(showsTranslation || showsTransliteration);
    return { ...settings, showsArabic, showsTranslation, showsTransliteration };
  },
  (_get, set, changes: Partial<ReaderSettings>) =>
    set(storedReaderSettingsAtom, (settings) => ({ ...settings, ...changes })),
);

export const hidesDisputedAtom = atom((get) => get(storedReaderSettingsAtom).hidesDisputed);

export const getScopeAtom = createAtomFamily((categoryId: CategoryId) =>
  atom((get): Scope => (isRoutineId(categoryId) ? get(storedReaderSettingsAtom).scopes[categoryId] : 'all')),
);

export const selectScopeAtom = atom(null, (get, set, routineId: RoutineId, scope: Scope) =>
  set(readerSettingsAtom, { scopes: { ...get(storedReaderSettingsAtom).scopes, [routineId]: scope } }),
);
