import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services';

/** Returns the whole seconds until `target`. Re-renders the caller each second while `isActive` is true. */
export function useSecondsUntil(target: Date, isActive: boolean): number {
  const { clock } = useServices();

  const subscribeToSeconds = useCallback(
    (onSecond: () => void) => {
      let cancelTimeout: (() => void) | undefined;
      const scheduleTick = (): void => {
        cancelTimeout = clock.scheduleTimeout(() => {
          scheduleTick();
          onSecond();
        }, millisecondsInSecond - clock.getNow().getMilliseconds());
      };
      if (isActive) scheduleTick();
      return () => cancelTimeout?.();
    },
    [clock, isActive],
  );

  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((target.getTime() - clock.getNow().getTime()) / millisecondsInSecond)),
  );
}
