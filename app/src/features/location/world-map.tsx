import { COORDINATE_SCALE, type CityTable } from '@remembrance/content/cities/city-format';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Coordinates } from '../../domain/location/coordinates';
import { createStarPath } from '../../ui/ornaments/star-path';
import { useTheme } from '../../ui/theme';

/** An equirectangular projection down to 70° S: x is the longitude and y is the negated latitude. */
const VIEW_BOX = '-180 -90 360 160';
const DOT_SPACING_DEGREES = 4;
const MARKER_PATH = createStarPath(0, 0, 7);

/** Returns a path with one dot for each grid cell that contains a city. */
function createCityDotsPath({ latitudes, longitudes }: CityTable): string {
  const cellSize = DOT_SPACING_DEGREES * COORDINATE_SCALE;
  const dotsByCell = new Map<number, string>();
  latitudes.forEach((latitude, index) => {
    const x = Math.round((longitudes[index] ?? 0) / cellSize) * DOT_SPACING_DEGREES;
    const y = -Math.round(latitude / cellSize) * DOT_SPACING_DEGREES;
    const cellIndex = y * 360 + x;
    if (!dotsByCell.has(cellIndex)) dotsByCell.set(cellIndex, `M${x} ${y}h0.1`);
  });
  return [...dotsByCell.values()].join('');
}

/** The world's cities as dots, with a marker at `position`, which makes a wrong sign visible. */
export function WorldMap({
  cityTable,
  position,
}: {
  cityTable: CityTable;
  position?: Coordinates;
}): ReactNode {
  const { colors } = useTheme();
  const cityDotsPath = useMemo(() => createCityDotsPath(cityTable), [cityTable]);
  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path
          d={cityDotsPath}
          stroke={colors.onArtwork}
          strokeOpacity={0.45}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
        {position && (
          <G transform={`translate(${position.longitude} ${-position.latitude})`}>
            <Path d="M-360 0H360M0 -180V180" stroke={colors.onArtworkAccent} strokeWidth={0.6} />
            <Circle r={13} fill={colors.onArtworkAccent} opacity={0.3} />
            <Path d={MARKER_PATH} fill={colors.onArtworkAccent} />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ map: { width: '100%', aspectRatio: 360 / 160 } });
