import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ComponentProps, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WallpaperImage } from '../backgrounds/wallpaper-image';
import { useTheme } from '../theme';
import { GAP, SCREEN_MARGIN } from '../tokens/layout';
import { CONTENT_COLUMN_STYLE } from './content-width';
import { ScreenBarHost, ScreenBarSlot } from './screen-bar';
import { StatusBarStyle } from './status-bar-style';

interface ScreenProps {
  /** The content draws dark artwork under the status bar and applies the top and side insets and the width limit itself. */
  hasArtworkHeader?: boolean;
  /** Omits the user's wallpaper and the width limit, for Quran text that lies directly on the background. */
  hasPlainBackground?: boolean;
  /** Drawn behind the content across the whole window, including the safe area insets. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: background, safe areas, status bar style and keyboard avoidance. */
export function Screen({
  hasArtworkHeader = false,
  hasPlainBackground = false,
  backdrop,
  children,
}: ScreenProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isStandard = !hasArtworkHeader && !hasPlainBackground;
  const padding = {
    paddingTop: hasArtworkHeader ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingHorizontal: hasArtworkHeader ? 0 : Math.max(insets.left, insets.right),
  };
  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBarStyle colorScheme={hasArtworkHeader ? 'dark' : colorScheme} />
      {isStandard && <WallpaperImage />}
      {backdrop}
      <View style={[styles.fill, padding]}>
        <View style={[styles.fill, isStandard && CONTENT_COLUMN_STYLE]}>
          <ScreenBarHost>{children}</ScreenBarHost>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, with the standard margin and gap. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

/** Holds a screen's primary button below the scrolling body and above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <ScreenBarSlot />
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
});
