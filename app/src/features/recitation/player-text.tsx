import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isVerseKnownAtom } from '../../state/recitation/playing-verse';
import { useContentWidth } from '../../ui/screen/content-width';
import { useTheme } from '../../ui/theme';
import { PlayingVerseText, useMinVerseHeight } from './playing-verse-text';
import { SurahMedallion } from './surah-medallion';

/** Each holds about two lines of the verse and two of its translation. */
const PREFERRED_VERSE_HEIGHT = 230;
const PREFERRED_LARGE_VERSE_HEIGHT = 280;
const MEDALLION_WIDTH_FRACTION = 0.78;
const MIN_MEDALLION_SIZE = 120;

interface PlayerTextProps {
  surah: number;
  /** The most height that keeps the controls in view. */
  availableHeight: number;
}

/** The playing verse or, for a recording without timings, the name of the surah, in the height that the controls leave. */
export function PlayerText({ surah, availableHeight }: PlayerTextProps): ReactNode {
  const preferredHeight = useTheme().hasLargeText ? PREFERRED_LARGE_VERSE_HEIGHT : PREFERRED_VERSE_HEIGHT;
  const minVerseHeight = useMinVerseHeight();
  const isVerseKnown = useAtomValue(isVerseKnownAtom);
  const showsVerse = isVerseKnown && availableHeight >= minVerseHeight;
  const [height, setHeight] = useState(0);
  const medallionSize = Math.min(useContentWidth() * MEDALLION_WIDTH_FRACTION, height);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.area, showsVerse && { minHeight: Math.min(preferredHeight, availableHeight) }]}
    >
      <View style={styles.content}>
        {showsVerse && <PlayingVerseText surah={surah} height={height} />}
        {!isVerseKnown && medallionSize >= MIN_MEDALLION_SIZE && (
          <View style={styles.medallion}>
            <SurahMedallion arabicName={getSurah(surah).name.ar} size={medallionSize} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  // Outside the flow, so that the length of a verse does not move the controls.
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  medallion: { alignSelf: 'center' },
});
