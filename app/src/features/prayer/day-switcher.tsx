import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { toHijriDate } from '../../domain/calendar/hijri';
import { useLocale } from '../../state/settings/locale';
import { hijriOffsetAtom } from '../../state/settings/settings';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';

interface DaySwitcherProps {
  date: CivilDate;
  isToday: boolean;
  onStep: (dayCount: number) => void;
}

export function DaySwitcher({ date, isToday, onStep }: DaySwitcherProps): ReactNode {
  const { t, formatDayAndMonth, formatWeekdayAndDate, formatHijriDate } = useLocale();
  const hijriOffset = useAtomValue(hijriOffsetAtom);
  return (
    <PeriodSwitcher
      title={isToday ? t('prayer.todayDate', { date: formatDayAndMonth(date) }) : formatWeekdayAndDate(date)}
      subtitle={formatHijriDate(toHijriDate(date, hijriOffset))}
      previousLabel={t('prayer.previousDay')}
      nextLabel={t('prayer.nextDay')}
      onStep={onStep}
    />
  );
}
