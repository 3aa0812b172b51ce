import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSecondsUntil } from '../../state/core/use-seconds-until';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';

const ZERO_DURATION = '0:00:00';

/** Each character has a fixed width, because the font's digits are proportional and would shift each second. */
export function SecondsCountdown({ title, target }: { title: string; target: Date }): ReactNode {
  const { formatClockDuration, formatDigits, formatSpokenDuration } = useLocale();
  const styles = useStyles();
  const seconds = useSecondsUntil(target, useIsFocused());
  // Without its hours, "1:19" would read as 1 hour 19 minutes.
  const duration = formatClockDuration(seconds).padStart(ZERO_DURATION.length, formatDigits(ZERO_DURATION));
  return (
    <View accessible role="timer" aria-label={`${title} ${formatSpokenDuration(Math.ceil(seconds / 60))}`}>
      <Text color="onArtwork" align="center">
        {title}
      </Text>
      <View style={styles.characters}>
        {[...duration].map((character, index) => (
          <Text
            key={index}
            variant="display"
            scale={0.7}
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

const useStyles = createStylesHook(() => ({
  characters: { direction: 'ltr', flexDirection: 'row', justifyContent: 'center' },
  digit: { width: 27 },
  colon: { width: 12 },
}));
