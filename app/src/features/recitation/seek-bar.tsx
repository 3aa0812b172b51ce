import { useAtomValue, useSetAtom } from 'jotai/react';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { positionSecondsAtom, seekRecitationAtom } from '../../state/recitation/playback';
import { skipPositionAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TARGET_SIZE } from '../../ui/tokens/layout';

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the position, and seeks when a touch on it ends. It runs left to right in both languages. */
export function SeekBar({ durationMs }: { durationMs: number }): ReactNode {
  const { t, formatClockDuration } = useLocale();
  const styles = useStyles();
  const positionSeconds = useAtomValue(positionSecondsAtom);
  const seekRecitation = useSetAtom(seekRecitationAtom);
  const skipPosition = useSetAtom(skipPositionAtom);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const [width, setWidth] = useState(1);
  const leftEdgePageX = useRef(0);

  const getTouchedMs = ({ nativeEvent }: GestureResponderEvent): number =>
    durationMs * Math.min(1, Math.max(0, (nativeEvent.pageX - leftEdgePageX.current) / width));

  const shownMs = Math.min(draggedMs ?? positionSeconds * 1000, durationMs);
  const position = formatClockDuration(shownMs / 1000);
  const duration = formatClockDuration(durationMs / 1000);
  return (
    <View style={styles.container}>
      <View
        accessible
        // iOS gives no adjustable trait to role="slider".
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuetext={t('player.positionValue', { position, duration })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          skipPosition(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdgePageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedMs(getTouchedMs(event));
          // Keeps Android's ScrollView from taking over the drag.
          return true;
        }}
        onResponderMove={(event) => setDraggedMs(getTouchedMs(event))}
        onResponderRelease={(event) => {
          seekRecitation(getTouchedMs(event));
          setDraggedMs(null);
        }}
        onResponderTerminate={() => setDraggedMs(null)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * shownMs) / Math.max(durationMs, 1)}%` }]} />
          <View style={[styles.thumb, draggedMs !== null && styles.draggedThumb]} />
        </View>
      </View>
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

const useStyles = createStylesHook(({ colors }) => ({
  container: { direction: 'ltr', paddingHorizontal: 8 },
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 2,
    backgroundColor: colors.artworkOverlay,
    pointerEvents: 'none',
  },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.onArtworkAccent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onArtworkAccent,
  },
  draggedThumb: { transform: [{ scale: 1.5 }] },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
}));
