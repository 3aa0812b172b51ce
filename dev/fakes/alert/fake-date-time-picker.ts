import { createElement, type ChangeEvent, type ReactNode } from 'react';

import type { DateTimePickerProps } from '../../../app/src/services/alert-services';

/** An HTML input, which the browser preview and the test renderer can both mount. */
export function FakeDateTimePicker({
  mode,
  label,
  value,
  minimumValue,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const fields = { date: value.toISOString().slice(0, 10), time: value.toISOString().slice(11, 16) };
  return createElement('input', {
    type: mode,
    'aria-label': label,
    value: fields[mode],
    min: minimumValue?.toISOString().slice(0, 10),
    style: {
      colorScheme,
      marginBottom: 12,
      padding: 12,
      fontSize: 18,
      border: 'none',
      borderRadius: 12,
      background: '#8882',
    },
    onChange({ target }: ChangeEvent<HTMLInputElement>) {
      const newFields = { ...fields, [mode]: target.value };
      if (target.value !== '') onChange(new Date(`${newFields.date}T${newFields.time}:00Z`));
    },
  });
}
