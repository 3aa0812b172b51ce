import { getBasmala } from '@remembrance/content/quran/embedded-verses';
import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { getSurah, hasOpeningBasmala } from '@remembrance/content/quran/surahs';
import type { ArabicVerse } from '@remembrance/content/types/quran';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ReaderViewProps } from '../../domain/quran/reader-view';
import { isSameVerse, toVerseKey } from '../../domain/quran/verse-reference';
import { formatSurahDetails } from '../../state/quran/format-titles';
import { useLocale } from '../../state/settings/locale';
import { useDrawDistance } from '../../ui/lists/use-draw-distance';
import { CONTENT_COLUMN_STYLE } from '../../ui/screen/content-width';
import { ArabicText } from '../../ui/text/arabic-text';
import { useTheme } from '../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { findFirstHiddenIndex } from './mushaf/verse-marks';
import { SurahBanner } from './surah-banner';
import { SurahCard } from './surah-card';
import { usePassageFollowing } from './use-passage-following';
import { useVerseListPosition } from './use-verse-list-position';
import { useVerseScale } from './use-verse-scale';
import { VerseRow } from './verse-row';

const SurahOpening = memo(function SurahOpening({
  surah,
  onLayout,
}: { surah: number } & Pick<ViewProps, 'onLayout'>): ReactNode {
  const scale = useVerseScale();
  return (
    <View style={styles.opening} onLayout={onLayout}>
      <SurahBanner surah={surah} />
      {hasOpeningBasmala(surah) && (
        <ArabicText variant="quran" align="center" scale={scale}>
          {getBasmala().text}
        </ArabicText>
      )}
    </View>
  );
});

function NextSurahCard({ surah, onPress }: { surah: number; onPress: () => void }): ReactNode {
  const locale = useLocale();
  return (
    <View style={styles.ending}>
      <SurahCard
        surah={surah}
        caption={locale.t('quran.reader.nextSurah')}
        details={formatSurahDetails(locale, getSurah(surah))}
        onPress={onPress}
      />
    </View>
  );
}

interface VerseListProps extends ReaderViewProps {
  /** Those of `position.surah`. Change the list's `key` with that surah. */
  verses: ArabicVerse[];
  /** Must change the list's `key`, because FlashList loses its position at another width. */
  onResize: () => void;
}

export function VerseList({
  verses,
  position,
  selectedVerse,
  highlightedVerses = [],
  hiddenWords,
  onMove,
  onVersePress,
  onResize,
}: VerseListProps): ReactNode {
  const { surah } = position;
  const layoutKey = [useVerseScale(), useTheme().textScale].join();
  const positionProps = useVerseListPosition(position, layoutKey, { onMove, onResize });
  const { onOpeningLayout, onPassageLayout } = usePassageFollowing(positionProps.ref);
  const drawDistanceProps = useDrawDistance(position.cause === 'scroll');

  return (
    <FlashList
      {...positionProps}
      {...drawDistanceProps}
      style={CONTENT_COLUMN_STYLE}
      data={verses}
      keyExtractor={toVerseKey}
      // As a header and a footer, the opening and the card would be mounted at any position.
      renderItem={({ item }) => (
        <>
          {item.ayah === 1 && <SurahOpening surah={surah} onLayout={onOpeningLayout} />}
          <VerseRow
            verse={item}
            isSelected={isSameVerse(selectedVerse, item)}
            isHighlighted={highlightedVerses.some((verse) => isSameVerse(verse, item))}
            firstHiddenIndex={findFirstHiddenIndex(item, hiddenWords)}
            onPress={onVersePress}
            onPassageLayout={onPassageLayout}
          />
          {item.ayah === verses.length && surah < SURAH_COUNT && (
            <NextSurahCard surah={surah + 1} onPress={() => onMove({ surah: surah + 1, ayah: 1 }, 'step')} />
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  opening: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: GAP },
  ending: { padding: SCREEN_MARGIN },
});
