import { atom } from 'jotai/vanilla';

import {
  DEFAULT_MUSHAF_ID,
  DEFAULT_MUSHAF_SETTINGS,
  mushafSettingsSchema,
  type MushafSettings,
} from '../../domain/quran/mushaf-settings';
import { getEditionStatusAtom } from '../editions/edition-files';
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

/** The chosen edition, or the default if the choice is neither on the phone nor being downloaded now. */
export const mushafIdAtom = atom((get) => {
  const { editionId } = get(mushafSettingsAtom);
  if (editionId === DEFAULT_MUSHAF_ID) return editionId;
  const status = get(getEditionStatusAtom(editionId));
  return ['remote', 'notOffered', 'waitingForWifi'].includes(status) ? DEFAULT_MUSHAF_ID : editionId;
});

export const readerModeAtom = atom(
  (get) => get(readerSettingsAtom).mode ?? (get(localeAtom).readsArabic ? 'mushaf' : 'verses'),
);
