import { listPageLines } from '@remembrance/content/quran/mushaf-pages';
import { isOpeningPage } from '@remembrance/content/quran/quran-format';
import { getBasmala } from '@remembrance/content/quran/verses';
import { Fragment, memo, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../domain/quran/line-fit';
import { FRAME_INSETS, IlluminatedFrame } from './illuminated-frame';
import { MushafLine, MushafText } from './mushaf-line';
import { calculateLineMetrics } from './page-metrics';
import { SurahBanner } from './surah-banner';
import type { ReaderViewProps } from './use-reader-position';

const BANNER_MARGIN = 2;
const NO_INSETS = { horizontal: 0, vertical: 0 };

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
  const isFramed = isOpeningPage(page);
  const Frame = isFramed ? IlluminatedFrame : Fragment;
  const insets = isFramed ? FRAME_INSETS : NO_INSETS;
  const metrics = calculateLineMetrics(
    lines,
    width - 2 * (PAGE_MARGIN + insets.horizontal),
    height - 2 * insets.vertical,
  );
  const { fontSize, lineWidth, lineHeight } = metrics;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <Frame>
        {lines.map((line, index) => (
          <View
            key={index}
            style={[
              styles.line,
              { width: lineWidth, height: lineHeight },
              isFramed && line.kind === 'banner' && styles.framedBanner,
            ]}
          >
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
  line: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // Clears the rounded corners of the frame's panel.
  framedBanner: { paddingHorizontal: 30 },
});
