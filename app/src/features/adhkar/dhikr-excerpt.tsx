import type { ReactNode } from 'react';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateWords } from '../../domain/adhkar/truncate-words';
import { getPlainText } from '../../state/adhkar/resolved-adhkar';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text, type TextProps } from '../../ui/text/text';

/** Exceeds two lines. The rest of a long text is not laid out. */
const MAX_WORD_COUNT = 30;

interface DhikrExcerptProps extends Pick<TextProps, 'color' | 'numberOfLines' | 'style'> {
  dhikr: ResolvedDhikr;
}

/** Returns the text without the basmala line, which is the same for every surah. */
function getDistinctText(dhikr: ResolvedDhikr): string {
  const text = getPlainText(dhikr);
  return dhikr.userText === null && dhikr.original.kind === 'quran'
    ? text.slice(text.indexOf('\n') + 1)
    : text;
}

/** The opening of a dhikr, for a row that leads to the whole text. */
export function DhikrExcerpt({ dhikr, ...textProps }: DhikrExcerptProps): ReactNode {
  const excerpt = truncateWords(getDistinctText(dhikr), MAX_WORD_COUNT);
  return getTextDirection(excerpt) === 'rtl' ? (
    <ArabicText scale={0.76} maxScale={1.2} numberOfLines={1} {...textProps}>
      {excerpt}
    </ArabicText>
  ) : (
    <Text direction="ltr" maxScale={1.5} numberOfLines={1} {...textProps}>
      {excerpt}
    </Text>
  );
}
