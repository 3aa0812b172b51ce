import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  height = 6,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[shape, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
