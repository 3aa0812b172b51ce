import type { ReactNode } from 'react';

export function MiniPlayer(): ReactNode {
  return null;
}
