import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createStarPath } from '../../ui/ornaments/star-path';
import { useTheme } from '../../ui/theme';

const STAR_PATH = createStarPath(20, 20, 18.5);
const PARTIAL_OPACITY_RANGE = { min: 0.12, max: 0.68 };

interface StarMarkProps {
  /** From 0, which is an outline, to 1. */
  level: number;
  size: number;
  isHighlighted?: boolean;
}

export function StarMark({ level, size, isHighlighted }: StarMarkProps): ReactNode {
  const { colors } = useTheme();
  const { min, max } = PARTIAL_OPACITY_RANGE;
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Path
        d={STAR_PATH}
        fill={level > 0 ? colors.primary : 'none'}
        fillOpacity={level < 1 ? min + level * (max - min) : 1}
        stroke={isHighlighted ? colors.accent : colors.border}
        strokeWidth={isHighlighted || level === 0 ? 2.2 : 0}
      />
    </Svg>
  );
}
