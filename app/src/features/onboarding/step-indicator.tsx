import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { onboardingStepsAtom } from '../../state/settings/onboarding';
import type { OnboardingStep } from '../../state/settings/settings';
import { createStylesHook } from '../../ui/theme';

export function StepIndicator({
  step,
  isOnArtwork,
}: {
  step: OnboardingStep;
  isOnArtwork?: boolean;
}): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const steps = useAtomValue(onboardingStepsAtom);
  const label = t('onboarding.step', {
    step: steps.indexOf(step) + 1,
    total: steps.length,
  });
  const currentDotStyle = [styles.currentDot, isOnArtwork && styles.currentDotOnArtwork];
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {steps.map((name) => (
        <View key={name} style={[styles.dot, name === step && currentDotStyle]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: 4 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.outline },
  currentDot: { width: 22, backgroundColor: colors.primary },
  currentDotOnArtwork: { backgroundColor: colors.onArtwork },
}));
