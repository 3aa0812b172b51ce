import { useState, type ReactNode } from 'react';

import { Button } from '../controls/button';
import { TextField } from '../controls/text-field';
import { Sheet, type SheetProps } from './sheet';
import { useDeferredAction } from './use-deferred-action';

interface NumberFormProps {
  label: string;
  /** The field's text each time the sheet opens. Empty by default. */
  initialText?: string;
  /** States the valid range. It is the field's hint, and its error after invalid input. */
  rangeMessage: string;
  submitLabel: string;
  min: number;
  max: number;
  parseNumber: (text: string) => number | null;
  onSubmit: (value: number) => void;
}

function NumberForm({
  label,
  initialText = '',
  rangeMessage,
  submitLabel,
  min,
  max,
  parseNumber,
  onSubmit,
}: NumberFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const submitText = (): void => {
    const value = parseNumber(text);
    if (value !== null && value >= min && value <= max) onSubmit(value);
    else setRejectedText(text);
  };
  return (
    <>
      <TextField
        label={label}
        hint={rangeMessage}
        error={text === rejectedText ? rangeMessage : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <Button label={submitLabel} onPress={submitText} />
    </>
  );
}

/** Asks for one number from `min` to `max`. Keep it mounted while it is hidden: `onSubmit` runs after the dismissal. */
export function NumberSheet({
  isVisible,
  title,
  onClose,
  onSubmit,
  ...formProps
}: NumberFormProps & Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>): ReactNode {
  const { closeThenRun, runDeferredAction } = useDeferredAction(onClose);
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismissed={runDeferredAction}>
      <NumberForm {...formProps} onSubmit={(value) => closeThenRun(() => onSubmit(value))} />
    </Sheet>
  );
}
