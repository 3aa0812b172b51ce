import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;
/** In points. Less than half of the smallest target, so that quick taps on adjacent controls both act. */
const DOUBLE_TAP_RADIUS = 20;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  timestamp: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

/** Shared by all controls, because a tap can move another control to its position. */
let lastAcceptedTap: Tap | null = null;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/** Wraps `onPress` to skip the second tap of a double tap, unless `isRepeatable` and both hit this control. */
export function useDoubleTapFilter(
  onPress: PressHandler | null | undefined,
  { isRepeatable = false } = {},
): PressHandler {
  const controlId = useId();
  return (event) => {
    const { pageX, pageY } = event.nativeEvent;
    // A press from a screen reader or a keyboard has no position.
    if (pageX || pageY) {
      const tap = { controlId, x: pageX, y: pageY, timestamp: event.timeStamp };
      const mayRepeat = isRepeatable && lastAcceptedTap?.controlId === controlId;
      if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap) && !mayRepeat) return;
      lastAcceptedTap = tap;
    }
    onPress?.(event);
  };
}
