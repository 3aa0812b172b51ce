import type { ReactNode } from 'react';

import { KhatmahCard } from '../../features/khatmah/khatmah-card';
import { QuranScreen } from '../../features/quran/quran-screen';

export function QuranTab(): ReactNode {
  return <QuranScreen khatmahCard={<KhatmahCard />} />;
}
