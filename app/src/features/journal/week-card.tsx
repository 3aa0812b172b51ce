import { daysInWeek } from 'date-fns/constants';
import { useAtomValue } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { addCivilDays } from '../../domain/calendar/civil-date';
import { PRAYER_STATUSES, type JournalDay } from '../../domain/journal/journal-day';
import { currentWeekAtom, getJournalDaysAtom } from '../../state/journal/journal-days';
import { useLocale } from '../../state/settings/locale';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { Card } from '../../ui/surfaces/card';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { formatDateRange } from './format-journal';
import { PrayerMark } from './prayer-mark';
import { WeekGrid, type WeekViewProps } from './week-grid';
import { WeekList } from './week-list';

const MIN_GRID_WINDOW_WIDTH = 350;

/** Explains "missed" only if one of `days` has it. */
function StatusLegend({ days }: { days: JournalDay[] }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const hasMissed = days.some(({ prayers }) => Object.values(prayers).includes('missed'));
  return (
    <View aria-hidden style={styles.legend}>
      {PRAYER_STATUSES.filter((status) => status !== 'missed' || hasMissed).map((status) => (
        <View key={status} style={styles.legendItem}>
          <PrayerMark kind={status} size={17} />
          <Text variant="label" color="textSecondary">
            {t(`journal.statuses.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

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
      {!isList && <StatusLegend days={days} />}
    </>
  );
}

const useStyles = createStylesHook(() => ({
  card: { paddingHorizontal: 12, paddingTop: 4, paddingBottom: 0 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 11, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
