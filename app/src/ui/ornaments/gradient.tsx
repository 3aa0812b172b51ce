import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import { SvgFill } from './svg-fill';

interface GradientProps {
  /** Opaque colors. */
  colors: readonly string[];
  /** From 0 to 1, one per color. The default is even spacing. */
  offsets?: readonly number[];
  /** The end point in fractions of the parent's size; the start is the top left corner. */
  end?: { x: number; y: number };
}

/** Fills its parent with a linear gradient, from top to bottom by default. */
export function Gradient({ colors, offsets, end = { x: 0, y: 1 } }: GradientProps): ReactNode {
  return (
    <SvgFill
      renderPaint={(paintId) => (
        <LinearGradient id={paintId} x1={0} y1={0} x2={end.x} y2={end.y}>
          {colors.map((color, index) => (
            <Stop key={index} offset={offsets?.[index] ?? index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      )}
    />
  );
}
