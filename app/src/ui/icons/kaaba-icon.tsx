import type { IconProps } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const ROOF_PATH = 'M52 40h152a12 12 0 0 1 12 12v28H40V52a12 12 0 0 1 12-12z';
const WALL_PATH = 'M40 100h176v104a12 12 0 0 1-12 12h-20v-72h-40v72H52a12 12 0 0 1-12-12z';

/** The Kaaba with its band and door, on Phosphor's 256-unit grid. */
export function KaabaIcon({ size = 24, color }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      <Path d={ROOF_PATH + WALL_PATH} fill={color} />
    </Svg>
  );
}
