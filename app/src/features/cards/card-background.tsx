import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASE_COLORS } from '../../ui/tokens/colors';
import { PHOTO_OVERLAY_OPACITY } from '../../ui/tokens/contrast';

/** A feed's image can have any colors, so it is dimmed. The artwork below shows until it has loaded. */
function FeedImage({ url }: { url: string }): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      <Image
        testID="feed-image"
        source={url}
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
      {isLoaded && <View style={styles.overlay} />}
    </>
  );
}

/** Fills its parent with the bundled `artwork`, under the image at `feedImageUrl` if there is one. */
export function CardBackground({
  artwork,
  feedImageUrl,
}: {
  artwork: number;
  feedImageUrl?: string;
}): ReactNode {
  return (
    <View aria-hidden style={styles.background}>
      <Image testID="card-artwork" source={artwork} style={StyleSheet.absoluteFill} />
      {feedImageUrl !== undefined && <FeedImage url={feedImageUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, backgroundColor: BASE_COLORS.dark.background },
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: BASE_COLORS.dark.background,
    opacity: PHOTO_OVERLAY_OPACITY,
  },
});
