import { listSegments } from '@remembrance/content/adhkar/segments';
import type { Dhikr, DhikrSegment } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import { Fragment, type ReactNode } from 'react';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { splitByDirection } from '../../../domain/adhkar/text-direction';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { ArabicText } from '../../../ui/text/arabic-text';
import { QuranPassage } from '../../../ui/text/quran-passage';
import { Text } from '../../../ui/text/text';
import { InterleavedText, NeedMarker, SegmentArabic, type TextLayout } from './interleaved-text';

/** Joins each run of phrases that no need marker interrupts. */
function joinPhrases(segments: DhikrSegment[]): DhikrSegment[] {
  const paragraphs: DhikrSegment[] = [];
  for (const segment of segments) {
    const lastParagraph = paragraphs.at(-1);
    if (lastParagraph?.kind === 'phrase' && !lastParagraph.isFollowedByNeed)
      paragraphs.splice(-1, 1, { ...segment, text: `${lastParagraph.text} ${segment.text}` });
    else paragraphs.push(segment);
  }
  return paragraphs;
}

function ContinuousArabic({ original, scale }: { original: Dhikr; scale: number }): ReactNode {
  const segments = listSegments(original);
  const verses = segments.filter((segment) => segment.kind === 'verse');
  return (
    <>
      {joinPhrases(segments.filter(({ kind }) => kind !== 'verse')).map((segment, index) => (
        <Fragment key={index}>
          <SegmentArabic segment={segment} align="center" scale={scale} />
          <NeedMarker segment={segment} />
        </Fragment>
      ))}
      {verses.length > 0 && <QuranPassage verses={verses} align="center" scale={scale} />}
    </>
  );
}

/** A text that the user wrote. Each paragraph takes the direction and font of its own language. */
function UserText({ text, scale }: { text: string; scale: number }): ReactNode {
  return splitByDirection(text).map((block, index) =>
    block.direction === 'rtl' ? (
      <ArabicText key={index} align="center" scale={scale}>
        {block.text}
      </ArabicText>
    ) : (
      <Text key={index} variant="heading" weight="regular" direction="ltr" align="center" scale={scale * 0.9}>
        {block.text}
      </Text>
    ),
  );
}

/** The words of `dhikr`, in the forms that the reading options select. */
export function RecitedText({
  dhikr,
  align = 'start',
  scale = 1,
}: { dhikr: ResolvedDhikr } & Partial<TextLayout>): ReactNode {
  const { textSizePercent, showsTranslation, showsTransliteration } = useAtomValue(readerSettingsAtom);
  const textScale = (scale * textSizePercent) / 100;
  if (dhikr.userText !== null) return <UserText text={dhikr.userText} scale={textScale} />;
  return showsTranslation || showsTransliteration ? (
    <InterleavedText original={dhikr.original} align={align} scale={textScale} />
  ) : (
    <ContinuousArabic original={dhikr.original} scale={textScale} />
  );
}
