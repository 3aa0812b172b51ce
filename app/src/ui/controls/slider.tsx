import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { MIN_TARGET_SIZE } from '../tokens/layout';

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  valueText: string;
  /** The position of the thumb, from 0 to 1. */
  fraction: number;
  /** The slider ignores the direction of the layout. */
  isRightToLeft?: boolean;
  color?: ColorName;
  trackColor?: ColorName;
  /** Called with the touched fraction during a drag, and with null after it. */
  onDrag: (fraction: number | null) => void;
  /** Called when a touch ends. */
  onChange: (fraction: number) => void;
  /** Called by a screen reader. */
  onStep: (offset: 1 | -1) => void;
}

export function Slider({
  label,
  valueText,
  fraction,
  isRightToLeft = false,
  color = 'accent',
  trackColor = 'border',
  onDrag,
  onChange,
  onStep,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [isDragging, setIsDragging] = useState(false);
  const leftEdgePageX = useRef(0);

  const getTouchedFraction = ({ nativeEvent }: GestureResponderEvent): number => {
    const fractionFromLeft = Math.min(1, Math.max(0, (nativeEvent.pageX - leftEdgePageX.current) / width));
    return isRightToLeft ? 1 - fractionFromLeft : fractionFromLeft;
  };
  const reportDrag = (draggedFraction: number | null): void => {
    setIsDragging(draggedFraction !== null);
    onDrag(draggedFraction);
  };

  const backgroundColor = colors[color];
  return (
    <View
      accessible
      // iOS gives no adjustable trait to role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdgePageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        reportDrag(getTouchedFraction(event));
        // Keeps Android's ScrollView from taking over the drag.
        return true;
      }}
      onResponderMove={(event) => reportDrag(getTouchedFraction(event))}
      onResponderRelease={(event) => {
        onChange(getTouchedFraction(event));
        reportDrag(null);
      }}
      onResponderTerminate={() => reportDrag(null)}
      style={[styles.target, { direction: isRightToLeft ? 'rtl' : 'ltr' }]}
    >
      <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
        <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor }]} />
        <View style={[styles.thumb, { backgroundColor }, isDragging && styles.draggedThumb]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 4, flexDirection: 'row', alignItems: 'center', borderRadius: 2, pointerEvents: 'none' },
  fill: { height: 4, borderRadius: 2 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
  draggedThumb: { transform: [{ scale: 1.5 }] },
});
