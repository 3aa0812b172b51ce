import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { getSurah, hasOpeningBasmala } from '@remembrance/content/quran/surahs';
import { getBasmala } from '@remembrance/content/quran/verses';
import type { VerseReference } from '@remembrance/content/types/quran';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSameVerse, toVerseKey } from '../../domain/quran/verse-reference';
import { useLocale } from '../../state/settings/locale';
import { useReducedMotion } from '../../ui/reduced-motion';
import { ArabicText } from '../../ui/text/arabic-text';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatSurahDetails } from './format-verse';
import { SurahBanner } from './surah-banner';
import { SurahCard } from './surah-card';
import type { ReaderPosition, ReaderViewProps } from './use-reader-position';
import { useVerseScale } from './use-verse-scale';
import { VerseRow } from './verse-row';

/** A verse is viewable while it is whole or fills 15% of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 0 };

function SurahOpening({ surah }: { surah: number }): ReactNode {
  const scale = useVerseScale();
  return (
    <View style={styles.opening}>
      <SurahBanner surah={surah} />
      {hasOpeningBasmala(surah) && (
        <ArabicText variant="quran" align="center" scale={scale}>
          {getBasmala()}
        </ArabicText>
      )}
    </View>
  );
}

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

/** The verses of `position.surah`. Give it that surah as its `key`. */
export function VerseList({ position, selectedVerse, onMove, onVersePress }: ReaderViewProps): ReactNode {
  const { surah } = position;
  const listRef = useRef<FlashListRef<VerseReference>>(null);
  const reachedPositionRef = useRef<ReaderPosition>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const verses = useMemo(
    () => Array.from({ length: getSurah(surah).verseCount }, (_, index) => ({ surah, ayah: index + 1 })),
    [surah],
  );

  // Also places the first position: FlashList's initialScrollIndex misses when rows exceed its size estimate.
  useEffect(() => {
    const list = listRef.current;
    if (!isLoaded || list === null || position.cause === 'scroll') return;
    const animated = position.cause === 'step' && !isMotionReduced;
    if (position.ayah === 1) {
      list.scrollToOffset({ offset: 0, animated: false });
      reachedPositionRef.current = position;
      return;
    }
    let isSuperseded = false;
    void list.scrollToIndex({ index: position.ayah - 1, animated }).then(() => {
      if (!isSuperseded) reachedPositionRef.current = position;
    });
    return () => {
      isSuperseded = true;
    };
  }, [position, isLoaded, isMotionReduced]);

  const reportViewableVerses = (viewableVerses: VerseReference[]): void => {
    const [firstVerse] = viewableVerses;
    if (firstVerse === undefined || isSameVerse(firstVerse, position)) return;
    // The last verses cannot reach the top, so a requested verse stays the position while it is viewable.
    const keepsRequestedVerse =
      position.cause !== 'scroll' &&
      (reachedPositionRef.current !== position ||
        viewableVerses.some((verse) => isSameVerse(verse, position)));
    if (!keepsRequestedVerse) onMove(firstVerse, 'scroll');
  };

  return (
    <FlashList
      ref={listRef}
      data={verses}
      keyExtractor={toVerseKey}
      onLoad={() => setIsLoaded(true)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        reportViewableVerses(viewableItems.map((token) => token.item))
      }
      renderItem={({ item }) => (
        <VerseRow verse={item} isSelected={isSameVerse(selectedVerse, item)} onPress={onVersePress} />
      )}
      ListHeaderComponent={<SurahOpening surah={surah} />}
      ListFooterComponent={
        surah < SURAH_COUNT ? (
          <NextSurahCard surah={surah + 1} onPress={() => onMove({ surah: surah + 1, ayah: 1 }, 'step')} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  opening: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: GAP },
  ending: { padding: SCREEN_MARGIN },
});
