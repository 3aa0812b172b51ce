import type { IconProps } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

const BEAD_COUNT = 11;

const BEAD_CENTERS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / BEAD_COUNT;
  return { x: 128 + 78 * Math.sin(angle), y: 102 + 78 * Math.cos(angle) };
});

/** Prayer beads on Phosphor's 256-unit grid. */
export function BeadsIcon({ size = 24, color, weight }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      {BEAD_CENTERS.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={weight === 'fill' ? 18 : 14} fill={color} />
      ))}
      <Path d="M122 190h12v20l14 40h-40l14-40z" fill={color} />
    </Svg>
  );
}
