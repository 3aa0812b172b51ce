import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/text';
import { createStylesHook, useTheme } from '../theme';
import { MIN_TARGET_SIZE } from '../tokens/layout';
import { IconButton } from './icon-button';
import { Touchable } from './touchable';

export interface StepperProps {
  /** Names the value for screen readers. The buttons are "Decrease: <label>" and "Increase: <label>". */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Makes the value a button. */
  onValuePress?: () => void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onValuePress,
}: StepperProps): ReactNode {
  const { labels } = useTheme();
  const styles = useStyles();
  const valueElement = (
    <Text weight="medium" align="center" aria-live="polite" style={styles.value}>
      {valueText}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        size={18}
        weight="bold"
        color="primary"
        label={`${labels.decrease}: ${label}`}
        isDisabled={value <= min}
        isRepeatable
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {onValuePress ? (
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={() => onValuePress()}
          style={styles.valueButton}
        >
          {valueElement}
        </Touchable>
      ) : (
        valueElement
      )}
      <IconButton
        icon={PlusIcon}
        size={18}
        weight="bold"
        color="primary"
        label={`${labels.increase}: ${label}`}
        isDisabled={value >= max}
        isRepeatable
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
  value: { minWidth: 52 * textScale },
  valueButton: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: 14,
    marginHorizontal: -4,
    borderWidth: 4,
    borderColor: colors.primaryContainer,
    backgroundColor: colors.surface,
  },
}));
