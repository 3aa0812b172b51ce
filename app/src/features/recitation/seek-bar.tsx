import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { positionSecondsAtom } from '../../state/recitation/playback';
import { seekRecitationAtom, skipPositionAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { Slider } from '../../ui/controls/slider';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';

/** Shows the position, and seeks when a touch on it ends. It runs left to right in both languages. */
export function SeekBar({ durationMs }: { durationMs: number }): ReactNode {
  const { t, formatClockDuration } = useLocale();
  const styles = useStyles();
  const positionSeconds = useAtomValue(positionSecondsAtom);
  const seekRecitation = useSetAtom(seekRecitationAtom);
  const skipPosition = useSetAtom(skipPositionAtom);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);

  const shownMs =
    draggedFraction === null ? Math.min(positionSeconds * 1000, durationMs) : draggedFraction * durationMs;
  const position = formatClockDuration(shownMs / 1000);
  const duration = formatClockDuration(durationMs / 1000);
  return (
    <View style={styles.container}>
      <Slider
        label={t('player.position')}
        valueText={t('player.positionValue', { position, duration })}
        fraction={shownMs / Math.max(durationMs, 1)}
        color="onArtworkAccent"
        trackColor="artworkOverlay"
        onDrag={setDraggedFraction}
        onChange={(fraction) => seekRecitation(fraction * durationMs)}
        onStep={skipPosition}
      />
      <View aria-hidden style={styles.times}>
        {[position, duration].map((time, index) => (
          <Text key={index} variant="caption" color="onArtworkSecondary">
            {time}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  container: { direction: 'ltr', paddingHorizontal: 8 },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
}));
