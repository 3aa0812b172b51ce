import { atom } from 'jotai/vanilla';

import { listRegionalMethods } from '../../domain/prayer/country-methods';
import { locationAtom } from '../location/location';
import { ONBOARDING_STEPS, onboardingStepAtom, type OnboardingStep } from './settings';

/** The steps for the current location. The choice of times appears only where mosques disagree. */
export const onboardingStepsAtom = atom((get): OnboardingStep[] => {
  const hasAlternatives = listRegionalMethods(get(locationAtom)?.countryCode ?? '').length > 1;
  return ONBOARDING_STEPS.filter((step) => step !== 'times' || hasAlternatives);
});

/** Takes the completed step, so that completing it twice skips nothing. */
export const completeOnboardingStepAtom = atom(null, (get, set, completedStep: OnboardingStep) => {
  const steps = get(onboardingStepsAtom);
  set(onboardingStepAtom, steps[steps.indexOf(completedStep) + 1] ?? 'complete');
});

export const returnFromOnboardingStepAtom = atom(null, (get, set, currentStep: OnboardingStep) => {
  const steps = get(onboardingStepsAtom);
  set(onboardingStepAtom, steps[steps.indexOf(currentStep) - 1] ?? 'language');
});
