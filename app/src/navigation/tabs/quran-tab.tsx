import type { ReactNode } from 'react';

import { KhatmahCard } from '../../features/khatmah/khatmah-card';
import { QuranScreen } from '../../features/quran/quran-screen';
import { ErrorBoundary } from '../error-boundary';

export function QuranTab(): ReactNode {
  return (
    <QuranScreen
      khatmahCard={
        <ErrorBoundary>
          <KhatmahCard />
        </ErrorBoundary>
      }
    />
  );
}
