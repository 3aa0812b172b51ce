import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';

import { useTheme } from '../theme';
import { ConfirmSheet } from './confirm-sheet';

export interface DiscardGuardHandle {
  /** Pops the screen without the question, once the form has been saved. */
  leaveForm: () => void;
}

interface DiscardGuardProps {
  hasChanges: boolean;
  ref?: Ref<DiscardGuardHandle>;
}

/** Asks before a back button or gesture leaves a form while `hasChanges` is true. */
export function DiscardGuard({ hasChanges, ref }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const { labels } = useTheme();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    leaveForm() {
      isSavedRef.current = true;
      navigation.goBack();
    },
  }));

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // An action that was already offered to this screen is not prevented again.
    if (isSavedRef.current) navigation.dispatch(action);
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
