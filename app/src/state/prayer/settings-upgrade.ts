import { atom } from 'jotai/vanilla';

import { prayerSettingsSchema } from '../../domain/prayer/prayer-settings';
import { completeUpgrade } from '../../domain/prayer/upgrade-prayer-settings';
import { locationAtom } from '../location/location';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';

/** The method and madhab that an upgrade replaced, until the user answers the notice about it. */
export const replacedDefaultsAtom = createStoredAtom({
  key: 'replacedPrayerDefaults',
  version: 1,
  schema: prayerSettingsSchema.pick({ method: true, madhab: true }).nullable(),
  defaultValue: null,
  isBackedUp: false,
});

/** Completes the upgrade of version 1 settings, stored or restored, once the country is known. */
export const completeUpgradeAtom = atom(null, (get, set) => {
  const settings = get(prayerSettingsAtom);
  const location = get(locationAtom);
  if (!settings.isUpgradePending || location === null) return;
  const { method, madhab } = settings;
  const upgradedSettings = completeUpgrade(settings, location.countryCode);
  set(prayerSettingsAtom, upgradedSettings);
  if (upgradedSettings.method !== method || upgradedSettings.madhab !== madhab) {
    set(replacedDefaultsAtom, { method, madhab });
  }
});
