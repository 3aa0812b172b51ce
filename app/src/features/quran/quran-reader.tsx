import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { isSameVerse } from '../../domain/quran/verse-reference';
import { useScreenWakeLock } from '../../state/core/use-screen-wake-lock';
import { readerModeAtom } from '../../state/quran/mushaf-settings';
import { Screen } from '../../ui/screen/screen';
import { ReaderHeader } from './reader-header';
import { ReaderTheme } from './reader-theme';
import { ReaderToolbar } from './reader-toolbar';
import { MushafView, VersesView } from './reader-view';
import { TafsirSheet, type TafsirSheetProps } from './tafsir-sheet';
import { useReaderPosition, type MoveToVerse, type ReaderViewProps } from './use-reader-position';
import { useRecentPosition } from './use-recent-position';

export interface QuranReaderProps extends Pick<TafsirSheetProps, 'renderPlaybackActions'> {
  initialVerse: VerseReference;
  /** Highlights `initialVerse` while it is the position, so that it can be found on its page. */
  highlightsInitialVerse?: boolean;
  isShortcut?: boolean;
  playbackBar: ReactNode;
  /** Renders below the header. */
  renderPlanBar?: (position: VerseReference, moveToVerse: MoveToVerse) => ReactNode;
  onPageRead?: (page: number) => void;
}

/** Returns whether the bars and the status bar are hidden, and a function that toggles them. */
function useFullScreen(): [boolean, () => void] {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  useEffect(() => navigation.setOptions({ statusBarHidden: isFullScreen }), [navigation, isFullScreen]);
  return [isFullScreen, useCallback(() => setIsFullScreen((current) => !current), [])];
}

export function QuranReader({
  initialVerse,
  highlightsInitialVerse = false,
  isShortcut = false,
  playbackBar,
  renderPlanBar,
  renderPlaybackActions,
  onPageRead,
}: QuranReaderProps): ReactNode {
  const mode = useAtomValue(readerModeAtom);
  const [isFullScreen, toggleFullScreen] = useFullScreen();
  const [position, moveToVerse] = useReaderPosition(initialVerse, onPageRead);
  const [tafsir, setTafsir] = useState({ isVisible: false, verse: initialVerse });
  const openTafsir = useCallback((verse: VerseReference) => setTafsir({ isVisible: true, verse }), []);
  useRecentPosition(position, isShortcut);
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
    <ReaderTheme>
      <Screen hasPlainBackground>
        {!isFullScreen && <ReaderHeader position={position} />}
        {!isFullScreen && renderPlanBar?.(position, moveToVerse)}
        {mode === 'mushaf' ? (
          <MushafView {...viewProps} hasPageNumber={isFullScreen} onMarginPress={toggleFullScreen} />
        ) : (
          <VersesView {...viewProps} />
        )}
        {!isFullScreen && (
          <ReaderToolbar position={position} onMove={moveToVerse} onFullScreen={toggleFullScreen} />
        )}
        {!isFullScreen && playbackBar}
        <TafsirSheet
          {...tafsir}
          onStep={stepTafsir}
          onClose={() => setTafsir((current) => ({ ...current, isVisible: false }))}
          renderPlaybackActions={renderPlaybackActions}
        />
      </Screen>
    </ReaderTheme>
  );
}
