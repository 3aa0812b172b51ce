import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { toHijriDate } from '../../domain/calendar/hijri';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { useTheme } from '../../ui/theme';

interface DaySwitcherProps {
  date: CivilDate;
  isToday: boolean;
  onStep: (dayCount: number) => void;
}

export function DaySwitcher({ date, isToday, onStep }: DaySwitcherProps): ReactNode {
  const { t, formatDayAndMonth, formatWeekdayAndDate, formatHijriDate, formatHijriDayAndMonth } = useLocale();
  const { hasLargeText } = useTheme();
  const hijriDate = toHijriDate(date, useAtomValue(hijriCalendarAtom));
  const todayTitle = hasLargeText
    ? t('calendar.today')
    : t('prayer.todayDate', { date: formatDayAndMonth(date) });
  return (
    <PeriodSwitcher
      title={isToday ? todayTitle : formatWeekdayAndDate(date, hasLargeText ? 'short' : 'long')}
      subtitle={hasLargeText ? formatHijriDayAndMonth(hijriDate) : formatHijriDate(hijriDate)}
      previousLabel={t('prayer.previousDay')}
      nextLabel={t('prayer.nextDay')}
      onStep={onStep}
    />
  );
}
