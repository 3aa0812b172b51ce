import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSecondsUntil } from '../../state/core/use-seconds-until';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';

const ZERO_DURATION = '0:00:00';
/** At a scale of 1. */
const DIGIT_WIDTH = 39;
const COLON_WIDTH = 17;

interface SecondsCountdownProps {
  title: string;
  target: Date;
  /** The size of the digits, relative to the display type. */
  scale: number;
  isSingleLine?: boolean;
}

/** Each character has a fixed width, because the font's digits are proportional and would shift each second. */
export function SecondsCountdown({ title, target, scale, isSingleLine }: SecondsCountdownProps): ReactNode {
  const { formatClockDuration, formatDigits, formatSpokenDuration } = useLocale();
  const seconds = useSecondsUntil(target, useIsFocused());
  // Without its hours, "1:19" would read as 1 hour 19 minutes.
  const duration = formatClockDuration(seconds).padStart(ZERO_DURATION.length, formatDigits(ZERO_DURATION));
  return (
    <View
      accessible
      role="timer"
      aria-label={`${title} ${formatSpokenDuration(Math.ceil(seconds / 60))}`}
      style={isSingleLine && styles.singleLine}
    >
      <Text color="onArtwork" align="center" scaling="limited">
        {title}
      </Text>
      <View style={styles.characters}>
        {[...duration].map((character, index) => (
          <Text
            key={index}
            variant="display"
            scale={scale}
            scaling="none"
            color="onArtwork"
            align="center"
            style={{ width: Math.round((character === ':' ? COLON_WIDTH : DIGIT_WIDTH) * scale) }}
          >
            {character}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  characters: { direction: 'ltr', flexDirection: 'row', justifyContent: 'center' },
});
