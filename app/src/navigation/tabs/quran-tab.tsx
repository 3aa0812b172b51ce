import type { ReactNode } from 'react';

import { KhatmahCard } from '../../features/khatmah/khatmah-card';
import { MemorizationCard } from '../../features/memorization/memorization-card';
import { QuranScreen } from '../../features/quran/quran-screen';
import { ErrorBoundary } from '../error-boundary';

export function QuranTab(): ReactNode {
  return (
    <QuranScreen
      planCards={
        <>
          <ErrorBoundary>
            <KhatmahCard />
          </ErrorBoundary>
          <ErrorBoundary>
            <MemorizationCard />
          </ErrorBoundary>
        </>
      }
    />
  );
}
