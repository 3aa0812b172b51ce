import { useSetAtom } from 'jotai/react';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { completeOnboardingStepAtom } from '../../state/settings/onboarding';
import type { OnboardingStep } from '../../state/settings/settings';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text/text';
import { GAP, MIN_TARGET_SIZE, ROW_HEIGHT } from '../../ui/tokens/layout';
import { StepIndicator } from './step-indicator';
import { useStepBack } from './use-step-back';

/** The frame of an optional step, with its back and skip buttons. */
export function StepScreen({ step, children }: { step: OnboardingStep; children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const goBack = useStepBack(step);
  const completeStep = useSetAtom(completeOnboardingStepAtom);
  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton icon={CaretLeftIcon} isDirectional label={t('common.back')} onPress={goBack} />
        </View>
        <StepIndicator step={step} />
        <View style={styles.side}>
          <Touchable onPress={() => completeStep(step)} style={styles.skipButton}>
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
