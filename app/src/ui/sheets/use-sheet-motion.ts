import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, type PanResponderInstance } from 'react-native';

import { useReducedMotion } from '../reduced-motion';
import { MOTION_DURATION_MS } from '../tokens/layout';

const ENTRY_DISTANCE = 160;
const DRAG_START_DISTANCE = 6;
const CLOSE_DISTANCE = 80;

function animateToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: MOTION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in, and calls `onClose` when a view with `dragHandlers` is dragged down. */
export function useSheetMotion(onClose: () => void): {
  translateY: Animated.Value;
  dragHandlers: PanResponderInstance['panHandlers'];
} {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_DISTANCE));
  useEffect(() => {
    if (!isMotionReduced) animateToRest(translateY);
  }, [translateY, isMotionReduced]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        // Modal claims any touch that no descendant claims at its start.
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_event, { dy }) => dy > DRAG_START_DISTANCE,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > CLOSE_DISTANCE) onClose();
          animateToRest(translateY);
        },
      }),
    [translateY, onClose],
  );
  return { translateY, dragHandlers: panResponder.panHandlers };
}
