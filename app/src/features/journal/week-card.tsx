import { daysInWeek } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { addCivilDays } from '../../domain/calendar/civil-date';
import { PRAYER_STATUSES } from '../../domain/journal/journal-day';
import { currentWeekAtom, getJournalDaysAtom } from '../../state/journal/journal-days';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { Card } from '../../ui/surfaces/card';
import { createStylesHook, useTheme } from '../../ui/theme';
import { formatDateRange } from './format-journal';
import { StatusLegend } from './status-legend';
import { WeekGrid, type WeekViewProps } from './week-grid';
import { WeekList } from './week-list';

const MIN_GRID_WINDOW_WIDTH = 350;

export function WeekCard({ onSelectDate }: Pick<WeekViewProps, 'onSelectDate'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const isList = useWindowDimensions().width < MIN_GRID_WINDOW_WIDTH || hasLargeText;
  const currentWeek = useAtomValue(currentWeekAtom);
  const [weekOffset, setWeekOffset] = useState(0);
  const week = { ...currentWeek, startDate: addCivilDays(currentWeek.startDate, weekOffset * daysInWeek) };
  const days = useAtomValue(getJournalDaysAtom(week));
  const hasMissed = days.some(({ prayers }) => Object.values(prayers).includes('missed'));
  const WeekView = isList ? WeekList : WeekGrid;
  return (
    <>
      <Card style={styles.card}>
        <PeriodSwitcher
          title={weekOffset === 0 ? t('journal.thisWeek') : formatDateRange(week, locale)}
          previousLabel={t('journal.previousWeek')}
          nextLabel={t('journal.nextWeek')}
          disabledStep={weekOffset === 0 ? 1 : undefined}
          scaling="limited"
          onStep={(weekCount) => setWeekOffset(weekOffset + weekCount)}
        />
        <WeekView days={days} onSelectDate={onSelectDate} />
      </Card>
      {!isList && (
        <StatusLegend statuses={PRAYER_STATUSES.filter((status) => status !== 'missed' || hasMissed)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(() => ({
  card: { paddingHorizontal: 12, paddingTop: 4, paddingBottom: 0 },
}));
