import { useIsFocused } from '@react-navigation/native';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { useCallback, useState, type ReactNode } from 'react';

import { isSameVerse } from '../../domain/quran/verse-reference';
import { useScreenWakeLock } from '../../state/core/use-screen-wake-lock';
import { readerSettingsAtom } from '../../state/quran/reader-settings';
import { Screen } from '../../ui/screen/screen';
import { MushafPager } from './mushaf-pager';
import { ReaderHeader } from './reader-header';
import { ReaderToolbar } from './reader-toolbar';
import { TafsirSheet, type TafsirSheetProps } from './tafsir-sheet';
import { useReaderPosition, type ReaderViewProps } from './use-reader-position';
import { VerseList } from './verse-list';

export interface QuranReaderProps extends Pick<TafsirSheetProps, 'renderPlaybackActions'> {
  initialVerse: VerseReference;
  /** Highlights `initialVerse` while it is the position, so that it can be found on its page. */
  highlightsInitialVerse?: boolean;
  playbackBar: ReactNode;
  /** Renders below the header. */
  renderPlanBar?: (position: VerseReference, jumpToVerse: (verse: VerseReference) => void) => ReactNode;
  onPageRead?: (page: number) => void;
}

export function QuranReader({
  initialVerse,
  highlightsInitialVerse = false,
  playbackBar,
  renderPlanBar,
  renderPlaybackActions,
  onPageRead,
}: QuranReaderProps): ReactNode {
  const { mode } = useAtomValue(readerSettingsAtom);
  const [position, moveToVerse] = useReaderPosition(initialVerse, onPageRead);
  const [tafsir, setTafsir] = useState({ isVisible: false, verse: initialVerse });
  const openTafsir = useCallback((verse: VerseReference) => setTafsir({ isVisible: true, verse }), []);
  useScreenWakeLock(useIsFocused());

  const stepTafsir = (verse: VerseReference): void => {
    openTafsir(verse);
    moveToVerse(verse, 'step');
  };
  const highlightedVerse =
    highlightsInitialVerse && isSameVerse(position, initialVerse) ? initialVerse : null;
  const viewProps: ReaderViewProps = {
    position,
    selectedVerse: tafsir.isVisible ? tafsir.verse : highlightedVerse,
    onMove: moveToVerse,
    onVersePress: openTafsir,
  };

  return (
    <Screen hasPlainBackground>
      <ReaderHeader position={position} />
      {renderPlanBar?.(position, (verse) => moveToVerse(verse, 'jump'))}
      {mode === 'mushaf' ? <MushafPager {...viewProps} /> : <VerseList key={position.surah} {...viewProps} />}
      <ReaderToolbar position={position} onMove={moveToVerse} />
      {playbackBar}
      <TafsirSheet
        {...tafsir}
        onStep={stepTafsir}
        onClose={() => setTafsir((current) => ({ ...current, isVisible: false }))}
        renderPlaybackActions={renderPlaybackActions}
      />
    </Screen>
  );
}
