import type { ReactNode } from 'react';
import { Path, Pattern } from 'react-native-svg';

import { createStarPath } from './star-path';
import { SvgFill } from './svg-fill';

interface StarPatternProps {
  color: string;
  opacity?: number;
  tileSize?: number;
}

/** Returns one tile: a central star, a star on each corner, and a line from the central star to each edge. */
function createTilePath(size: number): string {
  const center = size / 2;
  const radius = size * 0.27;
  const lineLength = center - radius;
  const cornerStars = [0, size].flatMap((x) => [0, size].map((y) => createStarPath(x, y, radius)));
  const lines = `M${center} 0v${lineLength}M${center} ${size}v${-lineLength}M0 ${center}h${lineLength}M${size} ${center}h${-lineLength}`;
  return [createStarPath(center, center, radius, 0.54), ...cornerStars, lines].join('');
}

/** Fills its parent with the star lattice. */
export function StarPattern({ color, opacity = 0.13, tileSize = 56 }: StarPatternProps): ReactNode {
  return (
    <SvgFill
      renderPaint={(paintId) => (
        <Pattern id={paintId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
          <Path
            d={createTilePath(tileSize)}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={1}
          />
        </Pattern>
      )}
    />
  );
}
