import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { BACKGROUND_IMAGES } from './backgrounds/background-images';
import {
  BASE_COLORS,
  DEFAULT_ACCENT,
  type AccentColors,
  type Colors,
  type ColorScheme,
} from './tokens/colors';
import { adaptColorsToWallpaper } from './tokens/contrast';
import { getInterfaceTypeface, type InterfaceTypeface, type TextLanguage } from './tokens/scripts';
import { MAX_TEXT_SCALE } from './tokens/typography';

/** From this text scale, rows that hold two texts side by side stack them. */
const LARGE_TEXT_SCALE = 1.35;

/** The translated labels of the design system's own controls. */
export interface ControlLabels {
  back: string;
  close: string;
  cancel: string;
  clear: string;
  increase: string;
  decrease: string;
  discardTitle: string;
  discardMessage: string;
  discard: string;
  keepEditing: string;
}

type Wallpaper = { kind: 'builtIn'; id: keyof typeof BACKGROUND_IMAGES } | { kind: 'photo'; uri: string };

interface ThemeOptions {
  colorScheme: ColorScheme;
  accentColors?: Record<ColorScheme, AccentColors>;
  colorOverrides?: Partial<Colors>;
  wallpaper?: Wallpaper | null;
  isRightToLeft: boolean;
  /** The interface language. Its interface fonts must be loaded. */
  language: TextLanguage;
  /** The in-app text size, which multiplies the system's. */
  appTextScale: number;
  labels: ControlLabels;
}

export interface Theme extends ThemeOptions, InterfaceTypeface {
  colors: Colors;
  textScale: number;
  hasLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  colorScheme,
  accentColors = DEFAULT_ACCENT,
  colorOverrides,
  wallpaper,
  isRightToLeft,
  language,
  appTextScale,
  labels,
  children,
}: ThemeOptions & { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const theme = useMemo((): Theme => {
    const textScale = Math.min(fontScale * appTextScale, MAX_TEXT_SCALE);
    const plainColors = { ...BASE_COLORS[colorScheme], ...accentColors[colorScheme], ...colorOverrides };
    const colors = wallpaper ? adaptColorsToWallpaper(plainColors, colorScheme) : plainColors;
    const hasLargeText = textScale >= LARGE_TEXT_SCALE;
    return {
      colorScheme,
      accentColors,
      wallpaper,
      isRightToLeft,
      language,
      ...getInterfaceTypeface(language.script),
      appTextScale,
      labels,
      colors,
      textScale,
      hasLargeText,
    };
  }, [
    colorScheme,
    accentColors,
    colorOverrides,
    wallpaper,
    isRightToLeft,
    language,
    appTextScale,
    labels,
    fontScale,
  ]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for styles that depend on the theme. `createStyles` runs once per theme. */
export function createStylesHook<const Styles extends StyleMap>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
