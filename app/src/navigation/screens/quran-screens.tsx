import { useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { DailyReminderSection } from '../../features/alerts/daily-reminder-section';
import { KhatmahReaderBar } from '../../features/khatmah/khatmah-reader-bar';
import { KhatmahScreen } from '../../features/khatmah/khatmah-screen';
import { PracticeChips } from '../../features/memorization/practice-chips';
import { QuranReader, type QuranReaderProps } from '../../features/quran/quran-reader';
import { ReaderScreen } from '../../features/quran/reader-screen';
import { TranslationsScreen } from '../../features/quran/translations-screen';
import { ReaderPlaybackBar } from '../../features/recitation/reader-playback-bar';
import { RepeatChip, VersePlaybackActions } from '../../features/recitation/verse-playback-actions';
import type { QuranRoutes } from '../../routes/quran-routes';
import type { RouteProps } from '../../routes/root-routes';
import { recordPageReadAtom } from '../../state/khatmah/khatmah-actions';
import { khatmahReminderAtom } from '../../state/khatmah/khatmah-reminder';
import type { ScreenDefinitions } from '../screen-definitions';

/** Returns what the khatmah and the recitation add to the reader. */
function useReaderProps({
  isPlanBarPinned,
}: {
  isPlanBarPinned: boolean;
}): Omit<QuranReaderProps, 'initialVerse'> {
  return {
    onPageRead: useSetAtom(recordPageReadAtom),
    renderPlanBar: (position, onMove) => (
      <KhatmahReaderBar position={position} isPinned={isPlanBarPinned} onMove={onMove} />
    ),
    playbackBar: <ReaderPlaybackBar />,
    renderPlaybackActions: (verse, onStarted, onSelect) => (
      <VersePlaybackActions {...verse} onSelect={onSelect} onStarted={onStarted} />
    ),
    renderSelectionActions: (passage, clearSelection) => (
      <>
        <RepeatChip passage={passage} onStarted={clearSelection} />
        <PracticeChips passage={passage} onOpened={clearSelection} />
      </>
    ),
  };
}

const READER_OPTIONS = {
  // From iOS 26, a swipe anywhere goes back, in the same direction as turning to the next mushaf page.
  fullScreenGestureEnabled: false,
  orientation: 'default',
} as const;

function QuranReaderRoute({ route }: RouteProps<'QuranReader'>): ReactNode {
  return <ReaderScreen params={route.params} {...useReaderProps({ isPlanBarPinned: false })} />;
}

function KhatmahRoute(): ReactNode {
  return <KhatmahScreen reminderSection={<DailyReminderSection reminderAtom={khatmahReminderAtom} />} />;
}

function KhatmahReaderRoute({ route }: RouteProps<'KhatmahReader'>): ReactNode {
  return <QuranReader initialVerse={route.params} {...useReaderProps({ isPlanBarPinned: true })} />;
}

export const QURAN_SCREENS: ScreenDefinitions<QuranRoutes> = {
  QuranReader: {
    getComponent: () => QuranReaderRoute,
    link: {
      path: 'quran/:surah/:ayah?',
      parse: { surah: Number, ayah: Number, isShortcut: (text: string) => text === 'true' },
    },
    options: READER_OPTIONS,
  },
  QuranTranslations: { getComponent: () => TranslationsScreen, link: 'translations' },
  Khatmah: { getComponent: () => KhatmahRoute, link: 'khatmah' },
  KhatmahReader: { getComponent: () => KhatmahReaderRoute, options: READER_OPTIONS },
};
