import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, useTheme } from '../theme';
import { PHOTO_OVERLAY_OPACITY } from '../tokens/contrast';
import { BACKGROUND_IMAGES } from './background-images';

/** Fills its parent with the theme's wallpaper, if it has one. */
export function WallpaperImage(): ReactNode {
  const { wallpaper, colorScheme } = useTheme();
  const styles = useStyles();
  if (!wallpaper) return null;
  const isPhoto = wallpaper.kind === 'photo';
  return (
    <View aria-hidden style={styles.wallpaper}>
      {/* The key removes the other scheme's picture at once, instead of when its replacement has loaded. */}
      <Image
        key={colorScheme}
        testID="wallpaper"
        source={isPhoto ? { uri: wallpaper.uri } : BACKGROUND_IMAGES[wallpaper.id][colorScheme]}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {isPhoto && <View style={styles.photoOverlay} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  wallpaper: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  photoOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
    opacity: PHOTO_OVERLAY_OPACITY,
  },
}));
