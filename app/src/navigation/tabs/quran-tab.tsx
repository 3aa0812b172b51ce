import type { ReactNode } from 'react';

import { KhatmahRow } from '../../features/khatmah/khatmah-row';
import { MemorizationRow } from '../../features/memorization/memorization-row';
import { QuranScreen } from '../../features/quran/quran-screen';
import { ListSection } from '../../ui/lists/list-section';
import { ErrorBoundary } from '../error-boundary';

export function QuranTab(): ReactNode {
  return (
    <QuranScreen
      planCards={
        <ListSection>
          <ErrorBoundary>
            <KhatmahRow />
          </ErrorBoundary>
          <ErrorBoundary>
            <MemorizationRow />
          </ErrorBoundary>
        </ListSection>
      }
    />
  );
}
