import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Passage } from '../../domain/recitation/passage-sequence';
import { findRecording } from '../../domain/recitation/reciter';
import { playSurahAtom } from '../../state/recitation/playback-actions';
import { selectedReciterAtom } from '../../state/recitation/reciters';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { useTheme } from '../../ui/theme';
import { VerseRepeatSheet } from './verse-repeat-sheet';

/** In points at a text scale of 1. In a narrower window, two chips would take two rows from the tafsir. */
const MIN_TWO_CHIP_WIDTH = 360;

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
  const isNarrow = useWindowDimensions().width / useTheme().textScale < MIN_TWO_CHIP_WIDTH;
  const canPlay = findRecording(reciter, surah)?.hasTimings === true;

  const playFromVerse = (): void => {
    playSurah(surah, ayah);
    onStarted();
  };
  const startSelection = (): void => {
    onSelect();
    onStarted();
  };
  const playProps = { icon: PlayIcon, label: t('recitation.playFromHere'), onPress: playFromVerse };
  const selectProps = { icon: RepeatIcon, label: t('recitation.selectVerses'), onPress: startSelection };
  if (canPlay && isNarrow) {
    return (
      <View style={styles.narrowRow}>
        <Chip {...playProps} style={styles.narrowChip} />
        <IconButton {...selectProps} color="accentText" />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {canPlay && <Chip {...playProps} style={styles.chip} />}
      <Chip {...selectProps} style={styles.chip} />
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
  narrowRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  narrowChip: { flex: 1 },
});
