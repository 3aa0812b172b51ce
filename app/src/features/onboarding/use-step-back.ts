import { useFocusEffect } from '@react-navigation/native';
import { useSetAtom } from 'jotai/react';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { returnFromOnboardingStepAtom } from '../../state/settings/onboarding';
import type { OnboardingStep } from '../../state/settings/settings';

/** Returns a function that opens the step before `step`, and binds Android's back button to it. */
export function useStepBack(step: OnboardingStep): () => void {
  const returnFromStep = useSetAtom(returnFromOnboardingStepAtom);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        returnFromStep(step);
        return true;
      });
      return () => subscription.remove();
    }, [returnFromStep, step]),
  );
  return () => returnFromStep(step);
}
