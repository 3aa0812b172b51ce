import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useMemo } from 'react';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { readCount } from './counts';

export function useCount(dhikr: ResolvedDhikr): number {
  return useAtomValue(useMemo(() => atom((get) => readCount(get, dhikr)), [dhikr]));
}
