import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { WidgetContent } from '../../domain/widgets/widget-snapshot';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, SHEET_RADIUS } from '../../ui/tokens/layout';
import { WidgetPreview } from './widget-preview';

/** The screen width from which two app icons fit beside a square widget. */
const TWO_ICON_MIN_WIDTH = 360;

/** In a wider illustration, the app icons would stretch the square widget beside them. */
const MAX_ILLUSTRATION_WIDTH = 390;

function AppIconRow({ iconCount }: { iconCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.iconRow}>
      {Array.from({ length: iconCount }, (_, index) => (
        <View key={index} style={styles.icon} />
      ))}
    </View>
  );
}

/** A widget among the blank app icons of a home screen. */
export function HomeScreenIllustration({
  content,
  isSquare,
}: {
  content: WidgetContent;
  isSquare: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const sideIconCount = useWindowDimensions().width >= TWO_ICON_MIN_WIDTH ? 2 : 1;
  const styles = useStyles();
  return (
    <View style={styles.wallpaper}>
      <StarPattern color={colors.primary} opacity={0.1} />
      <View style={isSquare && styles.squareRow}>
        <WidgetPreview content={content} isSquare={isSquare} />
        {isSquare && (
          <View style={styles.iconGrid}>
            <AppIconRow iconCount={sideIconCount} />
            <AppIconRow iconCount={sideIconCount} />
          </View>
        )}
      </View>
      <AppIconRow iconCount={4} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  wallpaper: {
    width: '100%',
    maxWidth: MAX_ILLUSTRATION_WIDTH,
    alignSelf: 'center',
    gap: 20,
    paddingHorizontal: 14,
    paddingTop: 16,
    paddingBottom: 20,
    borderRadius: SHEET_RADIUS,
    overflow: 'hidden',
    backgroundColor: colorScheme === 'dark' ? colors.border : colors.primaryContainer,
  },
  squareRow: { flexDirection: 'row', gap: 3 },
  iconGrid: { flex: 1, justifyContent: 'space-around' },
  iconRow: { flexDirection: 'row', gap: 2 * GAP, paddingHorizontal: GAP },
  icon: { flex: 1, aspectRatio: 1, borderRadius: 14, opacity: 0.16, backgroundColor: colors.primary },
}));
