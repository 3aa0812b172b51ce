import { isOpeningPage } from '@remembrance/content/quran/quran-format';
import type { VerseReference } from '@remembrance/content/types/quran';
import { Fragment, memo, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { calculateLineMetrics, PAGE_MARGIN } from '../../../domain/quran/page-metrics';
import type { VerseMarks } from '../../../domain/quran/reader-view';
import { isSameVerse } from '../../../domain/quran/verse-reference';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { useDoubleTapFilter } from '../../../ui/controls/use-double-tap-filter';
import { Banner } from '../../../ui/feedback/banner';
import { StarBadge } from '../../../ui/ornaments/star-badge';
import { useReducedMotion } from '../../../ui/reduced-motion';
import { useTheme } from '../../../ui/theme';
import { SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { FRAME_INSETS, IlluminatedFrame } from './illuminated-frame';
import { PAGE_HEAD_HEIGHT, PageHead } from './page-head';
import { PageLines } from './page-lines';
import type { TypesetPage } from './typeset-page';
import { useTypesetPage } from './use-typeset-page';

const NO_INSETS = { horizontal: 0, vertical: 0 };
const PAGE_NUMBER_SIZE = 38;

/** Room for the marks below the last line. */
const BOTTOM_PADDING = 4;

export interface PageOptions extends VerseMarks {
  /** Above 1, the page is larger than its container and pans. */
  zoom?: number;
  hasPageNumber?: boolean;
  /** Called for a tap outside the verses. */
  onMarginPress?: () => void;
}

interface MushafPageProps extends PageOptions {
  page: number;
  width: number;
  height: number;
  /** A page that is taller than `height` scrolls to this verse. */
  currentVerse: VerseReference | null;
}

/** Starts at the right edge, where the lines begin. */
function HorizontalPanView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {children}
    </ScrollView>
  );
}

function LoadedPage({
  typesetPage,
  page,
  width,
  height,
  currentVerse,
  zoom = 1,
  hasPageNumber = false,
  onMarginPress,
  ...marks
}: MushafPageProps & { typesetPage: TypesetPage }): ReactNode {
  const { t, formatDigits } = useLocale();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const handleMarginPress = useDoubleTapFilter(onMarginPress);
  const isFramed = isOpeningPage(page);
  const insets = isFramed ? FRAME_INSETS : NO_INSETS;
  const marginHeight = PAGE_HEAD_HEIGHT + BOTTOM_PADDING + (hasPageNumber ? PAGE_NUMBER_SIZE : 0);
  const metrics = calculateLineMetrics(typesetPage.lines, typesetPage.spacing, {
    width: width * zoom - 2 * (PAGE_MARGIN + insets.horizontal),
    height: height - marginHeight - 2 * insets.vertical,
  });

  const currentLineIndex = typesetPage.lines.findIndex(
    (line) => line.kind === 'text' && line.segments.some((segment) => isSameVerse(currentVerse, segment)),
  );
  // The two lines above it can be the banner and the basmala of its surah.
  const scrollOffset = currentVerse && Math.max(0, currentLineIndex - 2) * metrics.lineHeight;
  useEffect(() => {
    if (scrollOffset !== null)
      scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  const Frame = isFramed ? IlluminatedFrame : Fragment;
  const PanView = zoom > 1 ? HorizontalPanView : Fragment;
  return (
    <ScrollView ref={scrollViewRef} alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
      <PanView>
        <Pressable
          testID="mushaf-margin"
          accessible={false}
          tabIndex={-1}
          onPress={handleMarginPress}
          style={[styles.page, { width: width * zoom }]}
        >
          <PageHead page={page} />
          <View style={styles.body}>
            <Frame>
              <PageLines typesetPage={typesetPage} metrics={metrics} isFramed={isFramed} {...marks} />
            </Frame>
          </View>
          {hasPageNumber && (
            <Touchable
              aria-label={t('quran.reader.showControls')}
              onPress={onMarginPress}
              style={styles.pageNumber}
            >
              <StarBadge label={formatDigits(page)} size={PAGE_NUMBER_SIZE} />
            </Touchable>
          )}
        </Pressable>
      </PanView>
    </ScrollView>
  );
}

export const MushafPage = memo(function MushafPage(props: MushafPageProps): ReactNode {
  const { value: typesetPage, errorBanner } = useTypesetPage(props.page);
  const direction = useTheme().isRightToLeft ? 'rtl' : 'ltr';
  return (
    <View style={{ width: props.width, height: props.height }}>
      {typesetPage && <LoadedPage typesetPage={typesetPage} {...props} />}
      {errorBanner && (
        <View style={{ direction, padding: SCREEN_MARGIN }}>
          <Banner {...errorBanner} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  body: { flexGrow: 1, justifyContent: 'center', paddingBottom: BOTTOM_PADDING },
  pageNumber: { alignItems: 'center' },
});
