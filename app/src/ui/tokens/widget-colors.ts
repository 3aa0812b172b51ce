import {
  BASE_COLORS,
  DEFAULT_ACCENT,
  HIGHLIGHT_GRADIENT,
  SKY_GRADIENTS,
  type ColorScheme,
  type SkyName,
} from './colors';

type HexColor = `#${string}`;

/** The colors of one home-screen widget, shared by both platforms' layouts and the in-app illustration. */
export interface WidgetColors {
  backgroundTop: HexColor;
  backgroundBottom: HexColor;
  text: HexColor;
  textSecondary: HexColor;
  accent: HexColor;
  accentContainer: HexColor;
}

type WidgetVariant =
  { kind: 'nextPrayer'; periodName: SkyName } | { kind: 'prayerTimes' | 'remembrance' | 'prompt' };

export function getWidgetColors(variant: WidgetVariant, colorScheme: ColorScheme): WidgetColors {
  const colors = BASE_COLORS[colorScheme];
  if (variant.kind === 'prayerTimes') {
    return {
      backgroundTop: colors.surface,
      backgroundBottom: colors.background,
      text: colors.text,
      textSecondary: colors.textSecondary,
      accent: DEFAULT_ACCENT[colorScheme].accentText as HexColor,
      accentContainer: DEFAULT_ACCENT[colorScheme].accentContainer as HexColor,
    };
  }
  // The third color of a sky is left out: it is too light for white text.
  const gradient = variant.kind === 'nextPrayer' ? SKY_GRADIENTS[variant.periodName] : HIGHLIGHT_GRADIENT;
  return {
    backgroundTop: colorScheme === 'dark' ? colors.background : gradient[0],
    backgroundBottom: colorScheme === 'dark' ? gradient[0] : gradient[1],
    text: colors.onArtwork,
    textSecondary: colors.onArtworkSecondary,
    accent: colors.onArtworkAccent,
    accentContainer: colors.artworkOverlay,
  };
}
