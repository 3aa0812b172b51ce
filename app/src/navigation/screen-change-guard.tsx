import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import { onboardingStepAtom } from '../state/settings/settings';
import { DoubleTapGuard } from '../ui/screen/double-tap-guard';

/** Mounts a DoubleTapGuard after each change of the top route or the first-launch step. */
export function ScreenChangeGuard({ routeKey }: { routeKey: string | undefined }): ReactNode {
  const screenKey = `${routeKey}/${useAtomValue(onboardingStepAtom)}`;
  const [launchScreenKey] = useState(screenKey);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && screenKey !== launchScreenKey) setHasChanged(true);
  return hasChanged && <DoubleTapGuard key={screenKey} />;
}
