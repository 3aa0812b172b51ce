import { useState, type ComponentProps, type ReactNode } from 'react';

import { NumberSheet } from '../sheets/number-sheet';
import { StepperRow } from './stepper-row';

type NumberRowProps = ComponentProps<typeof StepperRow> &
  Pick<ComponentProps<typeof NumberSheet>, 'label' | 'rangeMessage' | 'submitLabel' | 'parseNumber'>;

/** A stepper whose value can also be pressed, to type it. */
export function NumberRow({
  label,
  rangeMessage,
  submitLabel,
  parseNumber,
  ...rowProps
}: NumberRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, min, max, onChange } = rowProps;
  return (
    <>
      <StepperRow {...rowProps} onValuePress={() => setIsSheetVisible(true)} />
      <NumberSheet
        {...{ title, label, rangeMessage, submitLabel, min, max, parseNumber }}
        isVisible={isSheetVisible}
        onSubmit={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
