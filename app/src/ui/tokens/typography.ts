/** One family per weight. Set no `fontWeight`: Android would fall back to the system font. */
export const FONT_FAMILIES = {
  light: 'ReadexPro_300Light',
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  semibold: 'ReadexPro_600SemiBold',
  amiri: 'Amiri_400Regular',
  quran: 'UthmanicHafs',
} as const;

export const MAX_TEXT_SCALE = 2;
export const MIN_FONT_SIZE = 11;

export const TEXT_SCALE_LIMITS = {
  full: MAX_TEXT_SCALE,
  /** For a bar that does not scroll, which would otherwise cover the content. */
  limited: 1.3,
  /** For text that is part of a drawing, an exported image or a table with a readable alternative. */
  none: 1,
} as const;

/** `maxScale` limits the growth of text that is already large. */
export const TEXT_VARIANTS = {
  display: { font: 'light', fontSize: 60, lineHeight: 72, maxScale: 1.1 },
  title: { font: 'semibold', fontSize: 28, lineHeight: 40, maxScale: 1.3 },
  heading: { font: 'medium', fontSize: 21, lineHeight: 30, maxScale: 1.5 },
  headline: { font: 'medium', fontSize: 17, lineHeight: 25, maxScale: 1.8 },
  body: { font: 'regular', fontSize: 15, lineHeight: 22, maxScale: MAX_TEXT_SCALE },
  caption: { font: 'regular', fontSize: 13, lineHeight: 19, maxScale: MAX_TEXT_SCALE },
  label: { font: 'regular', fontSize: 11, lineHeight: 16, maxScale: MAX_TEXT_SCALE },
} as const;

export const ARABIC_TEXT_VARIANTS = {
  dhikr: { font: 'amiri', fontSize: 26, lineHeight: 54, maxScale: 1.4 },
  quran: { font: 'quran', fontSize: 27, lineHeight: 54, maxScale: 1.4 },
} as const;
