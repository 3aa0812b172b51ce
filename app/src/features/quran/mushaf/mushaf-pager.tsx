import { getPageNumber, getPageStart } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import {
  Fragment,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import {
  calculateMaxPageWidth,
  calculatePageWidth,
  countFacingPages,
  GUTTER_WIDTH,
  type Size,
} from '../../../domain/quran/page-metrics';
import type { ReaderViewProps } from '../../../domain/quran/reader-view';
import { paginationAtom } from '../../../state/quran/loaded-mushaf';
import { createStylesHook } from '../../../ui/theme';
import { BORDER_WIDTH, GAP } from '../../../ui/tokens/layout';
import { useIsOnScreen } from '../use-is-on-screen';
import { MushafPage, type PageOptions } from './mushaf-page';
import { useMushafLoading } from './use-mushaf-loading';

type MushafPagerProps = ReaderViewProps & PageOptions;

function Gutter(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.gutter}>
      <View testID="mushaf-spine" style={styles.spine} />
    </View>
  );
}

/**
 * A spread is one page, or two facing pages. Horizontal offsets under a right-to-left layout differ between iOS
 * and Android, and FlatList and FlashList correct them by the app's direction rather than their own. So this is a
 * ScrollView that is always left to right, with the last spread at offset 0, which mounts only the current spread
 * and the adjacent ones.
 */
function SpreadList({
  size,
  facingPageCount,
  position,
  selectedVerse,
  onMove,
  ...pageOptions
}: MushafPagerProps & { size: Size; facingPageCount: number }): ReactNode {
  const styles = useStyles();
  const isOnScreen = useIsOnScreen();
  const pagination = useAtomValue(paginationAtom);
  const spreadCount = pagination.pageStartIndexes.length / facingPageCount;
  const currentSpread = Math.ceil(getPageNumber(position, pagination) / facingPageCount);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledSpreadRef = useRef(currentSpread);

  const isValidSpread = (spread: number): boolean => spread >= 1 && spread <= spreadCount;
  const toFirstPage = (spread: number): number => (spread - 1) * facingPageCount + 1;
  const toOffset = (spread: number): number => (spreadCount - spread) * size.width;
  const selectIfOnPage = (verse: VerseReference | null, page: number): VerseReference | null =>
    verse && getPageNumber(verse, pagination) === page ? verse : null;

  // The adjacent spreads render in a deferred pass, so that they do not delay the current spread.
  const deferredSpread = useDeferredValue(size.height > 0 ? currentSpread : null);
  const mountedSpreads = [currentSpread + 1, currentSpread, currentSpread - 1]
    .filter(isValidSpread)
    .filter(
      (spread) =>
        spread === currentSpread || (deferredSpread !== null && Math.abs(spread - deferredSpread) <= 1),
    );
  useMushafLoading(
    toFirstPage(Math.max(1, currentSpread - 1)),
    Math.min(spreadCount, currentSpread + 1) * facingPageCount,
  );

  const scrollToCurrentSpread = (): void =>
    scrollViewRef.current?.scrollTo({ x: toOffset(currentSpread), animated: false });
  const restoreOffset = useEffectEvent(() => {
    if (isOnScreen) scrollToCurrentSpread();
  });
  const requestedSpread = position.cause === 'scroll' ? null : currentSpread;
  useEffect(() => {
    if (requestedSpread !== null) restoreOffset();
  }, [requestedSpread]);
  useEffect(() => restoreOffset(), [isOnScreen]);

  const reportOffset = (offset: number): void => {
    const spread = spreadCount - Math.round(offset / size.width);
    // Events are asynchronous: a late one, from the previous page or an unmounted list, must not move the position.
    if (!isOnScreen || scrollViewRef.current === null || spread === scrolledSpreadRef.current) return;
    scrolledSpreadRef.current = spread;
    if (spread !== currentSpread && isValidSpread(spread))
      onMove(getPageStart(toFirstPage(spread), pagination), 'scroll');
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="mushaf-pager"
      horizontal
      pagingEnabled
      scrollEnabled={(pageOptions.zoom ?? 1) === 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onContentSizeChange={scrollToCurrentSpread}
      onScroll={(event) => reportOffset(event.nativeEvent.contentOffset.x)}
      style={{ width: size.width }}
      contentContainerStyle={{ width: spreadCount * size.width }}
    >
      <View style={{ width: toOffset(Math.max(...mountedSpreads)) }} />
      {mountedSpreads.map((spread) => (
        <View key={spread} aria-hidden={spread !== currentSpread} style={[styles.spread, size]}>
          {Array.from({ length: facingPageCount }, (_, index) => toFirstPage(spread) + index).map(
            (page, index) => (
              <Fragment key={page}>
                {index > 0 && <Gutter />}
                <MushafPage
                  page={page}
                  width={calculatePageWidth(size, facingPageCount)}
                  maxWidth={calculateMaxPageWidth(size, facingPageCount)}
                  height={size.height}
                  hasFacingPage={facingPageCount > 1}
                  currentVerse={selectIfOnPage(position, page)}
                  selectedVerse={selectIfOnPage(selectedVerse, page)}
                  {...pageOptions}
                />
              </Fragment>
            ),
          )}
        </View>
      ))}
    </ScrollView>
  );
}

/** The pages of the chosen mushaf, turned right to left in every language. It fills its container. */
export function MushafPager(props: MushafPagerProps): ReactNode {
  const styles = useStyles();
  const pageCount = useAtomValue(paginationAtom).pageStartIndexes.length;
  const windowSize = useWindowDimensions();
  const facingPageCount = countFacingPages(windowSize);
  const [size, setSize] = useState<Size>({ width: windowSize.width, height: 0 });
  const updateSize = ({ width, height }: Size): void => {
    if (width > 0) setSize({ width, height });
  };
  return (
    <View onLayout={(event) => updateSize(event.nativeEvent.layout)} style={styles.pager}>
      {/* An offset means another page once one of these values changes, so the list starts again. */}
      <SpreadList
        key={`${size.width}:${pageCount}:${facingPageCount}`}
        size={size}
        facingPageCount={facingPageCount}
        {...props}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pager: { flex: 1, direction: 'ltr' },
  spread: { flexDirection: 'row-reverse', justifyContent: 'center' },
  gutter: { width: GUTTER_WIDTH, alignItems: 'center', paddingVertical: GAP },
  spine: { flex: 1, width: BORDER_WIDTH, backgroundColor: colors.accent, opacity: 0.4 },
}));
