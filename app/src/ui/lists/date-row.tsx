import type { ReactNode } from 'react';

import { DateTimeRow } from './date-time-row';
import type { RowContentProps } from './row-content';

/** Each date is YYYY-MM-DD. */
interface DateRowProps extends RowContentProps {
  date: string;
  minimumDate?: string;
  valueText: string;
  onChange: (date: string) => void;
}

function toPickerValue(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** A row that edits a date with the platform's picker. */
export function DateRow({ date, minimumDate, onChange, ...rowProps }: DateRowProps): ReactNode {
  return (
    <DateTimeRow
      {...rowProps}
      mode="date"
      value={toPickerValue(date)}
      minimumValue={minimumDate === undefined ? undefined : toPickerValue(minimumDate)}
      onChange={(value) => onChange(value.toISOString().slice(0, 10))}
    />
  );
}
