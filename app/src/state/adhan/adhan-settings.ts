import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { ADHAN_VOICES } from '@remembrance/content/media/media-manifest';
import { atom } from 'jotai/vanilla';

import {
  adhanSettingsSchema,
  DEFAULT_ADHAN_SETTINGS,
  migrateAdhanSettings,
  NEW_INSTALL_ADHAN_SETTINGS,
  type AdhanMode,
  type AdhanSetting,
} from '../../domain/adhan/adhan-settings';
import { resolveVoice } from '../../domain/adhan/adhan-voices';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { onboardingStepAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const adhanSettingsAtom = createStoredAtom({
  key: 'adhanSettings',
  version: 2,
  schema: adhanSettingsSchema,
  defaultValue: DEFAULT_ADHAN_SETTINGS,
  migrate: migrateAdhanSettings,
  isBackedUp: true,
});

/** Acts once a first launch has passed its language step, where a backup can be restored instead. */
export const storeNewInstallDefaultsAtom = atom(null, (get, set) => {
  const step = get(onboardingStepAtom);
  if (step !== 'language' && step !== 'complete' && !get(adhanSettingsAtom.isStoredAtom))
    set(adhanSettingsAtom, NEW_INSTALL_ADHAN_SETTINGS);
});

export const updateAdhanSettingAtom = atom(
  null,
  (_get, set, prayer: PrayerName, changes: Partial<AdhanSetting>) =>
    set(adhanSettingsAtom, (settings) => ({ ...settings, [prayer]: { ...settings[prayer], ...changes } })),
);

export const setAllAdhanModesAtom = atom(null, (_get, set, mode: AdhanMode) => {
  for (const prayer of PRAYER_NAMES) set(updateAdhanSettingAtom, prayer, { mode });
});

/** Empty in a development build without imported recordings. */
export const bundledVoicesAtom = atom((get) => {
  const { fileNames } = get(servicesAtom).bundledSounds;
  return ADHAN_VOICES.filter(({ id }) => fileNames.includes(getAdhanFileNames(id).full));
});

/** The voice that a prayer plays, or null if the build has none. */
export const getPrayerVoiceAtom = createAtomFamily((prayer: PrayerName) =>
  atom((get) => resolveVoice(prayer, get(adhanSettingsAtom)[prayer].voiceId, get(bundledVoicesAtom))),
);
