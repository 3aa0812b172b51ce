import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';

/** Fills its parent with the gradient or pattern that `renderPaint` defines under `paintId`. */
export function SvgFill({ renderPaint }: { renderPaint: (paintId: string) => ReactNode }): ReactNode {
  const paintId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>{renderPaint(paintId)}</Defs>
        <Rect width="100%" height="100%" fill={`url(#${paintId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
