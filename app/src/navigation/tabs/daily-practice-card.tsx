import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { JournalRow } from '../../features/journal/journal-row';
import { TodayFastRow } from '../../features/journal/today-fast-row';
import { KhatmahRow } from '../../features/khatmah/khatmah-row';
import { hasLoggedAtom, isJournalEnabledAtom } from '../../state/journal/journal-settings';
import { todayFastKindAtom } from '../../state/journal/today-fast';
import { isKhatmahCurrentAtom } from '../../state/khatmah/khatmah';
import { ListSection } from '../../ui/lists/list-section';

/** The khatmah and the journal on Home: above the shortcuts once either is in use, and below them until then. */
export function DailyPracticeCard({
  position,
}: {
  position: 'aboveShortcuts' | 'belowShortcuts';
}): ReactNode {
  const hasKhatmah = useAtomValue(isKhatmahCurrentAtom);
  const hasJournal = useAtomValue(isJournalEnabledAtom);
  const hasLogged = useAtomValue(hasLoggedAtom);
  const fastKind = useAtomValue(todayFastKindAtom);
  const currentPosition = hasKhatmah || hasLogged ? 'aboveShortcuts' : 'belowShortcuts';
  if (position !== currentPosition || !(hasKhatmah || hasJournal)) return null;
  return (
    <ListSection>
      {hasKhatmah && <KhatmahRow />}
      {hasJournal && hasLogged && fastKind && <TodayFastRow kind={fastKind} />}
      {hasJournal && <JournalRow />}
    </ListSection>
  );
}
