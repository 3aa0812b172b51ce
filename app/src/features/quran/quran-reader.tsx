import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import type { MoveToVerse, ReaderViewProps } from '../../domain/quran/reader-view';
import { isSameVerse } from '../../domain/quran/verse-reference';
import type { Passage } from '../../domain/recitation/passage-sequence';
import { useScreenWakeLock } from '../../state/core/use-screen-wake-lock';
import { Screen } from '../../ui/screen/screen';
import { ScreenBarSlot } from '../../ui/screen/screen-bar';
import { ReaderHeader } from './reader-header';
import { ReaderTheme } from './reader-theme';
import { ReaderToolbar } from './reader-toolbar';
import { ReaderView } from './reader-view';
import { SelectionBar } from './selection-bar';
import { TafsirSheet } from './tafsir-sheet';
import { useReaderPosition } from './use-reader-position';
import { useRecentPosition } from './use-recent-position';
import { useVerseSelection } from './use-verse-selection';

export interface QuranReaderProps {
  initialVerse: VerseReference;
  /** Highlights `initialVerse` while it is the position, so that it can be found on its page. */
  highlightsInitialVerse?: boolean;
  isShortcut?: boolean;
  playbackBar: ReactNode;
  /** Renders below the header. */
  renderPlanBar?: (position: VerseReference, moveToVerse: MoveToVerse) => ReactNode;
  renderPlaybackActions: (verse: VerseReference, onStarted: () => void, onSelect: () => void) => ReactNode;
  renderSelectionActions: (passage: Passage, clearSelection: () => void) => ReactNode;
  onPageRead?: (page: number) => void;
}

/** Returns whether the bars and the status bar are hidden, and a function that toggles them. */
function useFullScreen(): [boolean, () => void] {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  useEffect(() => {
    if (!isFullScreen) return;
    navigation.setOptions({ statusBarHidden: true });
    return () => navigation.setOptions({ statusBarHidden: false });
  }, [navigation, isFullScreen]);
  return [isFullScreen, useCallback(() => setIsFullScreen((current) => !current), [])];
}

export function QuranReader({
  initialVerse,
  highlightsInitialVerse = false,
  isShortcut = false,
  playbackBar,
  renderPlanBar,
  renderPlaybackActions,
  renderSelectionActions,
  onPageRead,
}: QuranReaderProps): ReactNode {
  const [isFullScreen, toggleFullScreen] = useFullScreen();
  const [position, moveToVerse] = useReaderPosition(initialVerse, onPageRead);
  const [tafsir, setTafsir] = useState<{ isVisible: boolean; verse: VerseReference } | null>(null);
  const openTafsir = useCallback((verse: VerseReference) => setTafsir({ isVisible: true, verse }), []);
  const { selection, selectVerse, clearSelection } = useVerseSelection();
  const hasToolbar = !isFullScreen && selection === null;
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
    selectedVerse: tafsir?.isVisible ? tafsir.verse : highlightedVerse,
    highlightedVerses: selection?.verses,
    onMove: moveToVerse,
    onVersePress: selection ? selectVerse : openTafsir,
  };

  return (
    <ReaderTheme>
      <Screen hasPlainBackground>
        {!isFullScreen && <ReaderHeader position={position} />}
        {!isFullScreen && renderPlanBar?.(position, moveToVerse)}
        <ReaderView {...viewProps} hasPageNumber={isFullScreen} onMarginPress={toggleFullScreen} />
        <ScreenBarSlot />
        {hasToolbar && (
          <ReaderToolbar
            position={position}
            playbackBar={playbackBar}
            onMove={moveToVerse}
            onFullScreen={toggleFullScreen}
          />
        )}
        {selection && (
          <SelectionBar passage={selection.passage} onClose={clearSelection}>
            {renderSelectionActions(selection.passage, clearSelection)}
          </SelectionBar>
        )}
        {tafsir && (
          <TafsirSheet
            {...tafsir}
            onStep={stepTafsir}
            onClose={() => setTafsir((current) => current && { ...current, isVisible: false })}
            renderPlaybackActions={(verse, onStarted) =>
              renderPlaybackActions(verse, onStarted, () => selectVerse(verse))
            }
          />
        )}
      </Screen>
    </ReaderTheme>
  );
}
