import { atom } from 'jotai/vanilla';

import { locationAtom } from '../location/location';
import { onboardingStepAtom } from '../settings/settings';

/** Until the first launch is complete, there is nothing to back up, so an empty account stays empty. */
export const isFirstLaunchAtom = atom((get) => get(onboardingStepAtom) !== 'complete');

/** Moves the first launch past the steps whose answers a restore has supplied. */
export const skipRestoredStepsAtom = atom(null, (get, set) => {
  if (get(isFirstLaunchAtom))
    set(onboardingStepAtom, get(locationAtom) === null ? 'location' : 'notifications');
});
