import { useFocusEffect } from '@react-navigation/native';
import { useSetAtom } from 'jotai/react';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { ONBOARDING_STEPS, onboardingStepAtom, type OnboardingStep } from '../../state/settings/settings';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text/text';
import { GAP, MIN_TARGET_SIZE, ROW_HEIGHT } from '../../ui/tokens/layout';
import { StepIndicator } from './step-indicator';

/** The frame of an optional step, with its back and skip buttons. */
export function StepScreen({ step, children }: { step: OnboardingStep; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const setStep = useSetAtom(onboardingStepAtom);
  const previousStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) - 1] ?? step;
  const nextStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + 1] ?? 'complete';

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [setStep, previousStep]),
  );

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton
            icon={CaretLeftIcon}
            isDirectional
            label={t('common.back')}
            onPress={() => setStep(previousStep)}
          />
        </View>
        <StepIndicator step={step} />
        <View style={styles.side}>
          <Touchable onPress={() => setStep(nextStep)} style={styles.skipButton}>
            <Text weight="medium" color="primary" scaling="limited">
              {t('common.notNow')}
            </Text>
          </Touchable>
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  side: { flex: 1 },
  skipButton: {
    alignSelf: 'flex-end',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GAP,
  },
});
