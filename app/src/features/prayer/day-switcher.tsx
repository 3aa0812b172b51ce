import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { formatHijriDay } from '../../state/calendar/format-calendar';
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
  const locale = useLocale();
  const { t, formatDayAndMonth, formatWeekdayAndDate } = locale;
  const { hasLargeText } = useTheme();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const todayTitle = hasLargeText
    ? t('calendar.today')
    : t('prayer.todayDate', { date: formatDayAndMonth(date) });
  return (
    <PeriodSwitcher
      title={isToday ? todayTitle : formatWeekdayAndDate(date, hasLargeText ? 'short' : 'long')}
      subtitle={formatHijriDay(date, hijriCalendar, locale, hasLargeText ? 'short' : 'long')}
      previousLabel={t('prayer.previousDay')}
      nextLabel={t('prayer.nextDay')}
      onStep={onStep}
    />
  );
}
