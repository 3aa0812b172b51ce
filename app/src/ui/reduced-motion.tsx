import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** Follows the system's Reduce Motion setting. Reanimated's hook reads it only at launch, and is slow to load. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
