import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { mushafSettingsAtom } from '../../state/quran/mushaf-settings';
import { ThemeProvider, useTheme } from '../../ui/theme';
import { SEPIA_COLORS } from '../../ui/tokens/colors';

const SEPIA_OPTIONS = { colorScheme: 'light', colorOverrides: SEPIA_COLORS, wallpaper: null } as const;

/** Gives `children` the sepia colors if the user has chosen them, and otherwise the app's theme. */
export function ReaderTheme({ children }: { children: ReactNode }): ReactNode {
  const { isSepia } = useAtomValue(mushafSettingsAtom);
  return (
    <ThemeProvider {...useTheme()} {...(isSepia && SEPIA_OPTIONS)}>
      {children}
    </ThemeProvider>
  );
}
