import { getStandardText } from '@remembrance/content/quran/verses';
import type { LineSegment, TextLine, VerseReference } from '@remembrance/content/types/quran';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { fitLine, SPACE_WIDTH_EM } from '../../domain/quran/line-fit';
import { isSameVerse } from '../../domain/quran/verse-reference';
import { useIsBookmarked } from '../../state/quran/bookmarks';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { formatVerseOrnament } from '../../ui/text/verse-ornament';
import { createStylesHook, useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens/colors';
import { FONT_FAMILIES } from '../../ui/tokens/typography';
import type { LineMetrics } from './page-metrics';
import { useVerseHighlight } from './use-verse-highlight';

/** The font's tallest and lowest marks fit within this height. */
const WORD_HEIGHT_EM = 2;

interface MushafLineProps {
  line: TextLine;
  metrics: LineMetrics;
  selectedVerse: VerseReference | null;
  onVersePress: (verse: VerseReference) => void;
}

/**
 * Text whose size the page determines, so no text-size setting applies. Phones clip glyphs to the text's box,
 * and pause marks overhang their word: a no-break space on each side widens the box, and the margin cancels it.
 */
export function MushafText({
  text,
  fontSize,
  color = 'text',
}: {
  text: string;
  fontSize: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  const height = Math.ceil(fontSize * WORD_HEIGHT_EM);
  const style = {
    fontSize,
    height,
    lineHeight: height,
    marginHorizontal: -SPACE_WIDTH_EM * fontSize,
    color: colors[color],
  };
  return (
    <NativeText allowFontScaling={false} style={[useStyles().text, style]}>
      {`\u00a0${text}\u00a0`}
    </NativeText>
  );
}

/** Screen readers get the whole verse from its first segment and skip the others. */
function VerseSegment({
  segment,
  metrics: { fontSize, lineHeight },
  selectedVerse,
  onVersePress,
}: Omit<MushafLineProps, 'line'> & { segment: LineSegment }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const { surah, ayah, words, isVerseStart, isVerseEnd } = segment;
  const backgroundColor = useVerseHighlight(segment, isSameVerse(selectedVerse, segment));
  const isBookmarked = useIsBookmarked(segment);
  const gapCount = isVerseEnd ? words.length : words.length - 1;
  return (
    <Touchable
      role="link"
      accessible={isVerseStart}
      aria-hidden={!isVerseStart}
      aria-label={`${t('quran.verse', { ayah })}, ${getStandardText(surah, ayah)}`}
      aria-selected={backgroundColor !== undefined}
      onPress={() => onVersePress({ surah, ayah })}
      style={[styles.segment, { flexGrow: gapCount, height: lineHeight, backgroundColor }]}
    >
      {words.map((word, index) => (
        <MushafText key={index} text={word} fontSize={fontSize} />
      ))}
      {isVerseEnd && (
        <MushafText
          text={formatVerseOrnament(ayah)}
          fontSize={fontSize}
          color={isBookmarked ? 'primary' : 'accentText'}
        />
      )}
    </Touchable>
  );
}

/** Phones do not justify a single line of text, so each word is a flex item and each gap grows equally. */
export function MushafLine({ line, ...segmentProps }: MushafLineProps): ReactNode {
  const styles = useStyles();
  const { fontSize, lineWidth } = segmentProps.metrics;
  const { width, scaleX } = fitLine(line, fontSize, lineWidth);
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

const useStyles = createStylesHook(() => ({
  line: { direction: 'rtl', flexDirection: 'row' },
  segment: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', borderRadius: 4 },
  gap: { flexGrow: 1 },
  text: { fontFamily: FONT_FAMILIES.quran, textAlign: 'center', writingDirection: 'rtl' },
}));
