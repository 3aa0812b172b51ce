import { useRef } from 'react';

interface DeferredAction {
  /** Closes the sheet and keeps `action` for `runDeferredAction`. */
  closeThenRun: (action: () => void) => void;
  /** Pass as the sheet's `onDismissed`. */
  runDeferredAction: () => void;
}

/** Defers an action until its sheet is dismissed, so that the action can present another modal. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action) {
      pendingAction.current = action;
      onClose();
    },
    runDeferredAction() {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
