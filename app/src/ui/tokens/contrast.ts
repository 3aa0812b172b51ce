import type { ColorName, Colors, ColorScheme } from './colors';

export const MIN_TEXT_CONTRAST = 4.5;

/** The opacity of the theme's background color over the user's photo. */
export const PHOTO_OVERLAY_OPACITY = 0.7;

const MIX_STEP = 0.04;

/** The colors of text that lies directly on a screen's background. */
const FOREGROUND_COLOR_NAMES: ColorName[] = ['textSecondary', 'primary', 'accentText', 'error'];

const EXTREME_COLORS = { light: '#000000', dark: '#FFFFFF' };

function readChannel(color: string, channelIndex: number): number {
  return parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16);
}

/** Returns `overlayColor` composited over `baseColor` at `opacity`. Colors are #RRGGBB. */
export function mixColors(baseColor: string, overlayColor: string, opacity: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(readChannel(baseColor, index) * (1 - opacity) + readChannel(overlayColor, index) * opacity),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** The relative luminance of WCAG 2.2. */
function calculateLuminance(color: string): number {
  const readLinearChannel = (channelIndex: number): number => {
    const value = readChannel(color, channelIndex) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readLinearChannel(0) + 0.7152 * readLinearChannel(1) + 0.0722 * readLinearChannel(2);
}

export function calculateContrast(firstColor: string, secondColor: string): number {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the darkest pixel that a wallpaper can have in the light scheme, or the lightest in the dark. */
export function getWallpaperLimitColor(backgroundColor: string, colorScheme: ColorScheme): string {
  return mixColors(EXTREME_COLORS[colorScheme], backgroundColor, PHOTO_OVERLAY_OPACITY);
}

/** Returns `colors` with each foreground color strengthened to MIN_TEXT_CONTRAST over any wallpaper. */
export function adaptColorsToWallpaper(colors: Colors, colorScheme: ColorScheme): Colors {
  const limitColor = getWallpaperLimitColor(colors.background, colorScheme);
  const adaptedColors = { ...colors };
  for (const name of FOREGROUND_COLOR_NAMES) {
    while (calculateContrast(adaptedColors[name], limitColor) < MIN_TEXT_CONTRAST) {
      adaptedColors[name] = mixColors(adaptedColors[name], EXTREME_COLORS[colorScheme], MIX_STEP);
    }
  }
  return adaptedColors;
}
