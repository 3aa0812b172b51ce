import { isOpeningPage } from '@remembrance/content/quran/quran-format';
import type { VerseReference } from '@remembrance/content/types/quran';
import { Fragment, memo, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { LineMetrics } from '../../../domain/quran/line-fit';
import {
  calculateLineMetrics,
  calculateLineOffset,
  matchLineMetrics,
  PAGE_MARGIN,
  type Size,
} from '../../../domain/quran/page-metrics';
import type { VerseMarks } from '../../../domain/quran/reader-view';
import { isSameVerse } from '../../../domain/quran/verse-reference';
import type { QuranText } from '../../../state/quran/use-quran-text';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { useDoubleTapFilter } from '../../../ui/controls/use-double-tap-filter';
import { Banner } from '../../../ui/feedback/banner';
import { StarBadge } from '../../../ui/ornaments/star-badge';
import { useReducedMotion } from '../../../ui/reduced-motion';
import { useTheme } from '../../../ui/theme';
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
  /** At a zoom of 1. */
  width: number;
  /** A zoomed page grows to this width, and pans beyond it. */
  maxWidth: number;
  height: number;
  hasFacingPage: boolean;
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

function calculatePageMetrics(
  { lines, spacing }: TypesetPage,
  facingPage: TypesetPage | undefined,
  textSize: Size,
): LineMetrics {
  const metrics = calculateLineMetrics(lines, spacing, textSize);
  if (facingPage === undefined) return metrics;
  return matchLineMetrics(metrics, calculateLineMetrics(facingPage.lines, facingPage.spacing, textSize));
}

function findLineIndex({ lines }: TypesetPage, verse: VerseReference): number {
  return lines.findIndex(
    (line) => line.kind === 'text' && line.segments.some((segment) => isSameVerse(verse, segment)),
  );
}

interface PageViewProps extends Omit<MushafPageProps, 'hasFacingPage' | 'maxWidth'> {
  /** The text of a facing page with which this one shares its metrics. */
  facingText?: QuranText<TypesetPage>;
}

/** The head, the frame and the number do not wait for the text. */
function PageView({
  page,
  width,
  height,
  currentVerse,
  facingText,
  zoom = 1,
  hasPageNumber = false,
  onMarginPress,
  ...marks
}: PageViewProps): ReactNode {
  const { value: typesetPage, errorBanner } = useTypesetPage(page);
  const direction = useTheme().isRightToLeft ? 'rtl' : 'ltr';
  const { t, formatDigits } = useLocale();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const handleMarginPress = useDoubleTapFilter(onMarginPress);
  const isFramed = isOpeningPage(page);
  const insets = isFramed ? FRAME_INSETS : NO_INSETS;
  const marginHeight = PAGE_HEAD_HEIGHT + BOTTOM_PADDING + (hasPageNumber ? PAGE_NUMBER_SIZE : 0);
  const textSize = {
    width: width * zoom - 2 * (PAGE_MARGIN + insets.horizontal),
    height: height - marginHeight - 2 * insets.vertical,
  };
  const isFacingTextLoading = facingText !== undefined && !facingText.value && !facingText.errorBanner;
  const metrics =
    typesetPage && !isFacingTextLoading
      ? calculatePageMetrics(typesetPage, facingText?.value, textSize)
      : null;

  const overflowsHeight =
    typesetPage && metrics && metrics.lineHeight > textSize.height / typesetPage.lines.length;
  const scrollOffset =
    overflowsHeight && currentVerse
      ? calculateLineOffset(findLineIndex(typesetPage, currentVerse), metrics.lineHeight, height)
      : null;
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
              {typesetPage && metrics && (
                <PageLines typesetPage={typesetPage} metrics={metrics} isFramed={isFramed} {...marks} />
              )}
              {errorBanner && (
                <View style={{ direction }}>
                  <Banner {...errorBanner} />
                </View>
              )}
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

/** Pages 1 and 2 have centered lines of different lengths, so each alone would have its own type size. */
function OpeningSpreadPage(props: PageViewProps): ReactNode {
  const facingText = useTypesetPage(props.page === 1 ? 2 : 1);
  return <PageView {...props} facingText={facingText} />;
}

export const MushafPage = memo(function MushafPage({
  hasFacingPage,
  maxWidth,
  ...props
}: MushafPageProps): ReactNode {
  const Page = hasFacingPage && isOpeningPage(props.page) ? OpeningSpreadPage : PageView;
  return (
    <View
      testID={`mushaf-page-${props.page}`}
      style={{ width: props.width * (props.zoom ?? 1), maxWidth, height: props.height }}
    >
      <Page {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  body: { flexGrow: 1, justifyContent: 'center', paddingBottom: BOTTOM_PADDING },
  pageNumber: { alignItems: 'center' },
});
