import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { clampNumber } from '../../domain/math/clamp-number';

/** Bounds each reduction, because a step of one line can be far smaller or larger than its estimate. */
const SHRINK_FACTOR_RANGE = { min: 0.8, max: 0.97 };

interface FittedBoxProps {
  width: number;
  height: number;
  maxScale: number;
  children: (scale: number) => ReactNode;
}

/**
 * Centers its content at the largest scale at which it fits, found by measuring the real layout. The content
 * is invisible until then. It only shrinks, so give the box a new `key` when its size or content changes.
 */
export function FittedBox({ width, height, maxScale, children }: FittedBoxProps): ReactNode {
  const [scale, setScale] = useState(maxScale);
  const [isFitted, setIsFitted] = useState(false);

  const fitContent = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    setIsFitted(layout.height <= height);
    if (layout.height <= height) return;
    // The height of wrapped text grows with the square of its scale.
    const estimate = Math.sqrt(height / layout.height);
    setScale(scale * clampNumber(estimate, SHRINK_FACTOR_RANGE.min, SHRINK_FACTOR_RANGE.max));
  };

  return (
    <View style={[styles.box, { width, height }]}>
      {/* The key forces a layout event even when rounding leaves the height unchanged. */}
      <View
        key={scale}
        testID="fitted-content"
        onLayout={fitContent}
        style={[styles.content, !isFitted && styles.invisible]}
      >
        {children(scale)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  // Yoga limits text in normal flow to its parent's height, so it would be truncated and appear to fit.
  content: { position: 'absolute', width: '100%' },
  invisible: { opacity: 0 },
});
