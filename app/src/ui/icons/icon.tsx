import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';

export type IconComponent = PhosphorIcon;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
  /** Mirrors the icon in a right-to-left layout: arrows and carets. */
  isDirectional?: boolean;
}

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  weight = 'regular',
  isDirectional = false,
}: IconProps): ReactNode {
  const { colors, isRightToLeft } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft && MIRRORED_STYLE}>
      <Glyph size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
