import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';

import { Icon } from '../../../ui/icons/icon';
import { useReducedMotion } from '../../../ui/reduced-motion';
import { createStylesHook } from '../../../ui/theme';
import { CARD_RADIUS, MOTION_DURATION_MS } from '../../../ui/tokens/layout';

/** A finger that slides less than this during a tap still counts. */
export const DRAG_START_DISTANCE = 24;
export const FINISH_DISTANCE = 80;

/** Lets `children` be dragged to either side, and calls `onFinish` after a drag of FINISH_DISTANCE. */
export function SwipeToFinish({
  onFinish,
  children,
}: {
  onFinish: () => void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const [translateX] = useState(() => new Animated.Value(0));
  const [isDisplaced, setIsDisplaced] = useState(false);

  const { panHandlers } = useMemo(() => {
    const animateToCenter = (): void =>
      Animated.timing(translateX, { toValue: 0, duration, useNativeDriver: true }).start(({ finished }) => {
        if (finished) setIsDisplaced(false);
      });
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(DRAG_START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setIsDisplaced(true),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderRelease: (_event, { dx }) => {
        if (Math.abs(dx) > FINISH_DISTANCE) onFinish();
        animateToCenter();
      },
      onPanResponderTerminate: animateToCenter,
    });
  }, [translateX, duration, onFinish]);

  return (
    <View {...panHandlers}>
      {isDisplaced && (
        <View style={styles.underlay}>
          <Icon icon={CheckCircleIcon} size={32} weight="fill" color="primary" />
          <Icon icon={CheckCircleIcon} size={32} weight="fill" color="primary" />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  underlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 24,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
