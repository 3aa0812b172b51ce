import { useRef } from 'react';

import { useServices } from './services';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that runs `action`, unless it ran one within the last `intervalMs`. */
export function useDoubleTapGuard(intervalMs = DOUBLE_TAP_INTERVAL_MS): (action: () => void) => void {
  const { clock } = useServices();
  const isBlockedRef = useRef(false);
  return (action) => {
    if (isBlockedRef.current) return;
    isBlockedRef.current = true;
    clock.scheduleTimeout(() => (isBlockedRef.current = false), intervalMs);
    action();
  };
}
