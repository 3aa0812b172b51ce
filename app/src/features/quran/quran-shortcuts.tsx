import type { ReactNode } from 'react';

export function QuranShortcuts(): ReactNode {
  return null;
}
