import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { hasOffsets, prayerSettingsSchema } from '../../domain/prayer/prayer-settings';
import { completeUpgrade } from '../../domain/prayer/upgrade-prayer-settings';
import { locationAtom } from '../location/location';
import { unofferedCountryCodeAtom } from '../location/travel';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';
import { retainedMethodAtom } from './method-revision';

/** The method and madhab that an upgrade replaced, until the user answers the notice about it. */
export const replacedDefaultsAtom = createStoredAtom({
  key: 'replacedPrayerDefaults',
  version: 1,
  schema: v.nullable(v.pick(prayerSettingsSchema, ['method', 'madhab'])),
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
  if (upgradedSettings.method === method) set(retainedMethodAtom, method);
  if (upgradedSettings.method !== method || upgradedSettings.madhab !== madhab) {
    set(replacedDefaultsAtom, { method, madhab });
  } else if (method === 'MWL' && hasOffsets(settings)) {
    // Offsets keep the old default in place, so the country's own method is only offered.
    set(unofferedCountryCodeAtom, location.countryCode);
  }
});

/** Null once the user has answered the notice or chosen a method. */
export const upgradeNoticeAtom = atom((get) =>
  get(prayerSettingsAtom).methodSource === 'country' ? get(replacedDefaultsAtom) : null,
);

/** Declining makes the replaced method and madhab the user's own choice. */
export const answerUpgradeNoticeAtom = atom(null, (get, set, isAccepted: boolean) => {
  const replacedDefaults = get(upgradeNoticeAtom);
  if (replacedDefaults && !isAccepted) set(updatePrayerSettingsAtom, replacedDefaults);
  set(replacedDefaultsAtom, null);
});
