import { useAtomValue } from 'jotai/react';

import { readerSettingsAtom } from '../../state/quran/reader-settings';
import { useContentWidth } from '../../ui/screen/content-width';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { ARABIC_TEXT_VARIANTS } from '../../ui/tokens/typography';

/** The last word of 15:24 with its ornament. */
const WIDEST_WORD_EM = 4.9;

/** Returns the reader's text size as a factor, limited so that no line breaks inside a word. */
export function useVerseScale(): number {
  const { textSizePercent } = useAtomValue(readerSettingsAtom);
  const { fontSize, maxScale } = ARABIC_TEXT_VARIANTS.quran;
  const widestWordWidth = WIDEST_WORD_EM * fontSize * Math.min(useTheme().textScale, maxScale);
  const lineWidth = useContentWidth() - 2 * SCREEN_MARGIN;
  return Math.min(textSizePercent / 100, lineWidth / widestWordWidth);
}
