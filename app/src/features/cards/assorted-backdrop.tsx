import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BackgroundId } from '../../domain/appearance/appearance';
import { clampNumber } from '../../domain/math/clamp-number';
import { BACKGROUND_IMAGES } from '../../ui/backgrounds/background-images';
import { BASE_COLORS } from '../../ui/tokens/colors';
import { MAX_CONTENT_WIDTH } from '../../ui/tokens/layout';
import { CardBackground } from './card-background';

/** In a wider shape, the portrait artwork loses the top of its arch. */
const MAX_ARTWORK_ASPECT_RATIO = 9 / 16;
/** Holds the header and the toolbar. */
const MIN_COLUMN_WIDTH = 390;

/** The width of the artwork and of the content over it: the whole window on a phone, and a column on a tablet. */
export function useArtworkWidth(): number {
  const { width, height } = useWindowDimensions();
  if (width < MAX_CONTENT_WIDTH) return width;
  return clampNumber(Math.round(height * MAX_ARTWORK_ASPECT_RATIO), MIN_COLUMN_WIDTH, MAX_CONTENT_WIDTH);
}

/** The portrait artwork at the window's full height, between margins of a darker shade of its color. */
export function AssortedBackdrop({ backgroundId }: { backgroundId: BackgroundId }): ReactNode {
  const { portrait, baseColor } = BACKGROUND_IMAGES[backgroundId];
  const width = useArtworkWidth();
  return (
    <View style={styles.backdrop}>
      <View style={[styles.tint, { backgroundColor: baseColor }]} />
      <View style={[styles.artwork, { width }]}>
        <CardBackground artwork={portrait} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: BASE_COLORS.dark.background },
  tint: { position: 'absolute', inset: 0, opacity: 0.4 },
  artwork: { flex: 1, alignSelf: 'center' },
});
