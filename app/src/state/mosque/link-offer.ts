import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { EMPTY_MOSQUE } from '../../domain/mosque/mosque';
import { getDateRange, matchesSun } from '../../domain/mosque/stored-timetable';
import { createPrayerCalculator } from '../../domain/prayer/calculate-prayer-times';
import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import { PRAYER_TIME_NAMES } from '../../domain/prayer/prayer-times';
import { servicesAtom } from '../core/services';
import { locationAtom } from '../location/location';
import { localeAtom } from '../settings/locale';
import { prayerSettingsAtom } from '../settings/settings';
import { createStoredAtom } from '../storage/stored-atoms';
import { linkMosqueAtom, unlinkedMosquesAtom, type UnlinkedMosque } from './unlinked-mosques';

/** The unlinked places that are no longer offered. A phone that is restored from this one offers them again. */
export const answeredPlaceIdsAtom = createStoredAtom<string[]>({
  key: 'answeredPlaceIds',
  version: 1,
  schema: v.array(v.string()),
  defaultValue: [],
  isBackedUp: false,
  isDeviceOnly: true,
});

/** The unlinked mosques that can be of the current location, and would change its times. */
const candidatesAtom = atom((get): UnlinkedMosque[] => {
  const location = get(locationAtom);
  if (location === null) return [];
  return get(unlinkedMosquesAtom).filter(({ placeId, mosque, offsets }) => {
    if (get(answeredPlaceIdsAtom).includes(placeId)) return false;
    if (mosque === EMPTY_MOSQUE)
      return PRAYER_TIME_NAMES.some((name) => offsets[name] !== get(prayerSettingsAtom).offsets[name]);
    if (getDateRange(mosque.timetable) === null) return true;
    const calculateTimes = createPrayerCalculator(location, getDefaultPrayerSettings(location.countryCode));
    return matchesSun(mosque.timetable, calculateTimes, location.timeZone);
  });
});

/** Only the user can confirm the place: a timetable also matches the sun of a city that is 100 km from its mosque. */
export const linkOfferAtom = atom((get): UnlinkedMosque | undefined => get(candidatesAtom)[0]);

/** One answer covers every candidate, so the user is asked once. My mosque lists the rest. */
export const answerLinkOfferAtom = atom(null, (get, set, isAccepted: boolean) => {
  const candidates = get(candidatesAtom);
  const [offer] = candidates;
  if (offer === undefined) return;
  set(answeredPlaceIdsAtom, (placeIds) => [...placeIds, ...candidates.map(({ placeId }) => placeId)]);
  if (isAccepted) set(linkMosqueAtom, offer);
  else get(servicesAtom).toast.showMessage(get(localeAtom).t('myMosque.unlinked.declined'), 'success');
});
