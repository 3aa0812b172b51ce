import { NavigationContext } from '@react-navigation/native';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/icon-button';
import { useDoubleTapFilter } from '../controls/use-double-tap-filter';
import { CONTENT_COLUMN_STYLE } from '../screen/content-width';
import { DoubleTapGuard } from '../screen/double-tap-guard';
import { Text } from '../text/text';
import { createStylesHook, useTheme } from '../theme';
import { BORDER_WIDTH, GAP, SCREEN_MARGIN, SHEET_RADIUS } from '../tokens/layout';
import type { SheetProps } from './sheet';
import { useReportSheetClose } from './sheet-close-context';
import { useSheetMotion } from './use-sheet-motion';

function SheetPanel({
  title,
  subtitle,
  onClose,
  isFullHeight,
  footer,
  contentKey,
  children,
}: Omit<SheetProps, 'isVisible' | 'onDismissed'>): ReactNode {
  const { labels } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  const handleBackdropPress = useDoubleTapFilter(onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={[!isFullHeight && styles.growing, { minHeight: insets.top + GAP }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.growing,
          { paddingBottom: Math.max(insets.bottom, GAP), transform: [{ translateY }] },
        ]}
      >
        <View {...dragHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading" scale={0.92} scaling="limited">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="caption" color="textSecondary" scaling="limited">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon={XIcon} size={20} color="textSecondary" label={labels.close} onPress={onClose} />
          </View>
        </View>
        <ScrollView
          key={contentKey}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

/** A modal would stay above the screen that a notification or a widget opens. */
function useCloseOnBlur(isVisible: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  const requestClose = useEffectEvent(onClose);
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => requestClose()) : undefined),
    [navigation, isVisible],
  );
}

export function SheetModal({ isVisible, onDismissed, ...panelProps }: SheetProps): ReactNode {
  useCloseOnBlur(isVisible, panelProps.onClose);
  useReportSheetClose(isVisible);
  const wasVisible = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());
  useEffect(() => {
    // Modal has no onDismiss event on Android.
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyDismissed();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      onRequestClose={panelProps.onClose}
      onDismiss={onDismissed}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, isRightToLeft }) => ({
  overlay: { flex: 1, direction: isRightToLeft ? 'rtl' : 'ltr', backgroundColor: colors.scrim },
  growing: { flexGrow: 1 },
  panel: {
    ...CONTENT_COLUMN_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SCREEN_MARGIN + 4,
    paddingEnd: GAP,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
