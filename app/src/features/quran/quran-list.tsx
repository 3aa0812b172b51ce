import type { Surah } from '@remembrance/content/types/quran';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Bookmark } from '../../state/quran/bookmarks';
import type { VerseItem } from '../../state/search/verse-items';
import { useDrawDistance } from '../../ui/lists/use-draw-distance';
import { useTabScrollRef } from '../../ui/screen/use-tab-scroll-ref';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { BookmarkNote } from './bookmark-note';
import { JuzRow, QuarterRow, SurahRow } from './index-rows';
import { VersePreviewRow, VerseResultRow } from './verse-preview-row';

export type QuranListItem =
  | { kind: 'surah'; surah: Surah }
  | { kind: 'juz'; juz: number }
  | { kind: 'quarter'; quarter: number }
  | { kind: 'bookmark'; bookmark: Bookmark; text: string | undefined }
  | VerseItem;

/** Below a ListHeaderComponent, FlashList would mount a whole screen of rows, of which half are out of view. */
interface HeaderItem {
  kind: 'header';
  element: ReactElement;
}

/** One screen of surahs. FlashList's default of 2 takes a render and a layout for each pair of rows. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

function renderItem({ item }: { item: HeaderItem | QuranListItem }): ReactElement {
  if (item.kind === 'header') return item.element;
  if (item.kind === 'surah') return <SurahRow surah={item.surah} />;
  if (item.kind === 'juz') return <JuzRow juz={item.juz} />;
  if (item.kind === 'quarter') return <QuarterRow quarter={item.quarter} />;
  if (item.kind === 'bookmark')
    return (
      <VersePreviewRow
        verse={item.bookmark}
        text={item.text}
        footer={<BookmarkNote bookmark={item.bookmark} />}
      />
    );
  if (item.kind === 'verse') return <VerseResultRow verse={item.verse} />;
  const match = item.verses.getMatch(item.verseIndex);
  return <VerseResultRow verse={match} match={match} />;
}

/** A list whose rows open the reader. */
export function QuranList({ header, items }: { header: ReactElement; items: QuranListItem[] }): ReactNode {
  const listRef = useTabScrollRef<FlashListRef<HeaderItem | QuranListItem>>();
  const [hasScrolled, setHasScrolled] = useState(false);
  const drawDistanceProps = useDrawDistance(hasScrolled);
  return (
    <FlashList
      ref={listRef}
      {...drawDistanceProps}
      onScroll={() => setHasScrolled(true)}
      data={[{ kind: 'header', element: header }, ...items]}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SCREEN_MARGIN } });
