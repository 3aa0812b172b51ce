import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { clearUndoStackAtom, undoLastChangeAtom, undoStackAtom } from '../state/core/undo';
import { useLocale } from '../state/settings/locale';
import { UndoBar } from '../ui/feedback/undo-bar';
import { ScreenBarContext } from '../ui/screen/screen-bar';

function UndoStackBar(): ReactNode {
  const { t } = useLocale();
  const changes = useAtomValue(undoStackAtom);
  const undoLastChange = useSetAtom(undoLastChangeAtom);
  const clearUndoStack = useSetAtom(clearUndoStackAtom);
  const lastChange = changes.at(-1);
  if (lastChange === undefined) return null;
  return (
    <UndoBar
      message={lastChange.message}
      detail={
        changes.length > 1 ? t('backup.deletions.earlierChanges', { number: changes.length - 1 }) : undefined
      }
      undoLabel={t('common.undo')}
      onUndo={undoLastChange}
      onTimeout={clearUndoStack}
    />
  );
}

const UNDO_STACK_BAR = <UndoStackBar />;

/** Shows the undo bar on whichever screen is focused, so that it outlasts a form that closes. */
export function UndoProvider({ children }: { children: ReactNode }): ReactNode {
  return <ScreenBarContext value={UNDO_STACK_BAR}>{children}</ScreenBarContext>;
}
