import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WallpaperImage } from '../backgrounds/wallpaper-image';
import { Sky } from '../ornaments/sky';
import { createStylesHook } from '../theme';
import { SKY_GRADIENTS, type SkyName } from '../tokens/colors';
import { GAP, SCREEN_MARGIN, SHEET_RADIUS } from '../tokens/layout';
import { useSkyLayout } from './content-width';
import { Screen } from './screen';
import { useTabScrollRef } from './use-tab-scroll-ref';

interface SkyScreenProps {
  skyName: SkyName;
  /** Drawn between the sky and `header`. The body covers its lowest SHEET_RADIUS points. */
  artwork?: ReactNode;
  header: ReactNode;
  /** Stays in view below the scrolling body. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen whose rounded body overlaps a sky header. In a wide window they are side by side. */
export function SkyScreen({ skyName, artwork, header, footer, children }: SkyScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isColumn, width } = useSkyLayout();
  const scrollRef = useTabScrollRef();
  const sideInset = Math.max(insets.left, insets.right);
  const sky = (
    <View style={[styles.sky, isColumn && [styles.growing, { paddingStart: sideInset }]]}>
      <Sky name={skyName} />
      {artwork}
      {header}
    </View>
  );
  return (
    <Screen hasArtworkHeader>
      <View style={{ height: insets.top, backgroundColor: SKY_GRADIENTS[skyName][0] }} />
      <View style={styles.columns}>
        {isColumn && (
          <View style={{ width }}>
            <ScrollView bounces={false} contentContainerStyle={styles.growing}>
              {sky}
            </ScrollView>
          </View>
        )}
        <View style={[styles.bodyColumn, { paddingEnd: sideInset }]}>
          <ScrollView
            ref={scrollRef}
            bounces={false}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.growing}
          >
            {!isColumn && sky}
            <View style={[styles.body, !isColumn && styles.overlappingBody]}>
              <WallpaperImage />
              {children}
            </View>
          </ScrollView>
          {footer}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  bodyColumn: { flex: 1 },
  growing: { flexGrow: 1 },
  sky: { paddingBottom: SHEET_RADIUS, overflow: 'hidden' },
  body: {
    flexGrow: 1,
    gap: GAP,
    paddingTop: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  overlappingBody: {
    marginTop: -SHEET_RADIUS,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
}));
