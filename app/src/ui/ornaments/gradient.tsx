import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GradientProps {
  colors: readonly string[];
  /** From 0 to 1, one per color. The default is even spacing. */
  offsets?: readonly number[];
  /** The direction, clockwise from upward. The default is downward. */
  angleDegrees?: number;
}

/** Returns a `backgroundImage`. */
export function createGradient({ colors, offsets, angleDegrees = 180 }: GradientProps): string {
  const stops = colors.map(
    (color, index) => `${color} ${Math.round(100 * (offsets?.[index] ?? index / (colors.length - 1)))}%`,
  );
  return `linear-gradient(${angleDegrees}deg, ${stops.join(', ')})`;
}

/** Fills its parent with a linear gradient. */
export function Gradient(props: GradientProps): ReactNode {
  return <View style={[styles.fill, { backgroundImage: createGradient(props) }]} />;
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
