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
  const glyph = <Glyph aria-hidden size={size} color={colors[color]} weight={weight} />;
  // An Svg would apply the transform twice: to its view and to its content.
  return isDirectional && isRightToLeft ? <View style={MIRRORED_STYLE}>{glyph}</View> : glyph;
}
