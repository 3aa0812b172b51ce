import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isVerseKnownAtom } from '../../state/recitation/playing-verse';
import { useContentWidth } from '../../ui/screen/content-width';
import { createStylesHook } from '../../ui/theme';
import { PlayingVerseText } from './playing-verse-text';
import { SurahMedallion } from './surah-medallion';

/** Each holds about two lines of the verse and two of its translation. */
const MIN_VERSE_HEIGHT = 230;
const MIN_LARGE_VERSE_HEIGHT = 280;
const MEDALLION_WIDTH_FRACTION = 0.78;
const MIN_MEDALLION_SIZE = 120;

/** The playing verse or, for a recording without timings, the name of the surah, in the height that the controls leave. */
export function PlayerText({ surah }: { surah: number }): ReactNode {
  const styles = useStyles();
  const isVerseKnown = useAtomValue(isVerseKnownAtom);
  const [height, setHeight] = useState(0);
  const medallionSize = Math.min(useContentWidth() * MEDALLION_WIDTH_FRACTION, height);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.area, isVerseKnown && styles.verseArea]}
    >
      <View style={styles.content}>
        {isVerseKnown && <PlayingVerseText surah={surah} height={height} />}
        {!isVerseKnown && medallionSize >= MIN_MEDALLION_SIZE && (
          <View style={styles.medallion}>
            <SurahMedallion arabicName={getSurah(surah).name.ar} size={medallionSize} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  area: { flexGrow: 1 },
  verseArea: { minHeight: hasLargeText ? MIN_LARGE_VERSE_HEIGHT : MIN_VERSE_HEIGHT },
  // Outside the flow, so that the length of a verse does not move the controls.
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  medallion: { alignSelf: 'center' },
}));
