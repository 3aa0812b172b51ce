import { useMemo, useState } from 'react';
import { Animated, PanResponder, type PanResponderInstance } from 'react-native';

import { useReducedMotion } from '../../ui/reduced-motion';
import { useTheme } from '../../ui/theme';
import { MOTION_DURATION_MS } from '../../ui/tokens/layout';

const DRAG_START_DISTANCE = 8;
const STEP_DISTANCE = 56;
const STEP_VELOCITY = 0.4;
const FADE_DISTANCE = 160;

interface CardSwipe {
  swipeHandlers: PanResponderInstance['panHandlers'];
  translateX: Animated.Value;
  opacity: ReturnType<Animated.Value['interpolate']>;
}

/**
 * Calls `onStep` with 1 for a swipe to the next card and -1 for the previous one. It uses screen coordinates,
 * because the offsets of a horizontal list differ between iOS and Android in a right-to-left layout.
 */
export function useCardSwipe(onStep: (step: number) => void): CardSwipe {
  const { isRightToLeft } = useTheme();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const [translateX] = useState(() => new Animated.Value(0));

  return useMemo(() => {
    const animateToCenter = (): void =>
      Animated.timing(translateX, { toValue: 0, duration, useNativeDriver: true }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(DRAG_START_DISTANCE, Math.abs(dy)),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderRelease: (_event, { dx, vx }) => {
        if (Math.abs(dx) > STEP_DISTANCE || Math.sign(dx) * vx > STEP_VELOCITY) {
          onStep(Math.sign(dx) * (isRightToLeft ? 1 : -1));
          translateX.setValue(-Math.sign(dx) * FADE_DISTANCE);
        }
        animateToCenter();
      },
      onPanResponderTerminate: animateToCenter,
    });
    const opacity = translateX.interpolate({
      inputRange: [-FADE_DISTANCE, 0, FADE_DISTANCE],
      outputRange: [0, 1, 0],
      extrapolate: 'clamp',
    });
    return { swipeHandlers: panHandlers, translateX, opacity };
  }, [translateX, duration, isRightToLeft, onStep]);
}
