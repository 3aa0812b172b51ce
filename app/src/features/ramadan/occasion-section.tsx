import type { ReactNode } from 'react';

export function OccasionSection(): ReactNode {
  return null;
}
