import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { ArabicText, type ArabicTextProps } from './arabic-text';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

interface QuranPassageProps extends Omit<ArabicTextProps, 'variant' | 'children'> {
  /** `text` is the display text, without the verse number. */
  verses: readonly { ayah: number; text: string }[];
  ornamentColor?: ColorName;
}

/** Returns the digits that the Quran font draws as the ornament of verse `ayah`. */
export function formatVerseOrnament(ayah: number): string {
  return String(ayah).replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Verses as one paragraph in the Quran font. A no-break space keeps each ornament with its last word. */
export function QuranPassage({
  verses,
  ornamentColor = 'accentText',
  ...props
}: QuranPassageProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ArabicText variant="quran" {...props}>
      {verses.map(({ ayah, text }, index) => (
        <Fragment key={index}>
          {`${index === 0 ? '' : ' '}${text}\u00a0`}
          <NativeText style={{ color: colors[ornamentColor] }}>{formatVerseOrnament(ayah)}</NativeText>
        </Fragment>
      ))}
    </ArabicText>
  );
}
