import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { NotificationsStep } from '../features/alerts/notifications-step';
import { LocationStep } from '../features/location/location-step';
import { LanguageStep } from '../features/onboarding/language-step';
import { StepScreen } from '../features/onboarding/step-screen';
import { locationAtom } from '../state/location/location';
import { onboardingStepAtom, type OnboardingStep } from '../state/settings/settings';

export function OnboardingFlow({ step }: { step: OnboardingStep }): ReactNode {
  const setStep = useSetAtom(onboardingStepAtom);
  // A backup restored from the language step can supply the location.
  const hasLocation = useAtomValue(locationAtom) !== null;
  if (step === 'language')
    return <LanguageStep onComplete={() => setStep(hasLocation ? 'notifications' : 'location')} />;
  return (
    <StepScreen step={step}>
      {step === 'location' ? (
        <LocationStep onComplete={() => setStep('notifications')} />
      ) : (
        <NotificationsStep onComplete={() => setStep('complete')} />
      )}
    </StepScreen>
  );
}
