import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { ArabicText, type ArabicTextProps } from './arabic-text';
import { formatVerseOrnament } from './verse-ornament';

interface QuranPassageProps extends Omit<ArabicTextProps, 'variant' | 'children'> {
  /** `text` is the display text, without the verse number. */
  verses: readonly { ayah: number; text: string }[];
  ornamentColor?: ColorName;
}

/** Verses as one paragraph in the Quran font. A no-break space keeps each ornament with its last word. */
export function QuranPassage({
  verses,
  ornamentColor = 'accentText',
  ...props
}: QuranPassageProps): ReactNode {
  const { colors } = useTheme();
  // A screen reader would speak an ornament's code point as Arabic letters.
  const label = verses.map(({ ayah, text }) => `${text} ${ayah}`).join(' ');
  return (
    <ArabicText variant="quran" aria-label={label} {...props}>
      {verses.map(({ ayah, text }, index) => (
        <Fragment key={index}>
          {`${index === 0 ? '' : ' '}${text}\u00a0`}
          <NativeText style={{ color: colors[ornamentColor] }}>{formatVerseOrnament(ayah)}</NativeText>
        </Fragment>
      ))}
    </ArabicText>
  );
}
