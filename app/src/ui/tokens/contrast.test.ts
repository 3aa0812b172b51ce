import fc from 'fast-check';

import { ACCENTS, BASE_COLORS, SEPIA_COLORS } from './colors';
import {
  adaptColorsToWallpaper,
  calculateContrast,
  MIN_TEXT_CONTRAST,
  mixColors,
  PHOTO_OVERLAY_OPACITY,
} from './contrast';

const MIN_GRAPHIC_CONTRAST = 3;
const TEXT_COLOR_NAMES = ['text', 'textSecondary', 'primary', 'accentText', 'error'];

const THEMES = Object.keys(ACCENTS).flatMap((accentId) => [
  [accentId, 'light'],
  [accentId, 'dark'],
]);

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('calculates the WCAG contrast of %s on white', (color, expectedContrast) => {
  expect(calculateContrast(color, '#FFFFFF')).toBeCloseTo(expectedContrast);
});

describe.each(THEMES)('the %s accent in the %s scheme', (accentId, colorScheme) => {
  const colors = { ...BASE_COLORS[colorScheme], ...ACCENTS[accentId][colorScheme] };
  const getMinContrast = (color, names, palette = colors) =>
    Math.min(...names.map((name) => calculateContrast(color, palette[name])));

  it('has readable text on every surface', () => {
    const contrast = getMinContrast(colors.accentText, [
      'background',
      'surface',
      'surfaceVariant',
      'accentContainer',
    ]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has a container on which ordinary text is readable', () => {
    expect(getMinContrast(colors.accentContainer, ['text', 'textSecondary'])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has visible ornaments', () => {
    expect(getMinContrast(colors.accent, ['background', 'surface'])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  it('keeps all text readable over any pixel of a photo', () => {
    const adaptedColors = adaptColorsToWallpaper(colors, colorScheme);
    const isReadableOver = (pixelColor) =>
      getMinContrast(
        mixColors(pixelColor, colors.background, PHOTO_OVERLAY_OPACITY),
        TEXT_COLOR_NAMES,
        adaptedColors,
      ) >= MIN_TEXT_CONTRAST;

    fc.assert(fc.property(colorArbitrary, isReadableOver), { examples: [['#000000'], ['#FFFFFF']] });
  });
});

it.each(TEXT_COLOR_NAMES)('has readable %s on the sepia page', (colorName) => {
  const colors = { ...BASE_COLORS.light, ...SEPIA_COLORS };

  expect(calculateContrast(colors[colorName], colors.background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
