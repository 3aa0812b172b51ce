import type { ReactNode } from 'react';

import { DailyReminderSection } from '../../features/alerts/daily-reminder-section';
import { LearnScreen } from '../../features/memorization/learn-screen';
import { MemorizationScreen } from '../../features/memorization/memorization-screen';
import { MemorizedPassagesScreen } from '../../features/memorization/memorized-passages-screen';
import { RecallScreen } from '../../features/memorization/recall-screen';
import { WeakVersesScreen } from '../../features/memorization/weak-verses-screen';
import { ReaderModeButton } from '../../features/quran/reader-mode-button';
import { ReaderTheme } from '../../features/quran/reader-theme';
import { ReaderView } from '../../features/quran/reader-view';
import type { MemorizationRoutes } from '../../routes/memorization-routes';
import type { RouteProps } from '../../routes/root-routes';
import { revisionReminderAtom } from '../../state/memorization/revision-reminder';
import type { ScreenDefinitions } from '../screen-definitions';

function MemorizationRoute(): ReactNode {
  return (
    <MemorizationScreen reminderSection={<DailyReminderSection reminderAtom={revisionReminderAtom} />} />
  );
}

function RecallRoute({ route }: RouteProps<'Recall'>): ReactNode {
  return (
    <ReaderTheme>
      <RecallScreen {...route.params} QuranView={ReaderView} modeButton={<ReaderModeButton />} />
    </ReaderTheme>
  );
}

export const MEMORIZATION_SCREENS: ScreenDefinitions<MemorizationRoutes> = {
  Memorization: { getComponent: () => MemorizationRoute, link: 'memorization' },
  MemorizedPassages: { getComponent: () => MemorizedPassagesScreen },
  Learn: { getComponent: () => LearnScreen },
  // From iOS 26, a swipe anywhere goes back by default, which would take over turning the page.
  Recall: { getComponent: () => RecallRoute, options: { fullScreenGestureEnabled: false } },
  WeakVerses: { getComponent: () => WeakVersesScreen },
};
