import { useRef } from 'react';

import { useServices } from './services';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that runs `action`, unless it ran one within the last DOUBLE_TAP_INTERVAL_MS. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const isBlockedRef = useRef(false);
  return (action) => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    clock.scheduleTimeout(() => (isBlockedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    action();
  };
}
