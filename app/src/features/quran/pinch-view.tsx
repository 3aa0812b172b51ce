import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

import { scalePercent, type PercentRange } from '../../domain/quran/mushaf-settings';

interface PinchViewProps {
  percent: number;
  range: PercentRange;
  onChange: (percent: number) => void;
  children: ReactNode;
}

/** Scales `children` during a pinch, and then reports the size at which they are to be laid out again. */
export function PinchView({ percent, range, onChange, children }: PinchViewProps): ReactNode {
  const [previewScale] = useState(() => new Animated.Value(1));
  const gesture = usePinchGesture({
    testID: 'reader-pinch',
    disableReanimated: true,
    onUpdate: ({ scale }) =>
      previewScale.setValue(scalePercent(percent, scale, { ...range, step: 1 }) / percent),
    onDeactivate: ({ scale }) => {
      previewScale.setValue(1);
      onChange(scalePercent(percent, scale, range));
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, { transform: [{ scale: previewScale }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'right top' },
});
