import { atom } from 'jotai/vanilla';

import {
  getDefaultPrayerSettings,
  NO_OFFSETS,
  type PrayerSettings,
} from '../../domain/prayer/prayer-settings';
import { prayerSettingsAtom } from '../settings/settings';
import { locationAtom } from './location';
import { unofferedCountryCodeAtom } from './travel';

export interface MethodOffer {
  countryCode: string;
  /** The current settings with the country's method. Offsets belong to one method, so they are cleared. */
  settings: PrayerSettings;
}

export const methodOfferAtom = atom((get): MethodOffer | null => {
  const countryCode = get(unofferedCountryCodeAtom);
  if (countryCode !== get(locationAtom)?.countryCode) return null;
  const currentSettings = get(prayerSettingsAtom);
  const { method } = getDefaultPrayerSettings(countryCode);
  return method === currentSettings.method
    ? null
    : { countryCode, settings: { ...currentSettings, method, offsets: NO_OFFSETS } };
});

export const answerMethodOfferAtom = atom(null, (get, set, isAccepted: boolean) => {
  const offer = get(methodOfferAtom);
  if (offer && isAccepted) set(prayerSettingsAtom, offer.settings);
  set(unofferedCountryCodeAtom, null);
});
