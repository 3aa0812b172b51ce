import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';

interface BottomDockProps {
  /** Null gives the whole height to `children`. */
  content: ReactNode;
  children: ReactNode;
}

/** Shows `content` below the screens in `children`, and takes the bottom safe area from them meanwhile. */
export function BottomDock({ content, children }: BottomDockProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = content !== null;
  const childInsets = useMemo(() => (isVisible ? { ...insets, bottom: 0 } : insets), [isVisible, insets]);
  return (
    <>
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && (
        <View style={{ paddingBottom: insets.bottom, backgroundColor: colors.background }}>{content}</View>
      )}
    </>
  );
}
