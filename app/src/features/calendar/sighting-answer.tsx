import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BUTTON_HEIGHT } from '../../ui/tokens/layout';

interface SightingAnswerProps {
  label: string;
  /** Names the date, because "today" and "tomorrow" are ambiguous around midnight. */
  caption: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function SightingAnswer({ label, caption, isSelected, onSelect }: SightingAnswerProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'artworkPanel' : 'onArtwork';
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${caption}`}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.answer, isSelected && styles.selected]}
    >
      <Text weight="medium" color={color} align="center">
        {label}
      </Text>
      <View style={styles.captionRow}>
        {isSelected && <Icon icon={CheckCircleIcon} size={14} weight="fill" color={color} />}
        <Text variant="label" color={color} align="center" scaling="limited" style={styles.caption}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  answer: {
    flexGrow: 1,
    width: hasLargeText ? '100%' : 0,
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.onArtworkAccent,
    backgroundColor: colors.artworkOverlay,
  },
  selected: { backgroundColor: colors.onArtworkAccent },
  captionRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  caption: { flexShrink: 1 },
}));
