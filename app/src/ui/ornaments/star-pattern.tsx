import type { ReactNode } from 'react';
import { Path, Pattern } from 'react-native-svg';

import { createStarPath } from './star-path';
import { SvgFill } from './svg-fill';

interface StarPatternProps {
  color: string;
  opacity?: number;
  tileSize?: number;
}

/** Returns one tile of the star-and-cross lattice: a star that touches each edge, around a sharper star. */
function createTilePath(size: number): string {
  const center = size / 2;
  return createStarPath(center, center, center) + createStarPath(center, center, size * 0.29, 0.54);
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
