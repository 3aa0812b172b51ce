import { toHizbPosition } from '@remembrance/content/quran/positions';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Locale } from '../../i18n/locale';
import { createStarPath } from '../../ui/ornaments/star-path';
import { useTheme } from '../../ui/theme';

const STAR_PATH = createStarPath(20, 20, 18.5);

/** By the number of quarters that precede it in its hizb. `path` is the filled part of the mark's disc. */
const QUARTERS = [
  { name: 'start', path: 'M20 11a9 9 0 1 1 0 18a9 9 0 1 1 0-18' },
  { name: 'quarter', path: 'M20 20V11a9 9 0 0 1 9 9Z' },
  { name: 'half', path: 'M20 11a9 9 0 0 1 0 18Z' },
  { name: 'threeQuarters', path: 'M20 20V11a9 9 0 1 1-9 9Z' },
] as const;

function getQuarterKind(quarter: number): (typeof QUARTERS)[number] {
  return QUARTERS[toHizbPosition(quarter).quarterOffset] ?? QUARTERS[0];
}

/** Writes "Hizb 57" or "½ Hizb 57". */
export function formatQuarter({ t }: Locale, quarter: number): string {
  return t(`quran.hizb.${getQuarterKind(quarter).name}`, { hizb: toHizbPosition(quarter).hizb });
}

/** A star whose disc is filled to the start of `quarter` within its hizb. */
export function QuarterMark({ quarter, size }: { quarter: number; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Path d={STAR_PATH} fill="none" stroke={colors.accent} strokeWidth={44 / size} />
      <Circle cx={20} cy={20} r={9} fill={colors.accent} opacity={0.22} />
      <Path d={getQuarterKind(quarter).path} fill={colors.accent} />
    </Svg>
  );
}
