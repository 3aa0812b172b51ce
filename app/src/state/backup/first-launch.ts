import { atom } from 'jotai/vanilla';

import { onboardingStepAtom } from '../settings/settings';

/** Until the first launch is complete, there is nothing to back up, so an empty account stays empty. */
export const isFirstLaunchAtom = atom((get) => get(onboardingStepAtom) !== 'complete');
