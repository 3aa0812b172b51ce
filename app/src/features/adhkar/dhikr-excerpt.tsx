import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateWords } from '../../domain/adhkar/truncate-words';
import { getPlainText } from '../../state/adhkar/resolved-adhkar';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text, type TextProps } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { ARABIC_TEXT_VARIANTS } from '../../ui/tokens/typography';
import { truncateExcerpt } from './truncate-excerpt';

/** Exceeds two lines. The rest of a long text is not laid out. */
const MAX_WORD_COUNT = 30;

const ARABIC_SCALE = 0.76;

/** Slightly above the mean width of an Amiri character, because `numberOfLines` cuts inside a word. */
const CHARACTER_WIDTH_EM = 0.45;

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

/** The opening of a dhikr, for a row that leads to the whole text. */
export function DhikrExcerpt({
  dhikr,
  reservedWidth,
  numberOfLines = 1,
  ...textProps
}: DhikrExcerptProps): ReactNode {
  const { textScale } = useTheme();
  const lineWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN - reservedWidth;
  const metrics = ARABIC_TEXT_VARIANTS.dhikr;
  const fontSize = metrics.fontSize * ARABIC_SCALE * Math.min(textScale, metrics.maxScale);
  const maxLength = (numberOfLines * lineWidth) / (fontSize * CHARACTER_WIDTH_EM);
  const excerpt = truncateWords(getDistinctText(dhikr), MAX_WORD_COUNT);
  return getTextDirection(excerpt) === 'rtl' ? (
    <ArabicText scale={ARABIC_SCALE} numberOfLines={numberOfLines} {...textProps}>
      {truncateExcerpt(excerpt, maxLength)}
    </ArabicText>
  ) : (
    <Text direction="ltr" numberOfLines={numberOfLines} {...textProps}>
      {excerpt}
    </Text>
  );
}
