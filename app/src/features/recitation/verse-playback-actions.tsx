import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Passage } from '../../domain/recitation/passage-sequence';
import { findRecording } from '../../domain/recitation/reciter';
import { playSurahAtom } from '../../state/recitation/playback-actions';
import { selectedReciterAtom } from '../../state/recitation/reciters';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { VerseRepeatSheet } from './verse-repeat-sheet';

interface VersePlaybackActionsProps extends VerseReference {
  /** Starts a selection on the page at this verse. */
  onSelect: () => void;
  /** Called after either action. */
  onStarted: () => void;
}

/** Playing from the verse is offered only if the selected reciter's recording has timings. */
export function VersePlaybackActions({
  surah,
  ayah,
  onSelect,
  onStarted,
}: VersePlaybackActionsProps): ReactNode {
  const { t } = useLocale();
  const reciter = useAtomValue(selectedReciterAtom);
  const playSurah = useSetAtom(playSurahAtom);

  const playFromVerse = (): void => {
    playSurah(surah, ayah);
    onStarted();
  };
  const startSelection = (): void => {
    onSelect();
    onStarted();
  };
  return (
    <View style={styles.row}>
      {findRecording(reciter, surah)?.hasTimings && (
        <Chip
          icon={PlayIcon}
          label={t('recitation.playFromHere')}
          onPress={playFromVerse}
          style={styles.chip}
        />
      )}
      <Chip
        icon={RepeatIcon}
        label={t('recitation.selectVerses')}
        onPress={startSelection}
        style={styles.chip}
      />
    </View>
  );
}

export function RepeatChip({ passage, onStarted }: { passage: Passage; onStarted: () => void }): ReactNode {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        icon={RepeatIcon}
        label={t('player.repeat.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      />
      <VerseRepeatSheet
        initialPassage={passage}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onStarted={onStarted}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1 },
});
