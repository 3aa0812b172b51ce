import type { ReactNode } from 'react';

import { DateTimeRow } from './date-time-row';
import type { RowContentProps } from './row-content';

interface TimeRowProps extends RowContentProps {
  /** From 0 to 1439. */
  minuteOfDay: number;
  valueText: string;
  onChange: (minuteOfDay: number) => void;
}

/** A row that edits a time of day with the platform's picker. */
export function TimeRow({ minuteOfDay, onChange, ...rowProps }: TimeRowProps): ReactNode {
  return (
    <DateTimeRow
      {...rowProps}
      mode="time"
      value={new Date(Date.UTC(2001, 0, 1, 0, minuteOfDay))}
      onChange={(value) => onChange(value.getUTCHours() * 60 + value.getUTCMinutes())}
    />
  );
}
