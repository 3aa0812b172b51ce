import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { scalePercent, type PercentRange } from '../../domain/quran/mushaf-settings';

interface PinchViewProps {
  percent: number;
  range: PercentRange;
  onChange: (percent: number) => void;
  children: ReactNode;
}

/** Returns the distance between the first two touches, or 0 if there is only one. */
function measureSpan({ nativeEvent }: GestureResponderEvent): number {
  const [first, second] = nativeEvent.touches;
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}

/**
 * Scales `children` during a pinch, and then reports the size at which they are to be laid out again.
 * It uses the responder system, because react-native-gesture-handler loads and starts Reanimated.
 */
export function PinchView({ percent, range, onChange, children }: PinchViewProps): ReactNode {
  const [previewScale, setPreviewScale] = useState(1);
  const pinchRef = useRef({ startSpan: 0, scale: 1 });

  const startPinch = (event: GestureResponderEvent): boolean => {
    pinchRef.current = { startSpan: measureSpan(event), scale: 1 };
    // True prevents a native scroll view from taking the touches on Android.
    return true;
  };
  const updatePinch = (event: GestureResponderEvent): void => {
    const span = measureSpan(event);
    if (span === 0) return;
    const scale = span / pinchRef.current.startSpan;
    pinchRef.current.scale = scale;
    setPreviewScale(scalePercent(percent, scale, { ...range, step: 1 }) / percent);
  };
  const endPinch = (): void => {
    setPreviewScale(1);
    onChange(scalePercent(percent, pinchRef.current.scale, range));
  };

  return (
    <View
      testID="reader-pinch"
      collapsable={false}
      style={styles.viewport}
      onStartShouldSetResponderCapture={(event) => measureSpan(event) > 0}
      onResponderGrant={startPinch}
      onResponderMove={updatePinch}
      onResponderTerminationRequest={() => false}
      onResponderRelease={endPinch}
      onResponderTerminate={endPinch}
    >
      <View style={[styles.content, { transform: [{ scale: previewScale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'right top' },
});
