import type { ReactNode } from 'react';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateText } from '../../domain/adhkar/truncate-text';
import { getPlainText } from '../../state/adhkar/resolved-adhkar';
import { useContentWidth } from '../../ui/screen/content-width';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text, type TextProps } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { ARABIC_TEXT_VARIANTS, TEXT_VARIANTS } from '../../ui/tokens/typography';

const ARABIC_SCALE = 0.76;

/** Slightly above the mean width of a character, because `numberOfLines` cuts inside a word. */
function estimateCharacterWidth(isArabic: boolean, textScale: number): number {
  const { fontSize, maxScale } = isArabic ? ARABIC_TEXT_VARIANTS.dhikr : TEXT_VARIANTS.body;
  return fontSize * Math.min(textScale, maxScale) * (isArabic ? 0.45 * ARABIC_SCALE : 0.58);
}

interface DhikrExcerptProps extends Pick<TextProps, 'color' | 'numberOfLines' | 'style'> {
  dhikr: ResolvedDhikr;
  /** The width of the row's padding and other content. */
  reservedWidth: number;
}

/** Returns the text without the basmala line, which is the same for every surah. */
function getDistinctText(dhikr: ResolvedDhikr): string {
  const text = getPlainText(dhikr);
  return dhikr.userText === null && dhikr.original.kind === 'quran'
    ? text.slice(text.indexOf('\n') + 1)
    : text;
}

/** The opening of a dhikr, for a row that opens the whole text. */
export function DhikrExcerpt({
  dhikr,
  reservedWidth,
  numberOfLines = 1,
  ...textProps
}: DhikrExcerptProps): ReactNode {
  const { textScale } = useTheme();
  const lineWidth = useContentWidth() - 2 * SCREEN_MARGIN - reservedWidth;
  const text = getDistinctText(dhikr);
  const isArabic = getTextDirection(text) === 'rtl';
  const excerpt = truncateText(
    text,
    (numberOfLines * lineWidth) / estimateCharacterWidth(isArabic, textScale),
  );
  return isArabic ? (
    <ArabicText scale={ARABIC_SCALE} numberOfLines={numberOfLines} {...textProps}>
      {excerpt}
    </ArabicText>
  ) : (
    <Text direction="ltr" numberOfLines={numberOfLines} {...textProps}>
      {excerpt}
    </Text>
  );
}
