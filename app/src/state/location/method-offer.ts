import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { applyCountryDefaults, NO_OFFSETS, type PrayerSettings } from '../../domain/prayer/prayer-settings';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';
import { locationAtom } from './location';
import { unofferedCountryCodeAtom } from './travel';

export interface MethodOffer {
  countryCode: string;
  /** The current settings with the country's defaults. Offsets belong to one method, so they are cleared. */
  settings: PrayerSettings;
}

/** The countries whose method the user has declined. They can come from GPS. */
export const declinedCountryCodesAtom = createStoredAtom<string[]>({
  key: 'declinedMethodCountryCodes',
  version: 1,
  schema: v.array(v.string()),
  defaultValue: [],
  isBackedUp: false,
  isDeviceOnly: true,
});

export const methodOfferAtom = atom((get): MethodOffer | null => {
  const countryCode = get(unofferedCountryCodeAtom);
  if (countryCode !== get(locationAtom)?.countryCode) return null;
  if (get(declinedCountryCodesAtom).includes(countryCode)) return null;
  const currentSettings = get(prayerSettingsAtom);
  const settings = applyCountryDefaults(
    { ...currentSettings, methodSource: 'country', offsets: NO_OFFSETS },
    countryCode,
  );
  return settings.method === currentSettings.method ? null : { countryCode, settings };
});

export const answerMethodOfferAtom = atom(null, (get, set, isAccepted: boolean) => {
  const offer = get(methodOfferAtom);
  if (offer === null) return;
  if (isAccepted) set(prayerSettingsAtom, offer.settings);
  else set(declinedCountryCodesAtom, (countryCodes) => [...countryCodes, offer.countryCode]);
  set(unofferedCountryCodeAtom, null);
});
