import type { ReactNode } from 'react';

export function KhatmahHomeCard(): ReactNode {
  return null;
}
