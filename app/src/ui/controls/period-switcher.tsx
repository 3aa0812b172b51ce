import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '../text/text';
import { IconButton } from './icon-button';

interface PeriodSwitcherProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  /** The direction in which there is no further period. */
  disabledStep?: -1 | 1;
  isOnArtwork?: boolean;
  scaling?: TextProps['scaling'];
}

/** The title of a day or month between previous and next buttons. */
export function PeriodSwitcher({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
  disabledStep,
  isOnArtwork,
  scaling,
}: PeriodSwitcherProps): ReactNode {
  const color = isOnArtwork ? 'onArtwork' : 'text';
  return (
    <View style={styles.switcher}>
      <IconButton
        icon={CaretLeftIcon}
        size={18}
        color={color}
        isDirectional
        label={previousLabel}
        isDisabled={disabledStep === -1}
        isRepeatable
        onPress={() => onStep(-1)}
      />
      <View accessible style={styles.titles}>
        <Text
          variant="headline"
          scale={0.95}
          color={color}
          align="center"
          scaling={scaling}
          aria-live="polite"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color={isOnArtwork ? 'onArtworkSecondary' : 'textSecondary'}
            align="center"
            scaling={scaling}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon={CaretRightIcon}
        size={18}
        color={color}
        isDirectional
        label={nextLabel}
        isDisabled={disabledStep === 1}
        isRepeatable
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
