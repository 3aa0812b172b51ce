import { useNavigation, usePreventRemove, useRoute, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useTheme } from '../theme';
import { ConfirmSheet } from './confirm-sheet';

/** The route keys of the forms that `useLeaveForm` is closing. */
const savedRouteKeys = new Set<string>();

/**
 * Asks before a back button or gesture leaves a form while `hasChanges` is true. A form that has been saved
 * leaves with `useLeaveForm`.
 */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const { labels } = useTheme();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // An action that was already offered to this screen is not prevented again.
    if (savedRouteKeys.has(route.key)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={labels.discardTitle}
      message={labels.discardMessage}
      confirmLabel={labels.discard}
      cancelLabel={labels.keepEditing}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}

/** Returns a function that pops the current screen without the question of DiscardGuard. */
export function useLeaveForm(): () => void {
  const navigation = useNavigation();
  const route = useRoute();
  return () => {
    savedRouteKeys.add(route.key);
    navigation.goBack();
    savedRouteKeys.delete(route.key);
  };
}
