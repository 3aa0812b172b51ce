import type { Card } from '@remembrance/content/types/cards';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKGROUND_IMAGES } from '../../ui/backgrounds/background-images';
import { useFeedImageUrl } from './use-feed-image-url';

const BANNERS = {
  verse: { backgroundId: 'dawn', position: 'bottom' },
  dhikr: { backgroundId: 'lanterns', position: 'top' },
  dua: { backgroundId: 'oasis', position: 'bottom' },
  status: { backgroundId: 'dunes', position: 'bottom' },
} as const;

/** A strip of artwork for the card's kind. A feed's image covers it once that has loaded. */
export function CardBanner({ card }: { card: Card }): ReactNode {
  const feedImageUrl = useFeedImageUrl(card.imageKey);
  const { backgroundId, position } = BANNERS[card.kind];
  return (
    <View aria-hidden style={styles.banner}>
      <Image
        source={BACKGROUND_IMAGES[backgroundId].square}
        contentPosition={position}
        style={StyleSheet.absoluteFill}
      />
      {feedImageUrl !== undefined && <Image source={feedImageUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { width: '100%', aspectRatio: 3.4 } });
