import { getBasmala } from '@remembrance/content/quran/embedded-verses';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LineMetrics } from '../../../domain/quran/line-fit';
import type { VerseMarks } from '../../../domain/quran/reader-view';
import { useTheme } from '../../../ui/theme';
import { SurahBanner } from '../surah-banner';
import { MushafLine } from './mushaf-line';
import { MushafText } from './mushaf-text';
import type { TypesetPage } from './typeset-page';

const BANNER_MARGIN = 2;

interface PageLinesProps extends VerseMarks {
  typesetPage: TypesetPage;
  metrics: LineMetrics;
  isFramed: boolean;
}

export function PageLines({ typesetPage, metrics, isFramed, ...marks }: PageLinesProps): ReactNode {
  const { colors } = useTheme();
  const { lines, verses, fontFamily, basmala } = typesetPage;
  const { fontSize, lineWidth, lineHeight } = metrics;
  return lines.map((line, index) => (
    <View
      key={index}
      style={[
        styles.line,
        { width: lineWidth, height: lineHeight },
        isFramed && line.kind === 'banner' && styles.framedBanner,
      ]}
    >
      {line.kind === 'banner' && <SurahBanner surah={line.surah} height={lineHeight - 2 * BANNER_MARGIN} />}
      {line.kind === 'basmala' && (
        <View accessible aria-label={getBasmala().standardText}>
          <MushafText {...basmala} width={lineWidth} fontSize={fontSize} color={colors.text} />
        </View>
      )}
      {line.kind === 'text' && (
        <MushafLine line={line} verses={verses} fontFamily={fontFamily} metrics={metrics} {...marks} />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // Clears the rounded corners of the frame's panel.
  framedBanner: { paddingHorizontal: 30 },
});
