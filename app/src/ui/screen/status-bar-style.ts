import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, use, useEffect } from 'react';

import type { ColorScheme } from '../tokens/colors';

/** The `statusBarStyle` option of the enclosing stack screen. */
export const StatusBarStyleContext = createContext<string | undefined>(undefined);

export function getStatusBarStyle(colorScheme: ColorScheme): 'light' | 'dark' {
  return colorScheme === 'dark' ? 'light' : 'dark';
}

/**
 * Keeps the status bar legible over `colorScheme` while the screen is focused. iOS takes the style from the native
 * stack's top screen, and ignores the StatusBar component.
 */
export function StatusBarStyle({ colorScheme }: { colorScheme: ColorScheme }): null {
  const navigation = useNavigation();
  const statusBarStyle = getStatusBarStyle(colorScheme);
  const isFocused = useIsFocused();
  // setOptions renders the whole stack again.
  const isApplied = use(StatusBarStyleContext) === statusBarStyle;
  useEffect(() => {
    // The tabs share one screen of their parent stack.
    if (isFocused && !isApplied) (navigation.getParent() ?? navigation).setOptions({ statusBarStyle });
  }, [navigation, isFocused, isApplied, statusBarStyle]);
  return null;
}
