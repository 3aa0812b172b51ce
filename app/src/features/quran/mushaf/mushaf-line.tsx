import { selectVerse } from '@remembrance/content/quran/verses';
import type { LineSegment, TextLine } from '@remembrance/content/types/mushaf';
import type { ArabicVerse } from '@remembrance/content/types/quran';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { fitLine, type LineMetrics } from '../../../domain/quran/line-fit';
import type { VerseMarks } from '../../../domain/quran/reader-view';
import { isSameVerse } from '../../../domain/quran/verse-reference';
import { useIsBookmarked } from '../../../state/quran/bookmarks';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { useVerseHighlight } from '../use-verse-highlight';
import { MushafText } from './mushaf-text';
import { findFirstHiddenIndex, getSpokenText } from './verse-marks';

interface MushafLineProps extends VerseMarks {
  line: TextLine;
  verses: ArabicVerse[];
  fontFamily: string;
  metrics: LineMetrics;
}

/** Screen readers get the whole verse from its first segment and skip the others. */
function VerseSegment({
  segment,
  verses,
  fontFamily,
  metrics: { fontSize, lineHeight },
  selectedVerse,
  highlightedVerses = [],
  hiddenWords,
  onVersePress,
}: Omit<MushafLineProps, 'line'> & { segment: LineSegment }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const { surah, ayah, words, firstWordIndex, ornament } = segment;
  const isHighlighted = highlightedVerses.some((verse) => isSameVerse(verse, segment));
  const { backgroundColor } = useVerseHighlight(segment, isSameVerse(selectedVerse, segment), isHighlighted);
  const ornamentColor = useIsBookmarked(segment) ? colors.primary : colors.accentText;
  const firstHiddenIndex = findFirstHiddenIndex(segment, hiddenWords);
  const isVerseStart = firstWordIndex === 0;
  const gapCount = ornament ? words.length : words.length - 1;
  const font = { fontFamily, fontSize };
  return (
    <Touchable
      role="link"
      accessible={isVerseStart}
      aria-hidden={!isVerseStart}
      aria-label={`${t('quran.verse', { ayah })}, ${getSpokenText(selectVerse(verses, segment), firstHiddenIndex)}`}
      aria-selected={backgroundColor !== undefined}
      onPress={() => onVersePress({ surah, ayah })}
      style={[styles.segment, { flexGrow: gapCount, height: lineHeight, backgroundColor }]}
    >
      {words.map(({ text, widthEm }, index) =>
        firstWordIndex + index < firstHiddenIndex ? (
          <MushafText key={index} {...font} text={text} width={widthEm * fontSize} color={colors.text} />
        ) : (
          <View
            key={index}
            testID="hidden-word"
            style={{ width: widthEm * fontSize, paddingTop: fontSize / 2 }}
          >
            <View style={styles.rule} />
          </View>
        ),
      )}
      {ornament && (
        <MushafText
          {...font}
          text={ornament.text}
          width={ornament.widthEm * fontSize}
          color={ornamentColor}
        />
      )}
    </Touchable>
  );
}

/** Phones do not justify a single line of text, so each word is a flex item and each gap grows equally. */
export function MushafLine({ line, ...segmentProps }: MushafLineProps): ReactNode {
  const styles = useStyles();
  const { width, scaleX } = fitLine(line, segmentProps.metrics);
  return (
    <View testID="mushaf-line" style={[styles.line, { width, transform: [{ scaleX }] }]}>
      {line.segments.map((segment, index) => (
        <Fragment key={segment.ayah}>
          {index > 0 && <View style={styles.gap} />}
          <VerseSegment segment={segment} {...segmentProps} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { direction: 'rtl', flexDirection: 'row' },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: 4,
    // The boxes of its words overlap other verses.
    pointerEvents: 'box-only',
  },
  gap: { flexGrow: 1 },
  rule: { height: 2, marginHorizontal: 2, borderRadius: 1, backgroundColor: colors.border },
}));
