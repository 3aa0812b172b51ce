import { getPageNumber, getPageStart, isValidPage } from '@remembrance/content/quran/positions';
import { PAGE_COUNT } from '@remembrance/content/types/quran';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../ui/theme';
import { MushafPage } from './mushaf-page';
import type { ReaderViewProps } from './use-reader-position';

/**
 * The 604 pages, turned right to left in both languages. Horizontal offsets under a right-to-left layout
 * differ between iOS and Android, and FlatList and FlashList correct them by the app's direction rather than
 * their own. So this is a ScrollView that is always left to right, with page 604 at offset 0, which mounts
 * only the current page and its neighbors.
 */
export function MushafPager({ position, selectedVerse, onMove, onVersePress }: ReaderViewProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const currentPage = getPageNumber(position);
  const scrolledPageRef = useRef(currentPage);
  const selectedPage = selectedVerse && getPageNumber(selectedVerse);

  // The neighbors render in a deferred pass, so that they do not delay the current page.
  const deferredPage = useDeferredValue(height > 0 ? currentPage : null);
  const mountedPages = [currentPage + 1, currentPage, currentPage - 1]
    .filter(isValidPage)
    .filter((page) => page === currentPage || (deferredPage !== null && Math.abs(page - deferredPage) <= 1));

  const toOffset = (page: number): number => (PAGE_COUNT - page) * width;
  const scrollToCurrentPage = (): void =>
    scrollViewRef.current?.scrollTo({ x: toOffset(currentPage), animated: false });
  const followPosition = useEffectEvent(() => {
    if (position.cause !== 'scroll') scrollToCurrentPage();
  });
  useEffect(() => followPosition(), [currentPage]);

  const reportOffset = (offset: number): void => {
    const page = PAGE_COUNT - Math.round(offset / width);
    // Events are asynchronous: a late one from the previous page must not undo a turn by a button or the recitation.
    if (page === scrolledPageRef.current) return;
    scrolledPageRef.current = page;
    if (page !== currentPage && isValidPage(page)) onMove(getPageStart(page), 'scroll');
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="mushaf-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={scrollToCurrentPage}
      onScroll={(event) => reportOffset(event.nativeEvent.contentOffset.x)}
      style={styles.pager}
      contentContainerStyle={{ width: PAGE_COUNT * width }}
    >
      <View style={{ width: toOffset(Math.max(...mountedPages)) }} />
      {mountedPages.map((page) => (
        <View key={page} aria-hidden={page !== currentPage} style={{ width, height }}>
          <MushafPage
            page={page}
            width={width}
            height={height}
            selectedVerse={page === selectedPage ? selectedVerse : null}
            onVersePress={onVersePress}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(() => ({ pager: { flex: 1, direction: 'ltr' } }));
