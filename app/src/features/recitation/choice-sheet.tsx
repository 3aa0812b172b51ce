import type { ReactNode } from 'react';

import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet, type SheetProps } from '../../ui/sheets/sheet';
import { useDeferredAction } from '../../ui/sheets/use-deferred-action';

interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  options: { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  /** Called after the sheet is dismissed. */
  onSelect: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onDismissed={runDeferredAction}>
      <ListSection>
        {options.map(({ value, ...rowProps }) => (
          <ChoiceRow
            key={rowProps.title}
            {...rowProps}
            isSelected={value === selectedValue}
            onSelect={() => closeThenRun(() => onSelect(value))}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
