import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { isKhatmahCurrentAtom } from '../../state/khatmah/khatmah';
import { KhatmahCard } from './khatmah-card';

export function KhatmahHomeCard(): ReactNode {
  return useAtomValue(isKhatmahCurrentAtom) ? <KhatmahCard /> : null;
}
