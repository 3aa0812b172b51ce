import { listPageLines } from '@remembrance/content/quran/mushaf-pages';
import { isOpeningPage } from '@remembrance/content/quran/quran-format';
import { getBasmala } from '@remembrance/content/quran/verses';
import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { calculatePageFontSize, PAGE_MARGIN } from '../../domain/quran/line-fit';
import { FRAME_INSET, IlluminatedFrame } from './illuminated-frame';
import { MushafLine, MushafText } from './mushaf-line';
import { SurahBanner } from './surah-banner';
import type { ReaderViewProps } from './use-reader-position';

/** Below this height the marks of adjacent lines touch, so the page scrolls instead. */
const MIN_LINE_HEIGHT_EM = 1.55;
const MAX_LINE_HEIGHT_EM = 2.4;
const BANNER_MARGIN = 2;

interface MushafPageProps extends Pick<ReaderViewProps, 'selectedVerse' | 'onVersePress'> {
  page: number;
  width: number;
  height: number;
}

export const MushafPage = memo(function MushafPage({
  page,
  width,
  height,
  ...lineProps
}: MushafPageProps): ReactNode {
  const lines = useMemo(() => listPageLines(page), [page]);
  const Frame = isOpeningPage(page) ? IlluminatedFrame : Fragment;
  const lineWidth = width - 2 * (PAGE_MARGIN + (isOpeningPage(page) ? FRAME_INSET : 0));
  const fontSize = calculatePageFontSize(lines, lineWidth);
  const lineHeight = Math.min(
    Math.max(height / lines.length, fontSize * MIN_LINE_HEIGHT_EM),
    fontSize * MAX_LINE_HEIGHT_EM,
  );
  const metrics = { fontSize, lineWidth, lineHeight };
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <Frame>
        {lines.map((line, index) => (
          <View key={index} style={[styles.line, { height: lineHeight }]}>
            {line.kind === 'banner' && (
              <SurahBanner surah={line.surah} height={lineHeight - 2 * BANNER_MARGIN} />
            )}
            {line.kind === 'basmala' && <MushafText text={getBasmala()} fontSize={fontSize} />}
            {line.kind === 'text' && <MushafLine line={line} metrics={metrics} {...lineProps} />}
          </View>
        ))}
      </Frame>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
  line: { alignItems: 'center', justifyContent: 'center' },
});
