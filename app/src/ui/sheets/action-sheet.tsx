import type { ReactNode } from 'react';

import { ListRow } from '../lists/list-row';
import { ListSection } from '../lists/list-section';
import type { RowContentProps } from '../lists/row-content';
import { Sheet, type SheetProps } from './sheet';
import { useDeferredAction } from './use-deferred-action';

export interface SheetAction extends RowContentProps {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'subtitle' | 'onClose'> {
  actions: SheetAction[];
}

/** A menu. Keep it mounted while it is hidden: the chosen action runs after the dismissal. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onDismissed={runDeferredAction}>
      <ListSection>
        {actions.map(({ onPress, ...rowProps }, index) => (
          <ListRow key={index} {...rowProps} hasCaret={false} onPress={() => closeThenRun(onPress)} />
        ))}
      </ListSection>
    </Sheet>
  );
}
