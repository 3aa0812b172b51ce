import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findRecording } from '../../domain/recitation/reciter';
import { playSurahAtom } from '../../state/recitation/playback-actions';
import { selectedReciterAtom } from '../../state/recitation/reciters';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { VerseRepeatSheet } from './verse-repeat-sheet';

/** Plays from a verse or repeats it. Renders nothing if the selected reciter's recording has no timings. */
export function VersePlaybackActions({
  surah,
  ayah,
  onStarted,
}: VerseReference & { onStarted: () => void }): ReactNode {
  const { t } = useLocale();
  const reciter = useAtomValue(selectedReciterAtom);
  const playSurah = useSetAtom(playSurahAtom);
  const [isRepeatSheetVisible, setIsRepeatSheetVisible] = useState(false);
  if (!findRecording(reciter, surah)?.hasTimings) return null;

  const playFromVerse = (): void => {
    playSurah(surah, ayah);
    onStarted();
  };
  return (
    <>
      <View style={styles.row}>
        <Chip
          icon={PlayIcon}
          label={t('recitation.playFromHere')}
          onPress={playFromVerse}
          style={styles.chip}
        />
        <Chip
          icon={RepeatIcon}
          label={t('player.repeat.versesTitle')}
          onPress={() => setIsRepeatSheetVisible(true)}
          style={styles.chip}
        />
      </View>
      <VerseRepeatSheet
        surah={surah}
        ayah={ayah}
        isVisible={isRepeatSheetVisible}
        onClose={() => setIsRepeatSheetVisible(false)}
        onStarted={onStarted}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1 },
});
