import { useEffect } from 'react';

import { useServices } from './services';

/** Keeps the screen on while `isActive` is true. */
export function useScreenWakeLock(isActive: boolean): void {
  const { screenWakeLock } = useServices();
  useEffect(() => (isActive ? screenWakeLock.acquireLock() : undefined), [screenWakeLock, isActive]);
}
