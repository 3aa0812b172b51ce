import type { IconProps } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const BEAD_COUNT = 11;

const TASSEL_PATH = 'M122 190h12v20l14 40h-40l14-40z';

/** One path for all beads, because each SVG element is a native view. */
function createBeadsPath(radius: number): string {
  const beads = Array.from({ length: BEAD_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / BEAD_COUNT;
    const left = (128 + 78 * Math.sin(angle) - radius).toFixed(1);
    const centerY = (102 + 78 * Math.cos(angle)).toFixed(1);
    const arc = `a${radius} ${radius} 0 0 1`;
    return `M${left} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
  });
  return beads.join('') + TASSEL_PATH;
}

const REGULAR_PATH = createBeadsPath(14);
const FILLED_PATH = createBeadsPath(18);

/** Prayer beads on Phosphor's 256-unit grid. */
export function BeadsIcon({ size = 24, color, weight }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      <Path d={weight === 'fill' ? FILLED_PATH : REGULAR_PATH} fill={color} />
    </Svg>
  );
}
