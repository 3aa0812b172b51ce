import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitByDirection } from '../../domain/adhkar/text-direction';
import { clampNumber } from '../../domain/math/clamp-number';
import type { CardDescription } from '../../state/cards/describe-card';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { ArabicText } from '../../ui/text/arabic-text';
import { QuranPassage } from '../../ui/text/quran-passage';
import { ScriptText } from '../../ui/text/script-text';
import { Text, type TextProps } from '../../ui/text/text';

const TEXT_GAP = 6;
const DIVIDER_HEIGHT = 20;

/** Arabic of up to SHORT_TEXT_LENGTH characters is enlarged, by at most MAX_ARABIC_SCALE. */
const SHORT_TEXT_LENGTH = 90;
const MAX_ARABIC_SCALE = 1.8;

/** A text of more lines becomes one paragraph, because it could not be fitted at a legible size. */
const MAX_LINE_COUNT = 12;

interface CardTextProps {
  description: CardDescription;
  showsMeaning: boolean;
}

type WordingProps = Pick<TextProps, 'color' | 'scale' | 'scaling'> & Pick<CardTextProps, 'description'>;

function Wording({ description, ...styleProps }: WordingProps): ReactNode {
  const { isQuran, segments } = description;
  const textProps = { ...styleProps, align: 'center' } as const;
  if (description.text === '') return null;
  if (!isQuran) {
    const lines = description.text.split('\n');
    return splitByDirection(lines.join(lines.length > MAX_LINE_COUNT ? ' ' : '\n')).map(
      ({ text, direction }, index) =>
        direction === 'rtl' ? (
          <ArabicText key={index} {...textProps}>
            {text}
          </ArabicText>
        ) : (
          <Text key={index} variant="heading" weight="regular" direction="ltr" {...textProps}>
            {text}
          </Text>
        ),
    );
  }
  const verses = segments.flatMap(({ text, ayah }) => (ayah === undefined ? [] : { text, ayah }));
  // A basmala, or the first part of a verse that continues in the next image.
  const unnumberedTexts = segments.flatMap(({ text, ayah }) =>
    ayah === undefined && text !== '' ? text : [],
  );
  return (
    <>
      {unnumberedTexts.map((text) => (
        <ArabicText key={text} variant="quran" {...textProps}>
          {text}
        </ArabicText>
      ))}
      {verses.length > 0 && (
        <QuranPassage
          verses={verses}
          ornamentColor={textProps.color === 'onArtwork' ? 'onArtworkAccent' : 'accent'}
          {...textProps}
        />
      )}
    </>
  );
}

/** A card's words on a surface, at the user's text size. */
export function SurfaceCardText({ description, showsMeaning }: CardTextProps): ReactNode {
  return (
    <View style={{ gap: TEXT_GAP }}>
      <Wording description={description} scale={0.88} />
      {showsMeaning && description.meaning !== null ? (
        <ScriptText language={description.meaningLanguage} color="textSecondary" align="center">
          {description.meaning}
        </ScriptText>
      ) : (
        <StarDivider />
      )}
    </View>
  );
}

/** A card's words and source over artwork. By default, `scale` alone sets their size. */
export function ArtworkCardText({
  description,
  showsMeaning,
  scale,
  scaling = 'none',
}: CardTextProps & Pick<TextProps, 'scaling'> & { scale: number }): ReactNode {
  const { text, citation } = description;
  const meaning = showsMeaning ? description.meaning : null;
  const arabicScale = clampNumber(Math.cbrt(SHORT_TEXT_LENGTH / text.length), 1, MAX_ARABIC_SCALE);
  return (
    <View style={{ gap: TEXT_GAP * scale }}>
      <Wording description={description} color="onArtwork" scale={scale * arabicScale} scaling={scaling} />
      <View style={{ height: DIVIDER_HEIGHT * scale, justifyContent: 'center' }}>
        <View style={{ transform: [{ scale }] }}>
          <StarDivider color="onArtworkAccent" />
        </View>
      </View>
      {meaning !== null && (
        <ScriptText
          language={description.meaningLanguage}
          color="onArtworkSecondary"
          align="center"
          scale={scale}
          scaling={scaling}
        >
          {meaning}
        </ScriptText>
      )}
      {citation !== null && (
        <Text variant="caption" color="onArtworkAccent" align="center" scale={scale} scaling={scaling}>
          {citation}
        </Text>
      )}
    </View>
  );
}
