import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WallpaperImage } from '../backgrounds/wallpaper-image';
import { Sky } from '../ornaments/sky';
import { createStylesHook } from '../theme';
import { SKY_GRADIENTS, type SkyName } from '../tokens/colors';
import { GAP, SCREEN_MARGIN, SHEET_RADIUS } from '../tokens/layout';
import { Screen } from './screen';

interface SkyScreenProps {
  skyName: SkyName;
  /** Drawn between the sky and `header`. The body covers its lowest SHEET_RADIUS points. */
  artwork?: ReactNode;
  header: ReactNode;
  /** Stays in view below the scrolling body. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen whose rounded body overlaps a sky header. */
export function SkyScreen({ skyName, artwork, header, footer, children }: SkyScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen hasArtworkHeader>
      <View style={{ height: insets.top, backgroundColor: SKY_GRADIENTS[skyName][0] }} />
      <ScrollView bounces={false} showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Sky name={skyName} />
          {artwork}
          {header}
        </View>
        <View style={styles.body}>
          <WallpaperImage />
          {children}
        </View>
      </ScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1 },
  header: { paddingBottom: SHEET_RADIUS, overflow: 'hidden' },
  body: {
    flexGrow: 1,
    gap: GAP,
    marginTop: -SHEET_RADIUS,
    paddingTop: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
