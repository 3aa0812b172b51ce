import { atom } from 'jotai/vanilla';

import {
  DEFAULT_MUSHAF_SETTINGS,
  mushafSettingsSchema,
  type MushafSettings,
} from '../../domain/quran/mushaf-settings';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { readerSettingsAtom } from './reader-settings';

export const mushafSettingsAtom = createStoredAtom({
  key: 'quranMushafSettings',
  version: 1,
  schema: mushafSettingsSchema,
  defaultValue: DEFAULT_MUSHAF_SETTINGS,
  isBackedUp: true,
});

export const updateMushafSettingsAtom = atom(null, (_get, set, changes: Partial<MushafSettings>) =>
  set(mushafSettingsAtom, (settings) => ({ ...settings, ...changes })),
);

export const mushafIdAtom = atom((get) => get(mushafSettingsAtom).editionId);

/** Until the user chooses a layout, readers of Arabic get the mushaf. */
export const readerModeAtom = atom(
  (get) => get(readerSettingsAtom).mode ?? (get(localeAtom).readsArabic ? 'mushaf' : 'verses'),
);
