import type { ReactNode } from 'react';

export function DailyCardSection(): ReactNode {
  return null;
}
