import type { ReactNode } from 'react';

export function SuggestedAdhkarCard(): ReactNode {
  return null;
}
