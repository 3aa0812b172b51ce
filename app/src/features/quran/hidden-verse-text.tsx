import { splitMushafWords } from '@remembrance/content/quran/quran-format';
import type { Verse } from '@remembrance/content/types/quran';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { ArabicText } from '../../ui/text/arabic-text';
import { formatVerseOrnament } from '../../ui/text/verse-ornament';
import { createStylesHook } from '../../ui/theme';

/** Not "transparent", whose value is 0: Android reads that as an unset color. */
const INVISIBLE_COLOR = '#FFFFFF00';

interface HiddenVerseTextProps {
  verse: Verse;
  firstHiddenIndex: number;
  scale: number;
}

/** A verse whose words from `firstHiddenIndex` are drawn as rules, so that revealing one moves no other. */
export function HiddenVerseText({
  verse: { ayah, text },
  firstHiddenIndex,
  scale,
}: HiddenVerseTextProps): ReactNode {
  const styles = useStyles();
  return (
    <ArabicText aria-hidden variant="quran" scale={scale}>
      {splitMushafWords(text).map((word, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {index < firstHiddenIndex ? (
            word
          ) : (
            <NativeText testID="hidden-word" style={styles.hiddenWord}>
              {word}
            </NativeText>
          )}
        </Fragment>
      ))}
      {'\u00a0'}
      <NativeText style={styles.ornament}>{formatVerseOrnament(ayah)}</NativeText>
    </ArabicText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hiddenWord: {
    color: INVISIBLE_COLOR,
    textDecorationLine: 'line-through',
    textDecorationColor: colors.outline,
  },
  ornament: { color: colors.accentText },
}));
