import { useAtomValue } from 'jotai/react';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  addCalendarMonths,
  getCalendarMonth,
  type CalendarMonth,
  type CalendarSystem,
} from '../../domain/calendar/calendar-month';
import { createTimetable } from '../../domain/prayer/timetable';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import type { PrayerSchedule } from '../../state/prayer/prayer-times';
import { foreignTimeZoneLabelAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { PeriodSwitcher } from '../../ui/controls/period-switcher';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatTimetable } from './format-timetable';
import { GridHeader } from './timetable-grid';
import { TimetableRows } from './timetable-rows';
import { TimetableShareSheet } from './timetable-share-sheet';

const CALENDARS = ['gregorian', 'hijri'] as const;

interface TimetableScreenProps {
  schedule: PrayerSchedule;
  /** The default is the Hijri calendar in Ramadan and the Gregorian otherwise. */
  initialCalendar?: CalendarSystem;
  /** The default is the current month of `initialCalendar`. */
  initialMonth?: CalendarMonth;
}

export function TimetableScreen({
  schedule: { location, todayTimes, calculateTimes },
  initialCalendar,
  initialMonth,
}: TimetableScreenProps): ReactNode {
  const locale = useLocale();
  const { t, localize } = locale;
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const hijriCalendar = useAtomValue(hijriCalendarAtom);
  const isForeignTimeZone = useAtomValue(foreignTimeZoneLabelAtom) !== null;
  const [isSharing, setIsSharing] = useState(false);
  const [month, setMonth] = useState(() => {
    const calendar =
      CALENDARS.find((name) => name === initialCalendar) ?? (todayTimes.isRamadan ? 'hijri' : 'gregorian');
    return initialMonth ?? getCalendarMonth(todayTimes.date, calendar, hijriCalendar);
  });

  const days = useMemo(
    () => createTimetable(month, hijriCalendar, calculateTimes),
    [month, hijriCalendar, calculateTimes],
  );
  const timetable = useMemo(
    () => formatTimetable(month, days, location.timeZone, locale),
    [month, days, location.timeZone, locale],
  );
  const city = localize(location.cityName);
  // Today's UTC offset would be wrong for a month on the other side of a DST change.
  const locationLabel = isForeignTimeZone ? t('timetable.cityTime', { city }) : city;

  const changeCalendar = (calendar: CalendarSystem): void => {
    const { rows } = timetable;
    const anchorRow = rows.find(({ date }) => date === todayTimes.date) ?? rows[Math.floor(rows.length / 2)];
    if (anchorRow) setMonth(getCalendarMonth(anchorRow.date, calendar, hijriCalendar));
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('timetable.title')}
        subtitle={locationLabel}
        actions={
          <IconButton icon={ExportIcon} label={t('timetable.share')} onPress={() => setIsSharing(true)} />
        }
      />
      <View style={styles.controls}>
        <SegmentedControl
          label={t('timetable.calendar')}
          options={CALENDARS.map((calendar) => ({ value: calendar, label: t(`timetable.${calendar}`) }))}
          value={month.calendar}
          onChange={changeCalendar}
        />
        <HighlightCard style={styles.monthCard}>
          <PeriodSwitcher
            title={timetable.title}
            subtitle={hasLargeText ? undefined : timetable.subtitle}
            previousLabel={t('timetable.previousMonth')}
            nextLabel={t('timetable.nextMonth')}
            onStep={(monthCount) => setMonth(addCalendarMonths(month, monthCount))}
            isOnArtwork
            scaling="limited"
          />
        </HighlightCard>
      </View>
      <View style={styles.grid}>
        {!hasLargeText && <GridHeader columnTitles={timetable.columnTitles} />}
        <TimetableRows key={timetable.title} rows={timetable.rows} today={todayTimes.date} />
        {timetable.legends.length > 0 && !hasLargeText && (
          <Text variant="label" color="textSecondary" style={styles.legend}>
            {timetable.legends.join('\n')}
          </Text>
        )}
      </View>
      <TimetableShareSheet
        isVisible={isSharing}
        timetable={timetable}
        days={days.map(({ times }) => times)}
        location={location}
        locationLabel={locationLabel}
        onClose={() => setIsSharing(false)}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  controls: { gap: hasLargeText ? 6 : GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  monthCard: { paddingVertical: hasLargeText ? 2 : 10, paddingHorizontal: 4 },
  grid: { flex: 1, paddingHorizontal: 8 },
  legend: { paddingHorizontal: GAP, paddingVertical: 6 },
}));
