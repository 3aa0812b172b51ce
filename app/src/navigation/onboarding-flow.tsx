import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { NotificationsStep } from '../features/alerts/notifications-step';
import { LocationStep } from '../features/location/location-step';
import { LanguageStep } from '../features/onboarding/language-step';
import { StepScreen } from '../features/onboarding/step-screen';
import { TimesStep } from '../features/onboarding/times-step';
import { locationAtom } from '../state/location/location';
import { completeOnboardingStepAtom } from '../state/settings/onboarding';
import type { OnboardingStep } from '../state/settings/settings';

export function OnboardingFlow({ step }: { step: OnboardingStep }): ReactNode {
  const location = useAtomValue(locationAtom);
  const completeStep = useSetAtom(completeOnboardingStepAtom);
  if (step === 'language') return <LanguageStep onComplete={() => completeStep(step)} />;
  if (step === 'times' && location)
    return <TimesStep location={location} onComplete={() => completeStep(step)} />;
  if (step === 'notifications') {
    return (
      <StepScreen step={step}>
        <NotificationsStep onComplete={() => completeStep(step)} />
      </StepScreen>
    );
  }
  return (
    <StepScreen step="location">
      <LocationStep onComplete={() => completeStep('location')} />
    </StepScreen>
  );
}
