import { useAtomValue } from 'jotai/react';
import { useReducer, useState, type ReactNode } from 'react';

import { onboardingStepAtom } from '../state/settings/settings';
import { DoubleTapGuard } from '../ui/screen/double-tap-guard';
import { SheetCloseContext } from '../ui/sheets/sheet-close-context';

interface ScreenChangeGuardProps {
  /** The key of the top route. */
  routeKey: string | undefined;
  children: ReactNode;
}

/** Covers `children` with a DoubleTapGuard when `routeKey` or the first-launch step changes, or a sheet closes. */
export function ScreenChangeGuard({ routeKey, children }: ScreenChangeGuardProps): ReactNode {
  const onboardingStep = useAtomValue(onboardingStepAtom);
  const [closedSheetCount, countClosedSheet] = useReducer((count: number) => count + 1, 0);
  const screenKey = `${routeKey}/${onboardingStep}/${closedSheetCount}`;
  const [launchScreenKey] = useState(screenKey);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && screenKey !== launchScreenKey) setHasChanged(true);
  return (
    <SheetCloseContext value={countClosedSheet}>
      {children}
      {hasChanged && <DoubleTapGuard key={screenKey} />}
    </SheetCloseContext>
  );
}
