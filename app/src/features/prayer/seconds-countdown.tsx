import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSecondsUntil } from '../../state/core/use-seconds-until';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';

const ZERO_DURATION = '0:00:00';

/** Each character has a fixed width, because the font's digits are proportional and would shift each second. */
export function SecondsCountdown({ title, target }: { title: string; target: Date }): ReactNode {
  const { formatClockDuration, formatDigits, formatSpokenDuration } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const seconds = useSecondsUntil(target, useIsFocused());
  // Without its hours, "1:19" would read as 1 hour 19 minutes.
  const duration = formatClockDuration(seconds).padStart(ZERO_DURATION.length, formatDigits(ZERO_DURATION));
  return (
    <View
      accessible
      role="timer"
      aria-label={`${title} ${formatSpokenDuration(Math.ceil(seconds / 60))}`}
      style={hasLargeText && styles.singleLine}
    >
      <Text color="onArtwork" align="center" scaling="limited">
        {title}
      </Text>
      <View style={styles.characters}>
        {[...duration].map((character, index) => (
          <Text
            key={index}
            variant="display"
            scale={hasLargeText ? 0.5 : 0.7}
            scaling="none"
            color="onArtwork"
            align="center"
            style={character === ':' ? styles.colon : styles.digit}
          >
            {character}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  characters: { direction: 'ltr', flexDirection: 'row', justifyContent: 'center' },
  digit: { width: hasLargeText ? 20 : 27 },
  colon: { width: hasLargeText ? 9 : 12 },
}));
