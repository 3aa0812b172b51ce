import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first frame. For content that starts out of view. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
