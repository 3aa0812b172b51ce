import { daysInWeek } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthRange, type CalendarMonth } from '../../domain/calendar/calendar-month';
import { addCivilDays, type CivilDate } from '../../domain/calendar/civil-date';
import { getRamadanCertainty } from '../../domain/calendar/day-certainty';
import { createMonthGrid, listWeekdays } from '../../domain/calendar/month-grid';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { servicesAtom } from '../../state/core/services';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { Card } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { BORDER_WIDTH, GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { DayCell, MarkLegend } from './day-cell';
import { describeDay, type DayDescription } from './describe-day';

const GRID_PADDING = 3;

interface MonthCardProps {
  month: CalendarMonth;
  onStep: (monthCount: number) => void;
  onSelectDate: (date: CivilDate) => void;
}

export function MonthCard({ month, onStep, onSelectDate }: MonthCardProps): ReactNode {
  const locale = useLocale();
  const { t, formatMonth, formatDayAndMonth, formatDate, formatWeekday } = locale;
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const firstWeekday = useAtomValue(servicesAtom).deviceLocale.getFirstWeekday();
  const today = useAtomValue(todayAtom);

  const range = getMonthRange(month, hijriCalendar);
  const lastDate = addCivilDays(range.startDate, range.dayCount - 1);
  const nextDate = addCivilDays(lastDate, 1);
  // A month that is predicted to have 29 days also shows the 30th that an announcement may give it.
  const hasPossibleDay30 = getRamadanCertainty(nextDate, hijriCalendar) === 'maybe';
  const dayCount = hasPossibleDay30 ? range.dayCount + 1 : range.dayCount;

  const describeCell = (date: CivilDate): DayDescription => {
    const day = describeDay(date, hijriCalendar, locale);
    return date === nextDate ? { ...day, hijriDate: { ...month, day: dayCount } } : day;
  };
  const weeks = createMonthGrid({ ...range, dayCount }, firstWeekday).map((dates) =>
    dates.map((date) => (date === null ? null : describeCell(date))),
  );

  return (
    <Card style={styles.card}>
      <PeriodSwitcher
        title={formatMonth(month)}
        subtitle={`${formatDayAndMonth(range.startDate)} – ${formatDate(lastDate)}`}
        previousLabel={t('timetable.previousMonth')}
        nextLabel={t('timetable.nextMonth')}
        scaling="limited"
        onStep={onStep}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            color="textSecondary"
            align="center"
            scaling="none"
            style={styles.column}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {weeks.map((days, rowIndex) => (
        <View key={rowIndex} style={styles.week}>
          {days.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && (
                <DayCell day={day} isToday={day.date === today} onPress={() => onSelectDate(day.date)} />
              )}
            </View>
          ))}
        </View>
      ))}
      <MarkLegend marks={weeks.flat().flatMap((day) => day?.marks ?? [])} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the card extends into the screen margins, so that each day stays a full-size target.
  card: {
    width: '100%',
    minWidth: daysInWeek * MIN_TARGET_SIZE + 2 * (GRID_PADDING + BORDER_WIDTH),
    alignSelf: 'center',
    paddingHorizontal: GRID_PADDING,
    paddingVertical: GAP,
  },
  week: { flexDirection: 'row' },
  weekdays: { paddingTop: 10, paddingBottom: 4 },
  column: { flex: 1 },
});
