import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { BASE_COLORS, SKY_GRADIENTS, SKY_STOP_OFFSETS, type SkyName } from '../tokens/colors';
import { Gradient } from './gradient';

const STAR_COUNTS: Partial<Record<SkyName, number>> = { isha: 12, fajr: 6 };

/** Quadratic residues scatter the stars, identically on every render, over the side margins, which hold no text. */
function createStar(index: number): { cx: string; cy: string; r: number; opacity: number } {
  const edgePercent = 0.8 + ((index * index * 37 + index * 61 + 13) % 97) / 45;
  return {
    cx: `${index % 2 === 0 ? edgePercent : 100 - edgePercent}%`,
    cy: `${((index * index * 17 + index * 29 + 7) % 67) + 2}%`,
    r: 0.5 + (index % 3) * 0.25,
    opacity: 0.3 + (index % 4) * 0.13,
  };
}

/** Fills its parent with the sky of a prayer period. */
export function Sky({ name }: { name: SkyName }): ReactNode {
  return (
    <View aria-hidden style={styles.sky}>
      <Gradient colors={SKY_GRADIENTS[name]} offsets={SKY_STOP_OFFSETS} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {Array.from({ length: STAR_COUNTS[name] ?? 0 }, (_, index) => (
          <Circle key={index} {...createStar(index)} fill={BASE_COLORS.dark.onArtwork} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sky: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
