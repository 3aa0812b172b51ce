import type { ReactNode } from 'react';

import type { CivilDate } from '../../../domain/calendar/civil-date';
import { useLocale } from '../../../state/settings/locale';
import { DateTimeRow } from '../../../ui/lists/date-time-row';

interface FirstDateRowProps {
  title: string;
  date: CivilDate;
  onChange: (date: CivilDate) => void;
}

export function FirstDateRow({ title, date, onChange }: FirstDateRowProps): ReactNode {
  const { formatDate } = useLocale();
  return (
    <DateTimeRow
      mode="date"
      title={title}
      value={new Date(`${date}T00:00:00Z`)}
      valueText={formatDate(date)}
      onChange={(value) => onChange(value.toISOString().slice(0, 10))}
    />
  );
}
