import type { ReactNode } from 'react';

import type { CivilDate } from '../../../domain/calendar/civil-date';
import { useLocale } from '../../../state/settings/locale';
import { DateRow } from '../../../ui/lists/date-row';

interface FirstDateRowProps {
  title: string;
  date: CivilDate;
  onChange: (date: CivilDate) => void;
}

export function FirstDateRow({ title, date, onChange }: FirstDateRowProps): ReactNode {
  const { formatDate } = useLocale();
  return <DateRow title={title} date={date} valueText={formatDate(date)} onChange={onChange} />;
}
